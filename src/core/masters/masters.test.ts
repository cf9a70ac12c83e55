import { listAuditEntries } from '@/core/common/audit';
import {
  insertAccount,
  insertAsset,
  insertCategory,
  insertCostCentre,
  insertExpense,
  insertPerson,
  insertSubcategory,
  insertZone,
} from '@test/support/factories';
import { createTestContext } from '@test/support/test-context';

import { saveAccount } from './accounts';
import { saveAsset } from './assets';
import { saveCategory, saveSubcategory } from './categories';
import { saveCostCentre } from './cost-centres';
import { getPersonLabel, savePerson } from './people';
import { getSystemCategory } from './system-categories';
import { saveZone } from './zones';

const NAME_TAKEN = { errors: [{ code: 'valueTaken', field: 'name' }] };

describe('names', () => {
  test('rejects a name that differs only in case and spacing', async () => {
    const context = await createTestContext();

    expect(await saveAccount(context, { ...context.cash, id: undefined, name: 'cash ' })).toMatchObject(
      NAME_TAKEN,
    );
  });

  test('rejects a name that differs only in Unicode composition', async () => {
    const context = await createTestContext();
    await insertZone(context, { name: '\u095B\u094B\u0928' });

    expect(await saveZone(context, { name: '\u091C\u093C\u094B\u0928' })).toMatchObject(NAME_TAKEN);
  });

  test('allows a record to change the case of its own name', async () => {
    const context = await createTestContext();

    expect(await saveAccount(context, { ...context.cash, name: 'CASH' })).toMatchObject({
      value: { name: 'CASH' },
    });
  });

  test('rejects a blank name', async () => {
    const result = await saveZone(await createTestContext(), { name: '  ' });

    expect(result).toMatchObject({ errors: [{ code: 'required', field: 'name' }] });
  });

  test.each([
    [80, true],
    [81, false],
  ])('accepts a name of %i characters: %s', async (length, expected) => {
    expect((await saveZone(await createTestContext(), { name: 'a'.repeat(length) })).ok).toBe(expected);
  });

  test('rejects a repeated cost centre code', async () => {
    const context = await createTestContext();
    await insertCostCentre(context, { code: 'VEG' });

    const result = await saveCostCentre(context, { name: 'Okra', code: 'veg' });

    expect(result).toMatchObject({ errors: [{ code: 'valueTaken', field: 'code' }] });
  });

  test('rejects a repeated subcategory name within one category', async () => {
    const context = await createTestContext();
    const input = { name: 'Diesel', categoryId: (await insertCategory(context)).id };
    await insertSubcategory(context, input);

    expect(await saveSubcategory(context, input)).toMatchObject(NAME_TAKEN);
  });

  test('allows one subcategory name in two categories', async () => {
    const context = await createTestContext();
    await insertSubcategory(context, { name: 'Diesel', categoryId: (await insertCategory(context)).id });

    const result = await saveSubcategory(context, {
      name: 'Diesel',
      categoryId: (await insertCategory(context)).id,
    });

    expect(result.ok).toBe(true);
  });
});

test('accepts a negative opening balance', async () => {
  const card = await insertAccount(await createTestContext(), { kind: 'card', openingBalance: -500_00 });

  expect(card.openingBalance).toBe(-500_00);
});

test('audits the old and new value of an edited column', async () => {
  const context = await createTestContext();

  await saveAccount(context, { ...context.cash, openingBalance: 10_00 });

  const [entry] = await listAuditEntries(context, context.cash.id);
  expect(entry.changes).toEqual({ openingBalance: [0, 10_00] });
});

describe('categories', () => {
  test('changes the type of an unused category', async () => {
    const context = await createTestContext();
    const category = await insertCategory(context);

    expect((await saveCategory(context, { ...category, appliesTo: 'income' })).ok).toBe(true);
  });

  test('fixes the type of a used category', async () => {
    const context = await createTestContext();
    const category = await insertCategory(context);
    await insertExpense(context, { categoryId: category.id });

    const result = await saveCategory(context, { ...category, appliesTo: 'income' });

    expect(result).toMatchObject({ errors: [{ code: 'categoryTypeFixed' }] });
  });

  test('keeps the key of a renamed system category', async () => {
    const context = await createTestContext();

    await saveCategory(context, { ...(await getSystemCategory(context, 'wages')), name: 'मज़दूरी' });

    expect((await getSystemCategory(context, 'wages')).name).toBe('मज़दूरी');
  });
});

describe('people', () => {
  test('allows two people with one name', async () => {
    const context = await createTestContext();
    await insertPerson(context, { name: 'Ramesh' });

    const namesake = await insertPerson(context, { name: 'Ramesh', disambiguationLabel: 'Baramati' });

    expect(getPersonLabel(namesake)).toBe('Ramesh (Baramati)');
  });

  test('requires a role', async () => {
    const result = await savePerson(await createTestContext(), { name: 'Ramesh' });

    expect(result).toMatchObject({ errors: [{ code: 'roleRequired', field: 'roles' }] });
  });
});

describe('assets', () => {
  test.each([
    [null, 'required'],
    ['2026-01-31', 'disposalBeforePurchase'],
  ])('rejects the disposal date %s with %s', async (disposedDate, code) => {
    const context = await createTestContext();
    const asset = await insertAsset(context, { purchaseDate: '2026-02-01' });

    const result = await saveAsset(context, { ...asset, status: 'disposed', disposedDate });

    expect(result).toMatchObject({ errors: [{ code, field: 'disposedDate' }] });
  });

  test('clears the disposal date of an asset that returns to use', async () => {
    const context = await createTestContext();
    const asset = await insertAsset(context, { status: 'disposed', disposedDate: '2026-03-01' });

    expect(await saveAsset(context, { ...asset, status: 'idle' })).toMatchObject({
      value: { disposedDate: null },
    });
  });
});
