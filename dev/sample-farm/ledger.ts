import { addDays, getLatestEntryDate } from '@/core/common/calendar-date';
import { unwrapResult } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { createTransaction, updateTransaction, voidTransaction } from '@/core/ledger/transaction-commands';
import { type TransactionInput, validateTransactionFields } from '@/core/ledger/transaction-schema';
import { buildTransaction, insertTransactions } from '@/core/ledger/write-transactions';
import { getSystemCategory } from '@/core/masters/system-categories';

import { ATTENDANCE_DAY_COUNT } from './attendance';
import type { SampleMasters } from './masters';
import { listRecurringTransactions } from './recurring-transactions';
import type { SampleContext } from './sample-context';

/** One write for all `inputs`, since a write for each takes too long in a browser. */
async function insertInBulk(context: SampleContext, inputs: TransactionInput[]): Promise<void> {
  const latestDate = getLatestEntryDate(context.clock);
  const records = inputs
    .map((input) => unwrapResult(validateTransactionFields(input, { latestDate })))
    .sort((left, right) => left.date.localeCompare(right.date))
    .map((fields) => buildTransaction(context, fields));
  unwrapResult(await runWrite(context, (writeContext) => insertTransactions(writeContext, records)));
}

async function saveTransaction(context: SampleContext, input: TransactionInput): Promise<string> {
  const outcome = unwrapResult(await createTransaction(context, { ...input, allowsDuplicate: true }));
  if (outcome.status !== 'saved') throw new Error(`expected status saved, received ${outcome.status}`);
  return outcome.id;
}

function listSingleTransactions(
  { getDateBefore }: SampleContext,
  masters: SampleMasters,
): TransactionInput[] {
  const { accounts, categories, parties, assets, zones } = masters;
  const loan = { accountId: accounts.bank, personId: parties.districtBank };
  // prettier-ignore
  return [
    { ...loan, type: 'income', date: getDateBefore(75), amount: 3_00_000_00, categoryId: categories.loanReceived, reference: 'LN-22', note: 'Crop loan' },
    { ...loan, type: 'expense', date: getDateBefore(12), amount: 25_000_00, categoryId: categories.loanRepaid },
    { type: 'income', date: getDateBefore(28), amount: 640_50, accountId: accounts.bank, categoryId: categories.interest },
    { type: 'investment', date: getDateBefore(40), amount: 45_000_00, accountId: accounts.bank, categoryId: categories.equipment, personId: parties.sahyadriAgro, assetId: assets.pump, zoneId: zones.river },
  ];
}

/** Weekly wages as plain expenses, for the months before the sample attendance starts. */
async function listEarlyWages(context: SampleContext, masters: SampleMasters): Promise<TransactionInput[]> {
  const { accounts, zones, costCentres } = masters;
  const { id: categoryId } = await getSystemCategory(context, 'wages');
  const wages = { type: 'expense', accountId: accounts.cash, categoryId, note: 'Weekly wages' } as const;
  const inputs: TransactionInput[] = [];
  const lastDate = context.getDateBefore(ATTENDANCE_DAY_COUNT + 1);
  for (let date = lastDate; date > addDays(context.startDate, 6); date = addDays(date, -7)) {
    inputs.push(
      { ...wages, date, amount: 9_600_00, zoneId: zones.north, costCentreId: costCentres.vegetables },
      { ...wages, date, amount: 8_900_00, zoneId: zones.river, costCentreId: costCentres.turmeric },
    );
  }
  return inputs;
}

/** Six months of transactions with two suspected duplicates, one void record and one edited record. */
export async function createSampleLedger(context: SampleContext, masters: SampleMasters): Promise<void> {
  const { accounts, categories, parties, zones } = masters;
  await insertInBulk(context, [
    ...listRecurringTransactions(context, masters),
    ...listSingleTransactions(context, masters),
    ...(await listEarlyWages(context, masters)),
  ]);

  const expense = { type: 'expense', accountId: accounts.cash, zoneId: zones.north } as const;
  const seeds = { ...expense, amount: 300_00, categoryId: categories.seeds, personId: parties.sahyadriAgro };
  await saveTransaction(context, { ...seeds, date: context.getDateBefore(2), reference: 'Bill 118' });
  await saveTransaction(context, { ...seeds, date: context.getDateBefore(1) });

  const repair = { ...expense, amount: 850_00, categoryId: categories.repairs, personId: parties.mechanic };
  await saveTransaction(context, { ...repair, date: context.getDateBefore(9), note: 'Tiller belt' });
  await saveTransaction(context, { ...repair, date: context.getDateBefore(9) });

  const mistake = { ...repair, amount: 8_500_00, date: context.getDateBefore(3), note: 'Entered by mistake' };
  unwrapResult(await voidTransaction(context, await saveTransaction(context, mistake)));

  const id = await saveTransaction(context, { ...seeds, amount: 540_00, date: context.getDateBefore(4) });
  unwrapResult(await updateTransaction(context, { id, amount: 450_00, note: 'Coriander seed' }));
}
