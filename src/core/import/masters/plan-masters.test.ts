import { listWageRates } from '@/core/labour/wage-rates';
import { listMasters } from '@/core/masters/master-records';
import { insertCategory, insertCostCentre, insertPerson, insertZone } from '@test/support/factories';
import { importCsv, previewCsv } from '@test/support/import-factories';
import { createTestContext } from '@test/support/test-context';

async function listStatuses(context, target, lines) {
  return (await previewCsv(context, lines, { target })).rows.map(({ status }) => status);
}

test.each([
  ['accounts', ['name,kind', 'HDFC,bank', 'hdfc ,bank', 'CASH,wallet']],
  ['zones', ['name', 'Hill', 'hill', 'north']],
  ['costCentres', ['code,name', 'ON,Onion', 'on,Other', 'tom,Other']],
  ['people', ['name', 'Gopal', 'GOPAL', 'Sita']],
  ['categories', ['name,type', 'Seeds,expense', 'seeds,expense', 'wages,expense']],
])('skips %s that repeat an earlier row or a stored record', async (target, lines) => {
  const context = await createTestContext();
  await insertZone(context, { name: 'North' });
  await insertCostCentre(context, { code: 'TOM' });
  await insertPerson(context, { name: 'Sita', disambiguationLabel: 'Wadi' });

  expect(await listStatuses(context, target, lines)).toEqual(['valid', 'duplicate', 'duplicate']);
});

test('never overwrites a stored master', async () => {
  const context = await createTestContext();

  await importCsv(context, ['name,kind,opening_balance', 'Cash,bank,900', 'HDFC,bank,'], {
    target: 'accounts',
    includedRowNumbers: [2],
  });

  expect(await listMasters(context, 'accounts')).toMatchObject([
    context.cash,
    { name: 'HDFC', openingBalance: 0 },
  ]);
});

test('opens an account without a date on the earliest opening date', async () => {
  const context = await createTestContext();

  await importCsv(context, ['name,kind,opening_balance', 'Visa,Credit card,"-12,500.50"'], {
    target: 'accounts',
  });

  expect((await listMasters(context, 'accounts'))[1]).toMatchObject({
    kind: 'card',
    openingBalance: -12_500_50,
    openingDate: '2026-01-01',
  });
});

test('imports a zone with its area and cost centre', async () => {
  const context = await createTestContext();
  const costCentre = await insertCostCentre(context, { name: 'Onion' });

  await importCsv(context, ['Zone;Acres;Cost centre', 'Hill;2,5;onion'], { target: 'zones' });

  expect(await listMasters(context, 'zones')).toMatchObject([
    { name: 'Hill', acreHundredths: 250, currentCostCentreId: costCentre.id },
  ]);
});

test('creates a category once for all its subcategories', async () => {
  const context = await createTestContext();
  const lines = ['name,type,subcategory,operating', 'Loans,income,Bank,no', 'loans,income,Family,'];

  await importCsv(context, lines, { target: 'categories' });

  const categories = (await listMasters(context, 'categories')).filter(({ systemKey }) => !systemKey);
  expect(categories).toMatchObject([{ name: 'Loans', isOperating: false }]);
  expect(await listMasters(context, 'subcategories')).toMatchObject([
    { name: 'Bank', categoryId: categories[0].id },
    { name: 'Family', categoryId: categories[0].id },
  ]);
});

test('adds a subcategory to a stored category', async () => {
  const context = await createTestContext();
  const fuel = await insertCategory(context, { name: 'Fuel' });

  await importCsv(context, ['category,type,subcategory', 'fuel,expense,Diesel'], { target: 'categories' });

  expect(await listMasters(context, 'subcategories')).toMatchObject([
    { name: 'Diesel', categoryId: fuel.id },
  ]);
});

test('imports a worker with a wage and the default overtime rate', async () => {
  const context = await createTestContext();

  await importCsv(context, ['name,daily_wage,join_date', 'Ramesh (Wadi),400,15/03/2026'], {
    target: 'people',
  });

  const [person] = await listMasters(context, 'people');
  expect(person).toMatchObject({ name: 'Ramesh', disambiguationLabel: 'Wadi', isWorker: true });
  expect(await listWageRates(context, person.id)).toMatchObject([
    { effectiveFrom: '2026-03-15', dailyWage: 400_00, overtimeRate: 100_00 },
  ]);
});

test('reads several roles from one cell', async () => {
  const context = await createTestContext();

  await importCsv(context, ['name,roles', 'Patil,Customer and supplier'], { target: 'people' });

  expect(await listMasters(context, 'people')).toMatchObject([
    { isCustomer: true, isSupplier: true, isWorker: false },
  ]);
});

test.each([
  ['people', ['name,roles', 'Patil,boss'], 'choiceUnknown'],
  ['people', ['name,roles,daily_wage', 'Patil,supplier,400'], 'wageWithoutWorkerRole'],
  ['people', ['name,daily_wage', 'Patil,-400'], 'amountNotPositive'],
  ['people', ['name,overtime_rate', 'Patil,60'], 'required'],
  ['people', ['name,phone', 'Patil,9.19877E+11'], 'digitsLost'],
  ['people', ['name,zone', 'Patil,Hill'], 'nameUnknown'],
  ['people', ['name,phone', ',98765'], 'required'],
  ['categories', ['name,type', 'Moves,transfer'], 'choiceUnknown'],
  ['accounts', ['name,kind,opening_date', 'HDFC,bank,2027-01-01'], 'dateInFuture'],
  ['zones', ['name', 'x'.repeat(81)], 'textTooLong'],
])('rejects a row of %s: %j', async (target, lines, code) => {
  const { rows } = await previewCsv(await createTestContext(), lines, { target });

  expect(rows).toMatchObject([{ status: 'invalid', errors: [{ code }] }]);
});
