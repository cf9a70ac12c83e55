import { type RawBuilder, sql } from 'kysely';

/** `getPersonLabel` for a query that joins `people`. */
export const PERSON_LABEL_SQL = "people.name || coalesce(' (' || people.disambiguationLabel || ')', '')";

/** A left join needs `Label` to include null. */
export function selectPersonLabel<Label extends string | null = string>(): RawBuilder<Label> {
  return sql.raw<Label>(PERSON_LABEL_SQL);
}
