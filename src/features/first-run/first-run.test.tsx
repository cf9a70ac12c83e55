import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { listMasters } from '@/core/masters/master-records';
import { getOrganisation } from '@/core/settings/organisation';
import { pressAndroidBack } from '@test/support/back-press';
import { pressControl } from '@test/support/editor-steps';
import { pickDate } from '@test/support/fake-date-picker';
import { renderApp } from '@test/support/render-app';
import { createEmptyContext } from '@test/support/test-context';

async function startFirstRun() {
  const context = await createEmptyContext();
  const { user } = await renderApp(context);
  const pressByName = (name, role) => pressControl(user, name, role);
  await screen.findByRole('button', { name: 'Get started' });

  async function openCategoriesStep() {
    await pressByName('Get started');
    await user.paste(await screen.findByLabelText('Farm name'), 'Green Valley Farm');
    await pressByName('Continue');
    await screen.findByText('Choose categories');
  }

  async function finishSetup() {
    await pressByName('Finish setup');
    await waitFor(() => expect(screen.queryByText('Where is your money?')).not.toBeOnTheScreen());
  }

  return { context, user, pressByName, openCategoriesStep, finishSetup };
}

test('saves the organisation and an account in the chosen currency', async () => {
  const { context, user, pressByName, finishSetup } = await startFirstRun();
  await pressByName('Get started');
  await user.paste(await screen.findByLabelText('Farm name'), 'Green Valley Farm');
  await pressByName(/^Currency/);
  await pressByName(/KWD/, 'radio');
  await pressByName(/^Financial year/);
  await pressByName('January', 'radio');
  await pressByName('Continue');
  await screen.findByText('Choose categories');
  await pressByName('Continue');
  await pressByName('Add Cash');
  await user.paste(screen.getByLabelText('Opening balance'), '12.345');
  await pressByName(/^Opening date/);
  await pickDate('2026-04-01');

  await finishSetup();

  expect(await getOrganisation(context)).toMatchObject({
    name: 'Green Valley Farm',
    currencyCode: 'KWD',
    fyStartMonth: 1,
  });
  expect(await listMasters(context, 'accounts')).toMatchObject([
    { name: 'Cash', kind: 'cash', openingBalance: 12_345, openingDate: '2026-04-01' },
  ]);
});

test('creates only the chosen starter categories', async () => {
  const { context, pressByName, openCategoriesStep, finishSetup } = await startFirstRun();
  await openCategoriesStep();
  await pressByName('Use the starter list', 'switch');
  await pressByName('Loan received', 'checkbox');
  await pressByName('Continue');
  await pressByName('Add Cash');

  await finishSetup();

  const categories = await listMasters(context, 'categories');
  expect(categories.filter(({ systemKey }) => !systemKey)).toMatchObject([
    { name: 'Loan received', appliesTo: 'income', isOperating: false },
  ]);
});

test('stays on the first step without a farm name', async () => {
  const { pressByName } = await startFirstRun();
  await pressByName('Get started');

  await pressByName('Continue');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

test('announces a field error to screen readers', async () => {
  const { pressByName } = await startFirstRun();
  await pressByName('Get started');
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pressByName('Continue');

  await screen.findByText('This is required.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('This is required.');
});

test('requires an account', async () => {
  const { context, pressByName, openCategoriesStep } = await startFirstRun();
  await openCategoriesStep();
  await pressByName('Continue');

  await pressByName('Finish setup');

  expect(await screen.findByText('Add at least one account.')).toBeOnTheScreen();
  expect(await getOrganisation(context)).toBeNull();
});

test('keeps the farm name after going back', async () => {
  const { pressByName, openCategoriesStep } = await startFirstRun();
  await openCategoriesStep();

  await (Platform.OS === 'android' ? pressAndroidBack() : pressByName('Back'));

  expect(await screen.findByLabelText('Farm name')).toHaveDisplayValue('Green Valley Farm');
});

test('switches to Hindi on the welcome view', async () => {
  const { pressByName } = await startFirstRun();

  await pressByName('हिन्दी', 'tab');

  expect(await screen.findByRole('button', { name: 'शुरू करें' })).toBeOnTheScreen();
});
