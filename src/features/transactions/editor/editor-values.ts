import { getToday, isCalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { Currency } from '@/core/common/currency';
import { formatMoneyInput } from '@/core/common/money';
import { findDefaultAccount } from '@/core/ledger/default-account';
import { formatQuantity } from '@/core/ledger/quantity';
import { findTransactionDetail } from '@/core/ledger/transaction-detail';
import { findMaster } from '@/core/masters/master-records';
import { type Transaction, TRANSACTION_TYPES, type TransactionFields } from '@/db/tables/ledger';
import { parseAmountParam } from '@/features/common/amount-param';
import type { FormHandle } from '@/features/common/form/use-command-form';
import type { TransactionEditorParams } from '@/features/transactions/transaction-hrefs';

export type EditorValues = Omit<TransactionFields, 'amount' | 'accountId' | 'quantityThousandths'> & {
  amount: string;
  accountId: string | null;
  quantityThousandths: string;
};

export type EditorProps = { form: FormHandle<EditorValues> };

/** `TransactionEditorParams` as a route delivers them. */
export type EditorRouteParams = Partial<Record<keyof TransactionEditorParams, string>>;

export type EditorState = { defaultValues: EditorValues; editedTransaction: Transaction | null };

export function createEditorValues(
  fields: Partial<TransactionFields> & Pick<TransactionFields, 'date'>,
  currency: Currency,
): EditorValues {
  return {
    type: fields.type ?? 'expense',
    date: fields.date,
    amount: formatMoneyInput(fields.amount, currency),
    accountId: fields.accountId ?? null,
    toAccountId: fields.toAccountId ?? null,
    categoryId: fields.categoryId ?? null,
    subcategoryId: fields.subcategoryId ?? null,
    personId: fields.personId ?? null,
    costCentreId: fields.costCentreId ?? null,
    zoneId: fields.zoneId ?? null,
    assetId: fields.assetId ?? null,
    reference: fields.reference ?? null,
    note: fields.note ?? null,
    quantityThousandths: formatQuantity(fields.quantityThousandths),
    unit: fields.unit ?? null,
  };
}

async function loadPrefilledValues(
  context: CoreContext,
  params: EditorRouteParams,
  currency: Currency,
): Promise<EditorValues> {
  const defaultAccount = await findDefaultAccount(context);
  const zone = params.zoneId ? await findMaster(context, 'zones', params.zoneId) : null;
  const { type, amount, date = '' } = params;
  const fields = {
    accountId: defaultAccount?.id,
    costCentreId: zone?.currentCostCentreId,
    ...params,
    type: TRANSACTION_TYPES.find((candidate) => candidate === type),
    amount: parseAmountParam(amount),
    date: isCalendarDate(date) ? date : getToday(context.clock),
  };
  return createEditorValues(fields, currency);
}

/** Returns null when `id` or `repeatId` names no record. */
export async function loadEditorState(
  context: CoreContext,
  params: EditorRouteParams,
  currency: Currency,
): Promise<EditorState | null> {
  const sourceId = params.id ?? params.repeatId;
  if (!sourceId)
    return { defaultValues: await loadPrefilledValues(context, params, currency), editedTransaction: null };

  const source = await findTransactionDetail(context, sourceId);
  if (!source) return null;
  if (params.id) return { defaultValues: createEditorValues(source, currency), editedTransaction: source };
  const copy = { ...source, date: getToday(context.clock), reference: null };
  return { defaultValues: createEditorValues(copy, currency), editedTransaction: null };
}
