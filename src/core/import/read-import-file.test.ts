import { unwrapResult } from '@/core/common/result';
import { IMPORT_TARGETS } from '@/db/tables/import';
import { encodeCsv } from '@test/support/import-factories';

import { createTemplateCsv, TARGET_COLUMNS } from './columns';
import { readImportFile } from './read-import-file';

function readLines(lines, target = 'transactions') {
  return readImportFile(target, 'book.csv', encodeCsv(lines));
}

test('maps headers in any order, case and spacing, and common synonyms', async () => {
  const file = await readLines([
    'Amount (Rs.), ACCOUNT ,Cost Center,Type,Date (DD/MM/YYYY),Remarks',
    'a,b,c,d,e,f',
  ]);

  expect(unwrapResult(file).rows[0].cells).toEqual({
    amount: 'a',
    account: 'b',
    cost_centre: 'c',
    type: 'd',
    date: 'e',
    note: 'f',
  });
});

test('lists unknown columns and synonyms of a present column as ignored', async () => {
  const file = await readLines(['date,type,amount,account,Remarks,note,GST,', 'a,b,c,d,e,f,g,']);

  expect(unwrapResult(file).ignoredColumns).toEqual(['Remarks', 'GST']);
});

test('does not read a column of another unit as the amount', async () => {
  expect(await readLines(['Title', 'date,type,Amount (lakh)', 'a,b,c'])).toMatchObject({
    errors: [{ code: 'columnsMissing', params: { rowNumber: 2, columns: 'amount, account' } }],
  });
});

test('does not take a row that contains a column synonym for the header', async () => {
  expect(await readLines(['roles,phone', 'worker,1', 'supplier,2'], 'people')).toMatchObject({
    errors: [{ code: 'columnsMissing', params: { rowNumber: 1, columns: 'name' } }],
  });
});

test('refuses a repeated column', async () => {
  expect(await readLines(['date,type,amount,account,Amount', 'a,b,c,d,e'])).toMatchObject({
    errors: [{ code: 'columnRepeated', params: { column: 'amount' } }],
  });
});

test('reads a dash as an empty cell and an escaped dash as text', async () => {
  const file = await readLines(['date,type,amount,account,party,note', "a,b,c,d,-,'-"]);

  expect(unwrapResult(file).rows[0].cells).toEqual({
    date: 'a',
    type: 'b',
    amount: 'c',
    account: 'd',
    note: '-',
  });
});

test.each([
  ['transactions', ['note,date,type,amount,account', 'Total,,,500,']],
  ['zones', ['name,acres', 'Grand total,12']],
])('marks a totals row of %s', async (target, lines) => {
  expect(unwrapResult(await readLines(lines, target)).rows[0].errors).toEqual([{ code: 'totalRow' }]);
});

test.each([
  ['? 50,Cash,,', ['amount']],
  ['50,Cash,????,', ['party']],
  ['50,Cash,,???? ???', ['note']],
  ['50,Cash,,???', []],
])('finds the text that a legacy encoding replaced in %s', async (cells, columns) => {
  const file = await readLines(['date,type,amount,account,party,note', `a,b,${cells}`]);

  expect(unwrapResult(file).rows[0].errors.map(({ field }) => field)).toEqual(columns);
});

test.each(IMPORT_TARGETS)('reads every column of the %s template', async (target) => {
  const columns = TARGET_COLUMNS[target];
  const file = await readLines(createTemplateCsv(target) + columns.map(() => 'x').join(), target);

  expect(Object.keys(unwrapResult(file).rows[0].cells)).toEqual(columns);
});
