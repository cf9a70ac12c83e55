import { listAuditEntries } from '@/core/common/audit';
import {
  insertAccount,
  insertAsset,
  insertCategory,
  insertCostCentre,
  insertExpense,
  insertPerson,
  insertSubcategory,
  insertTransfer,
  insertZone,
} from '@test/support/factories';
import { createTestContext } from '@test/support/test-context';

import { archiveMaster, deleteMaster, isMasterInUse, unarchiveMaster } from './master-lifecycle';
import { findMaster } from './master-records';
import { getSystemCategory } from './system-categories';

const IN_USE = { errors: [{ code: 'masterInUse' }] };

test('deletes an unused master', async () => {
  const context = await createTestContext();
  const { id } = await insertZone(context);

  await deleteMaster(context, { table: 'zones', id });

  expect(await findMaster(context, 'zones', id)).toBeNull();
});

test('audits the deletion of a subcategory with its category', async () => {
  const context = await createTestContext();
  const category = await insertCategory(context);
  const subcategory = await insertSubcategory(context, { name: 'Diesel', categoryId: category.id });

  await deleteMaster(context, { table: 'categories', id: category.id });

  const [entry] = await listAuditEntries(context, subcategory.id);
  expect(entry).toMatchObject({ action: 'delete', changes: { name: ['Diesel', null] } });
});

test('refuses to delete a master that only a void transaction uses', async () => {
  const context = await createTestContext();
  const { id } = await insertPerson(context);
  await insertExpense(context, { personId: id });
  await context.database.updateTable('transactions').set({ status: 'void' }).execute();

  expect(await deleteMaster(context, { table: 'people', id })).toMatchObject(IN_USE);
});

test('counts the destination of a transfer as a use', async () => {
  const context = await createTestContext();
  const { id } = await insertAccount(context);
  await insertTransfer(context, { toAccountId: id });

  expect(await isMasterInUse(context, { table: 'accounts', id })).toBe(true);
});

test('counts a reference from another master as a use', async () => {
  const context = await createTestContext();
  const { id } = await insertZone(context);
  await insertAsset(context, { zoneId: id });

  expect(await deleteMaster(context, { table: 'zones', id })).toMatchObject(IN_USE);
});

test('unarchives an archived master', async () => {
  const context = await createTestContext();
  const master = { table: 'zones', id: (await insertZone(context)).id };
  await archiveMaster(context, master);

  await unarchiveMaster(context, master);

  expect(await findMaster(context, 'zones', master.id)).toMatchObject({ isArchived: false });
});

describe.each([archiveMaster, deleteMaster])('%p', (removeMaster) => {
  test('refuses a system category', async () => {
    const context = await createTestContext();
    const { id } = await getSystemCategory(context, 'wages');

    expect(await removeMaster(context, { table: 'categories', id })).toMatchObject({
      errors: [{ code: 'systemCategory' }],
    });
  });

  test('refuses the last active account', async () => {
    const context = await createTestContext();

    const result = await removeMaster(context, { table: 'accounts', id: context.cash.id });

    expect(result).toMatchObject({ errors: [{ code: 'lastAccount' }] });
  });
});

test('removes an archived cost centre from the zones that name it as current', async () => {
  const context = await createTestContext();
  const { id } = await insertCostCentre(context);
  const zone = await insertZone(context, { currentCostCentreId: id });

  await archiveMaster(context, { table: 'costCentres', id });

  expect(await findMaster(context, 'zones', zone.id)).toMatchObject({ currentCostCentreId: null });
});
