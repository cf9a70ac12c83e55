import { object } from 'yup';

import type { CoreContext, WriteContext } from '@/core/common/context';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import {
  defineAmount,
  defineChoice,
  defineEntryDate,
  defineOptionalText,
  defineRequiredId,
  defineRequiredText,
  type InputOf,
  MAX_NOTE_LENGTH,
  requireValidInput,
} from '@/core/common/validation';
import { defineQuantity, MAX_UNIT_LENGTH } from '@/core/ledger/quantity';
import { EXTRA_PAY_KINDS, type ExtraPay } from '@/db/tables/labour';
import type { RecordStatus } from '@/db/tables/ledger';

import { getStatusAction, insertRecords, requireRecord, updateRecords } from './audited-records';
import { calculatePieceworkPay } from './calculate-pay';
import { resolveCostAllocation } from './cost-allocation';
import { requireOpenDate } from './finalised-runs';
import { requireWorker } from './workers';

type ExtraPayFields = Omit<ExtraPay, 'id' | 'status' | 'createdAt'>;
type PieceworkFields = Pick<ExtraPay, 'quantityThousandths' | 'unit' | 'unitRate'>;

/** Piece work takes `quantityThousandths` and `unitRate`; the other kinds take `amount`. */
export type ExtraPayInput = InputOf<ExtraPayFields> & { id?: string };

const NO_PIECEWORK: PieceworkFields = { quantityThousandths: null, unit: null, unitRate: null };

const sharedSchema = object({
  personId: defineRequiredId(),
  date: defineEntryDate(),
  kind: defineChoice(EXTRA_PAY_KINDS),
  reason: defineRequiredText(MAX_NOTE_LENGTH),
});
const amountSchema = object({ amount: defineAmount() });
const fixedAmountSchema = sharedSchema.concat(amountSchema);
const pieceworkSchema = sharedSchema.shape({
  quantityThousandths: defineQuantity(),
  unit: defineOptionalText(MAX_UNIT_LENGTH),
  unitRate: defineAmount(),
});

function validateExtraPay(
  context: CoreContext,
  input: ExtraPayInput,
): Omit<ExtraPayFields, 'zoneId' | 'costCentreId'> {
  if (input.kind !== 'piecework') {
    return { ...NO_PIECEWORK, ...requireValidInput(context, fixedAmountSchema, input) };
  }
  const values = requireValidInput(context, pieceworkSchema, input);
  const amount = calculatePieceworkPay(values.quantityThousandths, values.unitRate);
  return { ...values, ...requireValidInput(context, amountSchema, { amount }) };
}

/** True when the extra pay `id` offsets the overpayment that a cancelled advance became. */
export async function isAdvanceRefund(context: CoreContext, id: string): Promise<boolean> {
  const query = context.database.selectFrom('advances').select('id').where('refundId', '=', id);
  return (await query.executeTakeFirst()) !== undefined;
}

/** Rejects the input unless the record exists, is no refund and lies outside every finalised run. */
async function requireOpenExtraPay(context: CoreContext, id: string): Promise<ExtraPay> {
  const extraPay = await requireRecord(context, 'extraPay', id);
  await requireOpenDate(context, extraPay.date);
  if (await isAdvanceRefund(context, id)) rejectInput({ code: 'refundFixed' });
  return extraPay;
}

/** Inserts and audits validated `fields`. Rejects a date in a finalised period. */
export async function insertExtraPayRecord(
  context: WriteContext,
  fields: Omit<ExtraPayFields, keyof PieceworkFields> & Partial<PieceworkFields>,
): Promise<ExtraPay> {
  await requireOpenDate(context, fields.date);
  const createdAt = context.clock.now().toISOString();
  const record: ExtraPay = {
    ...NO_PIECEWORK,
    ...fields,
    id: context.generateId(),
    status: 'active',
    createdAt,
  };
  await insertRecords(context, 'extraPay', [record]);
  return record;
}

/** Adds extra pay, or edits the record `input.id`. An absent zone or cost centre is the worker's. */
export function saveExtraPay(context: CoreContext, input: ExtraPayInput): Promise<Result<ExtraPay>> {
  return runWrite(context, async (writeContext) => {
    const values = validateExtraPay(writeContext, input);
    const fields = { ...values, ...(await resolveCostAllocation(writeContext, values.personId, input)) };
    const before = input.id ? await requireOpenExtraPay(writeContext, input.id) : null;
    if (fields.personId !== before?.personId) await requireWorker(writeContext, fields.personId);
    if (!before) return insertExtraPayRecord(writeContext, fields);

    await requireOpenDate(writeContext, fields.date);
    await updateRecords(writeContext, 'extraPay', [before], fields);
    return { ...before, ...fields };
  });
}

function setExtraPayStatus(context: CoreContext, id: string, status: RecordStatus): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const before = await requireOpenExtraPay(writeContext, id);
    if (before.status === status) return;
    await updateRecords(writeContext, 'extraPay', [before], { status }, getStatusAction(status));
  });
}

export function voidExtraPay(context: CoreContext, id: string): Promise<Result<void>> {
  return setExtraPayStatus(context, id, 'void');
}

export function restoreExtraPay(context: CoreContext, id: string): Promise<Result<void>> {
  return setExtraPayStatus(context, id, 'active');
}
