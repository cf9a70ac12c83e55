import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { sql } from 'kysely';

import { getHistoryPage } from '@/core/ledger/history';
import { archiveMaster } from '@/core/masters/master-lifecycle';
import { listMasters } from '@/core/masters/master-records';
import {
  insertAccount,
  insertAsset,
  insertCategory,
  insertExpense,
  insertSubcategory,
  insertZone,
} from '@test/support/factories';
import { pickDate } from '@test/support/fake-date-picker';
import { navigateTo, renderApp } from '@test/support/render-app';
import { createTestContext } from '@test/support/test-context';

async function pressByName(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe('master list', () => {
  test('lists a new account after it is saved', async () => {
    await renderApp(await createTestContext(), { url: '/masters?table=accounts' });
    await pressByName('Add account');
    await fillField('Name', 'Kisan card');
    await fillField('Opening balance', '2500.50');
    await pressByName('Switch between plus and minus');

    await pressByName('Save');

    expect(await screen.findByRole('button', { name: /Kisan card.*−₹2,500\.50/ })).toBeOnTheScreen();
  });

  test('finds a category by the name of its subcategory', async () => {
    const context = await createTestContext();
    const fuel = await insertCategory(context, { name: 'Fuel' });
    await insertSubcategory(context, { categoryId: fuel.id, name: 'Diesel' });
    await renderApp(context, { url: '/masters?table=categories' });
    await screen.findByText('Fuel');

    await fillField('Search categories', 'DIES');

    expect(screen.getAllByTestId('master-row')).toHaveLength(2);
    expect(screen.getByText('Diesel')).toBeOnTheScreen();
  });

  test('deletes an unused zone and shows the empty state', async () => {
    const context = await createTestContext();
    await insertZone(context, { name: 'North field' });
    await renderApp(context, { url: '/masters?table=zones' });
    await pressByName('North field');

    await pressByName('Delete');

    expect(await screen.findByText('No zones yet')).toBeOnTheScreen();
  });

  test('unarchives an account', async () => {
    const context = await createTestContext();
    const { id } = await insertAccount(context);
    await archiveMaster(context, { table: 'accounts', id });
    await renderApp(context, { url: `/masters/detail?table=accounts&id=${id}` });

    await pressByName('Unarchive');

    expect(await screen.findByRole('button', { name: 'Archive' })).toBeOnTheScreen();
  });
});

describe('form', () => {
  test.each([
    ['Name', 'cash ', /This already exists/],
    ['Opening balance', '1.234', /at most 2 digits/],
  ])('shows an error and keeps the text when %s is "%s"', async (label, text, expectedMessage) => {
    await renderApp(await createTestContext(), { url: '/masters/edit?table=accounts' });
    await fillField(label, text);

    await pressByName('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('reports a storage failure and keeps the text', async () => {
    const context = await createTestContext();
    await renderApp(context, { url: '/masters/edit?table=zones' });
    await fillField('Name', 'North field');
    await sql`pragma query_only = on`.execute(context.database);

    await pressByName('Save');

    expect(await screen.findByText(/Could not save; nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('North field');
  });

  test('saves once when Save is pressed twice', async () => {
    const context = await createTestContext();
    await renderApp(context, { url: '/masters?table=people' });
    await navigateTo('/masters/edit?table=people&role=isSupplier');
    await fillField('Name', 'Patil Fuels');
    const { onClick } = screen.getByRole('button', { name: 'Save' }).props;

    await act(async () => [onClick({ nativeEvent: {} }), onClick({ nativeEvent: {} })]);

    await screen.findByRole('button', { name: /Patil Fuels/ });
    expect(await listMasters(context, 'people')).toHaveLength(1);
  });

  test('stays open when the user declines to discard changes', async () => {
    const { services } = await renderApp(await createTestContext(), { url: '/masters?table=zones' });
    await pressByName('Add zone');
    await fillField('Name', 'North field');
    services.confirm.mockResolvedValueOnce(false);

    await pressByName('Close');

    await waitFor(() => expect(services.confirm).toHaveBeenCalledTimes(1));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('North field');
  });

  test('closes when the user discards changes', async () => {
    await renderApp(await createTestContext(), { url: '/masters?table=zones' });
    await pressByName('Add zone');
    await fillField('Name', 'North field');

    await pressByName('Close');

    expect(await screen.findByText('No zones yet')).toBeOnTheScreen();
  });
});

describe('asset', () => {
  test('offers the purchase as a linked investment', async () => {
    const context = await createTestContext();
    await insertCategory(context, { name: 'Equipment', appliesTo: 'investment' });
    await renderApp(context, { url: '/masters?table=assets' });
    await pressByName('Add asset');
    await fillField('Name', 'Power tiller');
    await fillField('Tag', 'T-01');
    await fillField('Cost', '1,65,000');

    await pressByName('Save');
    await pressByName('Equipment', 'radio');
    await pressByName('Save investment');

    await screen.findByRole('button', { name: /Power tiller/ });
    const [asset] = await listMasters(context, 'assets');
    const { rows } = await getHistoryPage(context, { assetId: asset.id });
    expect(rows).toMatchObject([{ type: 'investment', amount: 1_65_000_00 }]);
  });

  test('offers the sale as a linked non-operating income', async () => {
    const context = await createTestContext();
    const { id } = await insertAsset(context);
    await renderApp(context, { url: `/masters/detail?table=assets&id=${id}` });
    await pressByName('Edit');
    await pressByName('Disposed', 'radio');

    await pressByName('Save');
    await pressByName('9');
    await pressByName('Save income');

    await screen.findByText('Disposal date');
    const { rows } = await getHistoryPage(context, { assetId: id, isOperating: false });
    expect(rows).toMatchObject([{ type: 'income', amount: 9_00 }]);
  });
});

describe('picker', () => {
  test('adds and selects a record without leaving the form', async () => {
    await renderApp(await createTestContext(), { url: '/masters/edit?table=zones' });
    await pressByName(/^Current cost centre/);
    await fillField('Search cost centres', 'Tomato');
    await pressByName('Add “Tomato”');
    await fillField('Code', 'TOM');

    await pressByName('Add and choose');

    expect(await screen.findByRole('button', { name: 'Current cost centre: Tomato' })).toBeOnTheScreen();
  });

  test('names an archived value but does not offer it', async () => {
    const context = await createTestContext();
    const north = await insertZone(context, { name: 'North field' });
    await insertZone(context, { name: 'River field' });
    const asset = await insertAsset(context, { zoneId: north.id });
    await archiveMaster(context, { table: 'zones', id: north.id });
    await renderApp(context, { url: `/masters/edit?table=assets&id=${asset.id}` });

    await pressByName('Zone: North field');

    expect(await screen.findByRole('radio', { name: /River field/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /North field/ })).not.toBeOnTheScreen();
  });
});

test('asks before an opening date takes transactions out of the balance', async () => {
  const context = await createTestContext();
  await insertExpense(context, { date: '2026-04-10' });
  const { services } = await renderApp(context, {
    url: `/masters/edit?table=accounts&id=${context.cash.id}`,
  });
  services.confirm.mockResolvedValueOnce(false);
  await pressByName(/^Opening date/);
  await pickDate('2026-04-11');

  await pressByName('Save');

  await waitFor(() => expect(services.confirm.mock.calls[0]?.[0].message).toMatch(/^1 transaction/));
  expect(await listMasters(context, 'accounts')).toMatchObject([{ openingDate: context.cash.openingDate }]);
});
