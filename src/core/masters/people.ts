import { type InferType, object } from 'yup';

import type { CoreContext, WriteContext } from '@/core/common/context';
import type { Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import {
  createMessage,
  defineDate,
  defineFlag,
  defineOptionalId,
  defineOptionalText,
  defineRequiredText,
  type InputOf,
  requireValidInput,
} from '@/core/common/validation';
import type { Person } from '@/db/tables/masters';

import { requireMaster, writeMaster } from './master-records';

/** A person's set of roles is stored as one boolean column for each role. */
export const ROLE_COLUMNS = ['isCustomer', 'isSupplier', 'isWorker', 'isOther'] as const;
export type RoleColumn = (typeof ROLE_COLUMNS)[number];

export const personSchema = object({
  name: defineRequiredText(),
  disambiguationLabel: defineOptionalText(),
  isCustomer: defineFlag(false),
  isSupplier: defineFlag(false),
  isWorker: defineFlag(false),
  isOther: defineFlag(false),
  phone: defineOptionalText(),
  taxId: defineOptionalText(),
  zoneId: defineOptionalId(),
  joinDate: defineDate().nullable().default(null),
}).test('roles', (person, { createError }) => {
  const hasRole = ROLE_COLUMNS.some((column) => person[column]);
  return hasRole || createError({ path: 'roles', message: createMessage('roleRequired') });
});

export type PersonInput = InputOf<InferType<typeof personSchema>> & { id?: string };

/** `Name (label)`, or the name alone. Screens and CSV files use this form. */
export function getPersonLabel({
  name,
  disambiguationLabel,
}: Pick<Person, 'name' | 'disambiguationLabel'>): string {
  return disambiguationLabel ? `${name} (${disambiguationLabel})` : name;
}

export async function writePerson(context: WriteContext, input: PersonInput): Promise<Person> {
  const values = requireValidInput(context, personSchema, input);
  if (values.zoneId) await requireMaster(context, 'zones', values.zoneId, 'zoneId');
  return writeMaster(context, 'people', values, input.id);
}

export function savePerson(context: CoreContext, input: PersonInput): Promise<Result<Person>> {
  return runWrite(context, (writeContext) => writePerson(writeContext, input));
}
