import { type RawBuilder, sql } from 'kysely';

/** The right side of `in` for a list of any length; it binds `values` as one parameter. */
export function selectValues<Value extends string | number>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`(select value from json_each(${JSON.stringify(values)}))`;
}
