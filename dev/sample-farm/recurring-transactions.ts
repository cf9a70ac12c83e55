import { addDays, countDaysBetween } from '@/core/common/calendar-date';
import type { TransactionInput } from '@/core/ledger/transaction-schema';

import type { SampleMasters } from './masters';
import type { SampleContext } from './sample-context';

interface Recurrence extends TransactionInput {
  intervalDays: number;
  /** The average; each occurrence differs from it by a fixed pattern. */
  amount: number;
  referencePrefix?: string;
}

const AMOUNT_PERCENTAGES = [100, 118, 86, 109, 73, 131, 94, 104, 82, 122, 97];

function listRecurrences({
  accounts,
  categories,
  subcategories,
  costCentres,
  zones,
  parties,
}: SampleMasters): Recurrence[] {
  const cashExpense = { type: 'expense', accountId: accounts.cash } as const;
  const bankExpense = { type: 'expense', accountId: accounts.bank } as const;
  const bankIncome = { type: 'income', accountId: accounts.bank } as const;
  const withdrawal = { type: 'transfer', accountId: accounts.bank } as const;
  const vegetables = { costCentreId: costCentres.vegetables, zoneId: zones.north };
  const turmeric = { costCentreId: costCentres.turmeric, zoneId: zones.river };
  const dairy = { costCentreId: costCentres.dairy, zoneId: zones.shed, personId: parties.dairy };
  // prettier-ignore
  return [
    { ...bankIncome, ...vegetables, intervalDays: 7, amount: 24_000_00, categoryId: categories.vegetableSales, personId: parties.puneMarket, referencePrefix: 'INV', note: 'Okra and brinjal', quantityThousandths: 480_000, unit: 'kg' },
    { ...cashExpense, ...vegetables, intervalDays: 6, amount: 1_200_00, categoryId: categories.fuel, subcategoryId: subcategories.diesel, personId: parties.patilFuels, note: 'Diesel for the tiller' },
    { ...bankIncome, ...dairy, intervalDays: 10, amount: 14_500_00, categoryId: categories.milkSales, quantityThousandths: 320_000, unit: 'litre' },
    { ...cashExpense, intervalDays: 4, amount: 120_00, categoryId: categories.refreshments, note: 'Tea' },
    { ...withdrawal, intervalDays: 8, amount: 25_000_00, toAccountId: accounts.cash, note: 'Cash for wages' },
    { ...bankExpense, ...vegetables, intervalDays: 16, amount: 9_500_00, categoryId: categories.seeds, personId: parties.sahyadriAgro, referencePrefix: 'SA', quantityThousandths: 4_500, unit: 'kg' },
    { ...bankExpense, ...turmeric, intervalDays: 24, amount: 15_000_00, categoryId: categories.compost, personId: parties.compostSupplier, note: 'गोबर खाद', quantityThousandths: 5_000, unit: 'tonne' },
    { ...cashExpense, ...vegetables, intervalDays: 7, amount: 1_800_00, categoryId: categories.transport, personId: parties.driver },
    { ...bankExpense, ...dairy, intervalDays: 15, amount: 7_400_00, categoryId: categories.cattleFeed },
    { ...cashExpense, ...turmeric, intervalDays: 19, amount: 2_100_00, categoryId: categories.repairs, subcategoryId: subcategories.dripLine, personId: parties.mechanic },
    { ...bankExpense, ...turmeric, intervalDays: 21, amount: 3_200_00, categoryId: categories.pestControl, personId: parties.sahyadriAgro, note: 'Neem oil', quantityThousandths: 10_000, unit: 'litre' },
    { type: 'income', accountId: accounts.wallet, ...vegetables, intervalDays: 12, amount: 3_600_00, categoryId: categories.vegetableSales, personId: parties.greenBasket, quantityThousandths: 60_000, unit: 'kg' },
    { type: 'expense', accountId: accounts.wallet, intervalDays: 30, amount: 4_300_00, categoryId: categories.electricity, referencePrefix: 'EB' },
    { ...bankIncome, ...turmeric, intervalDays: 45, amount: 68_000_00, categoryId: categories.cropSales, personId: parties.greenBasket, note: 'Dried turmeric', quantityThousandths: 5_000, unit: 'quintal' },
  ];
}

/** Each recurrence is counted back from today, so the most recent days always have entries. */
export function listRecurringTransactions(
  context: SampleContext,
  masters: SampleMasters,
): TransactionInput[] {
  const dayCount = countDaysBetween(context.startDate, context.today);
  return listRecurrences(masters).flatMap(({ intervalDays, referencePrefix, ...input }, recurrenceIndex) => {
    const latestDaysAgo = Math.floor(recurrenceIndex / 2);
    const occurrenceCount = Math.floor((dayCount - latestDaysAgo) / intervalDays) + 1;
    return Array.from({ length: occurrenceCount }, (_, index) => {
      const percentage =
        AMOUNT_PERCENTAGES[(index * (recurrenceIndex + 1)) % AMOUNT_PERCENTAGES.length] ?? 100;
      const amount = Math.round((input.amount * percentage) / 100 / 10_00) * 10_00;
      return {
        ...input,
        date: addDays(context.today, -latestDaysAgo - index * intervalDays),
        amount: index === 0 ? context.getAmount(amount) : amount,
        reference: referencePrefix && `${referencePrefix}-${200 - index}`,
      };
    });
  });
}
