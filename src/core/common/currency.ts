export type DigitGrouping = 'lakh' | 'thousand';

export interface Currency {
  code: string;
  symbol: string;
  decimals: number;
  grouping: DigitGrouping;
}

export const DEFAULT_CURRENCY: Currency = { code: 'INR', symbol: '₹', decimals: 2, grouping: 'lakh' };

export const CURRENCIES: Currency[] = [
  DEFAULT_CURRENCY,
  { code: 'NPR', symbol: 'Rs', decimals: 2, grouping: 'lakh' },
  { code: 'BDT', symbol: 'Tk', decimals: 2, grouping: 'lakh' },
  { code: 'LKR', symbol: 'Rs', decimals: 2, grouping: 'thousand' },
  { code: 'USD', symbol: '$', decimals: 2, grouping: 'thousand' },
  { code: 'EUR', symbol: '€', decimals: 2, grouping: 'thousand' },
  { code: 'GBP', symbol: '£', decimals: 2, grouping: 'thousand' },
  { code: 'JPY', symbol: '¥', decimals: 0, grouping: 'thousand' },
  { code: 'KWD', symbol: 'KD', decimals: 3, grouping: 'thousand' },
];

export function getCurrency(code: string): Currency {
  const currency = CURRENCIES.find((candidate) => candidate.code === code);
  if (!currency) throw new RangeError(`code must be a supported currency, received ${code}`);
  return currency;
}
