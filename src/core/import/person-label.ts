import type { Person } from '@/db/tables/masters';

const PERSON_LABEL_PATTERN = /^([^()]*[^()\s])\s*\(([^()]+)\)$/;

/** The inverse of `getPersonLabel`. */
export function splitPersonLabel(text: string): Pick<Person, 'name' | 'disambiguationLabel'> {
  const [, name = text, disambiguationLabel = null] = PERSON_LABEL_PATTERN.exec(text) ?? [];
  return { name, disambiguationLabel };
}
