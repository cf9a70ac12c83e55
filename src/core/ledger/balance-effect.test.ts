import { findAccountOpenedAfter, getBalanceEffect } from './balance-effect';

const BANK = { id: 'bank', openingDate: '2026-04-01' };
const EXPENSE = { type: 'expense', date: '2026-04-10', amount: 100_00, accountId: 'bank', toAccountId: null };

test.each([
  [{ type: 'income' }, 100_00],
  [{ type: 'expense' }, -100_00],
  [{ type: 'investment' }, -100_00],
  [{ type: 'transfer', toAccountId: 'cash' }, -100_00],
  [{ type: 'transfer', accountId: 'cash', toAccountId: 'bank' }, 100_00],
  [{ accountId: 'cash' }, 0],
  [{ date: '2026-04-01' }, -100_00],
  [{ date: '2026-03-31' }, 0],
])('a movement with %j changes the balance by %i', (changes, expected) => {
  expect(getBalanceEffect({ ...EXPENSE, ...changes }, BANK)).toBe(expected);
});

test.each([
  [{ date: '2026-04-01' }, undefined],
  [{ date: '2026-03-31' }, BANK],
  [{ date: '2026-03-31', accountId: 'cash' }, undefined],
  [{ date: '2026-03-31', accountId: 'cash', toAccountId: 'bank' }, BANK],
])('a movement with %j precedes the opening of %j', (changes, expected) => {
  expect(findAccountOpenedAfter({ ...EXPENSE, ...changes }, [BANK])).toBe(expected);
});
