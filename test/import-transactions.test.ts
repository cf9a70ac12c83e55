import { readdirSync, readFileSync } from 'node:fs';

import { sql } from 'kysely';

import { listAuditEntries } from '@/core/common/audit';
import { commitImport } from '@/core/import/commit-import';
import { listImportBatches } from '@/core/import/import-batches';
import { archiveMaster } from '@/core/masters/master-lifecycle';
import { listMasters } from '@/core/masters/master-records';
import { describeRowError } from '@/features/import/describe-row';
import { createI18n } from '@/i18n/create-i18n';
import { createAprilFarm, createAprilMasters } from '@test/support/april-farm';
import { insertAccount, insertCostCentre, insertPerson } from '@test/support/factories';
import { importCsv, listStoredTransactions, previewCsv } from '@test/support/import-factories';

const CASH_BOOK_PATHS = [
  'april-cash-book.csv',
  ...readdirSync('test/fixtures/cash-books').map((name) => `cash-books/${name}`),
];
const DEFAULT_CELLS = {
  date: '2026-04-20',
  type: 'expense',
  amount: '100.00',
  account: 'Cash',
  category: 'Fuel',
};

/** Each of `rows` overrides the cells of a valid expense. */
function createLines(...rows) {
  const columns = Object.keys(Object.assign({}, DEFAULT_CELLS, ...rows));
  return [
    columns.join(),
    ...rows.map((row) => columns.map((column) => ({ ...DEFAULT_CELLS, ...row })[column]).join()),
  ];
}

test.each(CASH_BOOK_PATHS)('reads %s as the transactions of the April cash book', async (path) => {
  const farm = await createAprilFarm();
  const includedRowNumbers = Array.from({ length: 20 }, (_, index) => index);

  await importCsv(farm, readFileSync(`test/fixtures/${path}`), { includedRowNumbers });

  const fields = (await listStoredTransactions(farm)).map(
    ({ id, sequence, source, sourceRef, duplicateFlag, ...rest }) => rest,
  );
  expect(fields.slice(11)).toEqual(fields.slice(0, 11));
});

test.each([
  [{ date: '31/02/2026' }, 'The date “31/02/2026” does not exist. Check its day, month and year.'],
  [{ date: '2026-05-02' }, 'Date: The date cannot be later than tomorrow.'],
  [
    { amount: '-50' },
    'The amount “-50” is below zero. Write it without a sign; the type says whether money came in or went out.',
  ],
  [{ amount: '12.345' }, 'Amount: “12.345” has too many decimal places. At most 2 are allowed.'],
  [{ amount: '0' }, 'Amount: Enter an amount above zero.'],
  [{ amount: '10000000000.01' }, 'Amount: The amount cannot be more than ₹10,00,00,00,000.'],
  [{ amount: '' }, 'Amount is missing.'],
  [{ type: 'paid', category: '' }, 'Type: “paid” is not one of: expense, income, investment, transfer.'],
  [{ account: 'HDFC' }, 'There is no account named “HDFC”.'],
  [{ party: 'Nobody' }, 'There is no person named “Nobody”.'],
  [{ category: 'Interest' }, 'Category: This category is for another type of transaction.'],
  [
    { category: 'Compost', subcategory: 'Diesel' },
    'Subcategory: This subcategory belongs to another category.',
  ],
  [
    { type: 'investment', category: '' },
    'An investment needs a category: only income and expenses can be Uncategorised. Write one of your investment categories in this row, then choose the file again.',
  ],
  [
    { type: 'transfer', category: '', to_account: 'cash' },
    'To account: Choose a different account to move the money to.',
  ],
  [{ unit: 'kg' }, 'Quantity: Enter a quantity for this unit.'],
  [{ status: 'void' }, 'This transaction is marked void in the file.'],
])('gives the row %j one precise reason', async (cells, message) => {
  const { rows } = await previewCsv(await createAprilMasters(), createLines(cells, {}));

  expect(rows.map(({ status }) => status)).toEqual(['invalid', 'valid']);
  expect(rows[0].errors.map((error) => describeRowError(createI18n('en').t, error))).toEqual([message]);
});

test('imports an empty category as Uncategorised', async () => {
  const { rows } = await previewCsv(await createAprilMasters(), createLines({ category: '' }));

  expect(rows).toMatchObject([{ status: 'valid', values: { category: 'Uncategorised' } }]);
});

test('matches a name written with a curly apostrophe', async () => {
  const { counts } = await previewCsv(
    await createAprilMasters(),
    createLines({ type: 'income', category: 'owner’s capital' }),
  );

  expect(counts.valid).toBe(1);
});

test('matches a cost centre by its code', async () => {
  const farm = await createAprilMasters();
  const costCentre = await insertCostCentre(farm, { code: 'TOM-26' });

  await importCsv(farm, createLines({ cost_centre: 'tom-26' }));

  expect(await listStoredTransactions(farm)).toMatchObject([{ costCentreId: costCentre.id }]);
});

test('rejects an archived master', async () => {
  const farm = await createAprilMasters();
  await archiveMaster(farm, { table: 'categories', id: farm.getId('Fuel') });

  expect((await previewCsv(farm, createLines({}))).rows[0].errors).toMatchObject([
    { code: 'masterArchived' },
  ]);
});

test('needs the label of a name that two people share', async () => {
  const farm = await createAprilMasters();
  await insertPerson(farm, { name: 'Ramesh', disambiguationLabel: 'Wadi' });
  await insertPerson(farm, { name: 'Ramesh', disambiguationLabel: 'Pawar' });

  const { rows } = await previewCsv(farm, createLines({ party: 'Ramesh' }, { party: 'ramesh(wadi)' }), {
    createsMissingParties: true,
  });

  expect(rows).toMatchObject([
    { status: 'invalid', errors: [{ code: 'nameAmbiguous' }] },
    { status: 'valid', values: { party: 'Ramesh (Wadi)' } },
  ]);
});

test('aggregates unknown names, the most frequent first', async () => {
  const { unknownNames } = await previewCsv(
    await createAprilMasters(),
    createLines({ zone: 'Hill' }, { account: 'HDFC' }, { account: 'hdfc' }),
  );

  expect(unknownNames).toEqual([
    { column: 'account', name: 'HDFC', rowCount: 2 },
    { column: 'zone', name: 'Hill', rowCount: 1 },
  ]);
});

test('creates a missing party once, and only for committed rows', async () => {
  const farm = await createAprilMasters({ hasParties: false });
  const lines = createLines(
    { party: 'Sita (Wadi)' },
    { party: 'SITA (WADI)', amount: '5' },
    { party: 'Gopal', account: 'HDFC' },
  );

  await importCsv(farm, lines, { createsMissingParties: true });

  const people = await listMasters(farm, 'people');
  expect(people).toMatchObject([{ name: 'Sita', disambiguationLabel: 'Wadi', isSupplier: true }]);
  expect(await listStoredTransactions(farm)).toMatchObject([
    { personId: people[0].id },
    { personId: people[0].id },
  ]);
});

test.each([
  [{ date: '2026-03-31' }, 'beforeOpening'],
  [{ category: 'Labour advance' }, 'advanceHistory'],
])('imports the row %j with the notice %s', async (cells, code) => {
  const { rows } = await previewCsv(await createAprilMasters(), createLines(cells));

  expect(rows).toMatchObject([{ status: 'valid', notices: [{ code }] }]);
});

test('writes nothing during the preview', async () => {
  const farm = await createAprilMasters({ hasParties: false });

  await previewCsv(farm, createLines({ party: 'Sita' }), { createsMissingParties: true });

  expect([
    await listMasters(farm, 'people'),
    await listStoredTransactions(farm),
    await listImportBatches(farm),
  ]).toEqual([[], [], []]);
});

test('links and audits each imported transaction', async () => {
  const farm = await createAprilMasters();

  const batch = await importCsv(farm, createLines({}));

  const [transaction] = await listStoredTransactions(farm);
  expect(transaction).toMatchObject({ source: 'import', sourceRef: batch.id });
  expect(await listAuditEntries(farm, transaction.id)).toMatchObject([{ action: 'import' }]);
});

test('imports nothing when a row has changed status since the preview', async () => {
  const farm = await createAprilMasters();
  const preview = await previewCsv(farm, createLines({}, { account: 'HDFC' }));
  await insertAccount(farm, { name: 'HDFC' });

  expect(await commitImport(farm, { preview })).toMatchObject({ errors: [{ code: 'previewOutdated' }] });
  expect(await listStoredTransactions(farm)).toEqual([]);
});

test('imports nothing when a change of the clock has put a previewed date in the future', async () => {
  const farm = await createAprilMasters();
  const preview = await previewCsv(farm, createLines({ date: '2026-04-20' }));
  farm.clock.setTime('2026-04-10T10:00');

  expect(await commitImport(farm, { preview })).toMatchObject({ errors: [{ code: 'previewOutdated' }] });
});

test('refuses a second commit of one preview', async () => {
  const farm = await createAprilMasters();
  const preview = await previewCsv(farm, createLines({}));

  const results = await Promise.all([commitImport(farm, { preview }), commitImport(farm, { preview })]);

  expect(results.map(({ ok }) => ok)).toEqual([true, false]);
});

test('rolls back the parties and the batch when a write fails', async () => {
  const farm = await createAprilMasters({ hasParties: false });
  const preview = await previewCsv(farm, createLines({ party: 'Sita' }), { createsMissingParties: true });
  await sql`create trigger failInsert before insert on transactions begin select raise(abort, 'full'); end`.execute(
    farm.database,
  );

  expect(await commitImport(farm, { preview })).toMatchObject({ errors: [{ code: 'saveFailed' }] });
  expect([await listMasters(farm, 'people'), await listImportBatches(farm)]).toEqual([[], []]);
});

test('reports the progress of both steps of a commit', async () => {
  const farm = await createAprilMasters();
  const onProgress = jest.fn();

  await commitImport(farm, { preview: await previewCsv(farm, createLines({}, { amount: '' })) }, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 2, totalCount: 3 },
    { completedCount: 3, totalCount: 3 },
  ]);
});
