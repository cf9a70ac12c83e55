import { archiveMaster } from '@/core/masters/master-lifecycle';
import { backgroundApp } from '@test/support/app-state';
import { insertAccount } from '@test/support/factories';
import { pressButton } from '@test/support/lock-steps';
import { renderApp } from '@test/support/render-app';
import { createTestContext } from '@test/support/test-context';
import { fireEvent, screen } from '@testing-library/react-native';

import { requireOrganisation } from '@/core/settings/organisation';

async function openSettings(context) {
  return (await renderApp(context, { url: '/settings' })).services;
}

async function chooseOption(setting: RegExp, option: RegExp) {
  await pressButton(setting);
  await fireEvent.press(await screen.findByRole('radio', { name: option }));
}

test('saves the farm details', async () => {
  await openSettings(await createTestContext());
  await pressButton(/Farm details/);

  await fireEvent.changeText(await screen.findByLabelText('Farm name'), 'Sunrise Farm');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Farm details.*Sunrise Farm/ })).toBeVisible();
});

test('keeps the currency when the notice that nothing is converted is declined', async () => {
  const context = await createTestContext({ openingBalance: 5_000_00 });
  const services = await openSettings(context);
  services.confirm.mockResolvedValueOnce(false);

  await chooseOption(/Currency/, /USD/);

  expect(services.confirm.mock.lastCall[0].message).toContain('No amount is converted');
  expect((await requireOrganisation(context)).currencyCode).toBe('INR');
});

test('changes the currency after the confirmation', async () => {
  await openSettings(await createTestContext({ openingBalance: 5_000_00 }));

  await chooseOption(/Currency/, /USD/);

  expect(await screen.findByRole('button', { name: /Currency.*USD/ })).toBeVisible();
});

test('refuses a currency with other decimals once an amount is stored', async () => {
  await openSettings(await createTestContext({ openingBalance: 5_000_00 }));

  await chooseOption(/Currency/, /JPY/);

  expect(await screen.findByText(/same number of decimals/)).toBeVisible();
});

test('saves the start of the financial year', async () => {
  const context = await createTestContext();
  await openSettings(context);

  await chooseOption(/Financial year/, /July/);

  await screen.findByText('Saved');
  expect((await requireOrganisation(context)).fyStartMonth).toBe(7);
});

test('saves the default account', async () => {
  const context = await createTestContext();
  const bank = await insertAccount(context, { name: 'SBI current' });
  await openSettings(context);

  await chooseOption(/Default account/, /SBI current/);

  await screen.findByText('Saved');
  expect((await requireOrganisation(context)).defaultAccountId).toBe(bank.id);
});

test('shows the account that replaces an archived default account', async () => {
  const context = await createTestContext();
  await insertAccount(context, { name: 'SBI current' });
  await archiveMaster(context, { table: 'accounts', id: context.cash.id });

  await openSettings(context);

  expect(await screen.findByRole('button', { name: /Default account.*SBI current/ })).toBeOnTheScreen();
});

test('shows the overtime rate of a new multiplier and saves it', async () => {
  const context = await createTestContext();
  await openSettings(context);
  await pressButton(/Overtime rules/);

  await fireEvent.changeText(await screen.findByLabelText('Overtime multiplier'), '1.5');
  await screen.findByText(/₹400 gives ₹75/);
  await pressButton('Save');

  await screen.findByText('8-hour day, 1.5× pay');
  expect((await requireOrganisation(context)).overtimePercent).toBe(150);
});

test('refuses a multiplier below 1 and keeps the typed text', async () => {
  await renderApp(await createTestContext(), { url: '/settings/overtime/edit' });

  await fireEvent.changeText(await screen.findByLabelText('Overtime multiplier'), '0.5');
  await pressButton('Save');

  expect(await screen.findByText(/1 (and|to) 10/)).toBeVisible();
  expect(screen.getByDisplayValue('0.5')).toBeVisible();
});

test('locks after a shorter timeout once it is chosen', async () => {
  const services = await openSettings(await createTestContext());
  await chooseOption(/Lock after/, /^1 minute/);
  await screen.findByRole('button', { name: /Lock after.*1 minute/ });
  services.authenticator.result = 'failure';

  await backgroundApp(services.clock, 1);

  expect(await screen.findByText('Your books are locked')).toBeVisible();
});

test('keeps the chosen language after a restart', async () => {
  const context = await createTestContext();
  const services = await openSettings(context);
  await chooseOption(/Language/, /हिन्दी/);
  await screen.unmount();

  await renderApp(context, { services, url: '/settings' });

  expect(await screen.findByRole('heading', { name: 'सेटिंग' })).toBeVisible();
});

test('applies the chosen theme to system dialogs', async () => {
  const services = await openSettings(await createTestContext());

  await chooseOption(/Theme/, /Dark/);

  expect(services.setNativeTheme).toHaveBeenLastCalledWith('dark');
});
