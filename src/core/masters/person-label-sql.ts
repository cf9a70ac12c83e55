import { type RawBuilder, sql } from 'kysely';

/** `getPersonLabel` for a query that joins `people`. A left join needs `Label` to include null. */
export function selectPersonLabel<Label extends string | null = string>(): RawBuilder<Label> {
  return sql<Label>`people.name || coalesce(' (' || people.disambiguationLabel || ')', '')`;
}
