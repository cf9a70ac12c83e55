import { CompiledQuery } from 'kysely';
import { type InferType, object } from 'yup';

import { writeAuditEntries } from '@/core/common/audit';
import type { CoreContext } from '@/core/common/context';
import { CURRENCIES, type Currency, DEFAULT_CURRENCY, getCurrency } from '@/core/common/currency';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import {
  defineChoice,
  defineOptionalId,
  defineOptionalText,
  defineRange,
  defineRequiredText,
  type InputOf,
  MAX_NOTE_LENGTH,
  requireValidInput,
} from '@/core/common/validation';
import type { Organisation } from '@/db/tables/settings';

/** The overtime multiplier with two decimals, scaled to an integer, is `overtimePercent`. */
export const MULTIPLIER_DECIMALS = 2;

export const organisationSchema = object({
  name: defineRequiredText(),
  address: defineOptionalText(MAX_NOTE_LENGTH),
  phone: defineOptionalText(),
  taxId: defineOptionalText(),
  currencyCode: defineChoice(CURRENCIES.map(({ code }) => code)).default(DEFAULT_CURRENCY.code),
  fyStartMonth: defineRange(1, 12).default(4),
  defaultAccountId: defineOptionalId(),
  workingDayMinutes: defineRange(60, 1440).default(480),
  overtimePercent: defineRange(100, 1000, MULTIPLIER_DECIMALS).default(200),
});

export type OrganisationInput = InputOf<InferType<typeof organisationSchema>>;

const AMOUNT_TABLES = [
  'transactions',
  'assets',
  'wageRates',
  'extraPay',
  'advances',
  'reconciliationDrafts',
  'reconciliations',
] as const;

const ORGANISATION_QUERY = CompiledQuery.raw('select * from organisation');

/** Returns null before first run. */
export async function getOrganisation(context: CoreContext): Promise<Organisation | null> {
  const { rows } = await context.database.executeQuery<Organisation>(ORGANISATION_QUERY);
  return rows[0] ?? null;
}

/** For code that runs only after first run. */
export async function requireOrganisation(context: CoreContext): Promise<Organisation> {
  const organisation = await getOrganisation(context);
  if (!organisation) throw new Error('expected a row in the organisation table');
  return organisation;
}

export async function getBaseCurrency(context: CoreContext): Promise<Currency> {
  return getCurrency((await requireOrganisation(context)).currencyCode);
}

/** True once any amount is stored, after which the currency's decimals are fixed. */
export async function hasStoredAmounts(context: CoreContext): Promise<boolean> {
  const row = await context.database
    .selectNoFrom(({ or, exists, selectFrom }) =>
      or([
        exists(selectFrom('accounts').select('id').where('openingBalance', '!=', 0)),
        ...AMOUNT_TABLES.map((table) => exists(selectFrom(table).selectAll())),
      ]).as('hasAmounts'),
    )
    .executeTakeFirstOrThrow();
  return Boolean(row.hasAmounts);
}

/** Changes only the fields that `changes` names. */
export function updateOrganisation(
  context: CoreContext,
  changes: OrganisationInput,
): Promise<Result<Organisation>> {
  return runWrite(context, async (writeContext) => {
    const before = await requireOrganisation(writeContext);
    const values = requireValidInput(writeContext, organisationSchema, { ...before, ...changes });
    const changesDecimals =
      getCurrency(values.currencyCode).decimals !== getCurrency(before.currencyCode).decimals;
    if (changesDecimals && (await hasStoredAmounts(writeContext))) {
      rejectInput({ code: 'currencyDecimalsDiffer', field: 'currencyCode' });
    }
    await writeContext.database.updateTable('organisation').set(values).execute();
    await writeAuditEntries(writeContext, [
      { entityType: 'organisation', entityId: before.id, action: 'update', before, after: values },
    ]);
    return { ...before, ...values };
  });
}
