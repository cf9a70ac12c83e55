import type { KyselyPlugin } from 'kysely';

const BOOLEAN_COLUMN_PATTERN = /^(is|has)[A-Z]/;

/** SQLite has no boolean type. Converts 0 and 1 in result columns named `is…` or `has…`. */
export const booleanPlugin: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  async transformResult({ result }) {
    const columns = Object.keys(result.rows[0] ?? {}).filter((name) => BOOLEAN_COLUMN_PATTERN.test(name));
    for (const column of columns) {
      for (const row of result.rows) {
        if (row[column] !== null) row[column] = row[column] === 1;
      }
    }
    return result;
  },
};
