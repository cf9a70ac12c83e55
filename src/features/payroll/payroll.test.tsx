import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { voidLabourTransaction } from '@/core/labour/labour-transactions';
import { listPayrollRuns } from '@/core/labour/payroll/run-list';
import { savePerson } from '@/core/masters/people';
import { pickMaster, pressControl } from '@test/support/editor-steps';
import { insertAccount, insertCostCentre, insertZone } from '@test/support/factories';
import { listStoredTransactions } from '@test/support/import-factories';
import { insertAttendance, insertWorker } from '@test/support/labour-factories';
import {
  insertAdvance,
  insertDraftRun,
  insertFinalisedRun,
  insertPaidRun,
} from '@test/support/payroll-factories';
import { createPayrollFarm, FIRST_WEEK } from '@test/support/payroll-farm';
import { navigateBack, navigateTo, renderApp } from '@test/support/render-app';

let farm;
let personId;

beforeEach(async () => {
  farm = await createPayrollFarm(FIRST_WEEK);
  ({ personId } = farm);
});

describe('a draft', () => {
  test('lists a worker without a wage and does not finalise', async () => {
    await insertAttendance(
      farm,
      (await insertWorker(farm, { name: 'Kavita', dailyWage: null })).id,
      '2026-04-06',
    );
    const { run } = await insertDraftRun(farm, FIRST_WEEK);
    const { user } = await renderApp(farm, { url: `/payroll/${run.id}` });

    await pressControl(user, 'Finalise');

    expect(await screen.findByText('Set a daily wage for Kavita first.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Set wage/ })).toHaveTextContent(/Kavita/);
  });

  test('names the unmarked days before finalising', async () => {
    const { run } = await insertDraftRun(farm, FIRST_WEEK);
    const { user, services } = await renderApp(farm, { url: `/payroll/${run.id}` });

    await pressControl(user, 'Finalise');

    await screen.findByText('Finalised');
    expect(services.confirm.mock.calls[0][0].message).toMatch(/get nothing for them: 12 Apr\./);
  });

  test('offers an instalment of half the gross when a line deducts more', async () => {
    await insertAdvance(farm, { personId, date: '2026-04-06', amount: 5_000_00 });
    const { run } = await insertDraftRun(farm, FIRST_WEEK);
    const { user } = await renderApp(farm, { url: `/payroll/${run.id}` });

    await pressControl(user, /Over half deducted/);
    await pressControl(user, 'Set an instalment');
    await pressControl(user, 'Save');

    expect(await screen.findByText('Still owes ₹3,800')).toBeOnTheScreen();
  });
});

test('shows the amount needed from each account', async () => {
  await insertAccount(farm, { name: 'Bank', openingBalance: 100_00 });
  await insertAttendance(farm, (await insertWorker(farm, { name: 'Sita' })).id, '2026-04-06');
  const { run } = await insertFinalisedRun(farm, FIRST_WEEK);
  const { user } = await renderApp(farm, { url: `/payroll/payments/new?runId=${run.id}` });

  await pressControl(user, /Sita/);
  await pressControl(user, /Bank/, 'radio');

  expect(await screen.findByText('₹300 short')).toBeOnTheScreen();
  expect(screen.getByText('1 worker Balance ₹50,000')).toBeOnTheScreen();
});

test('pays nothing when the warning about an account that opens later is declined', async () => {
  await insertAccount(farm, { name: 'Bank', openingDate: '2026-05-01' });
  const { run } = await insertFinalisedRun(farm, FIRST_WEEK);
  const { user, services } = await renderApp(farm, { url: `/payroll/payments/new?runId=${run.id}` });
  services.confirm.mockResolvedValueOnce(false);

  await pickMaster(user, 'Pay from', 'Bank');
  await pressControl(user, 'Pay ₹2,400');

  await waitFor(() => expect(services.confirm).toHaveBeenCalled());
  expect(await farm.listTransactions()).toEqual([]);
});

describe('a wage payment', () => {
  let transactionId;

  beforeEach(async () => {
    [{ transactionId }] = (await insertPaidRun(farm, FIRST_WEEK)).lines;
  });

  test('has a read-only amount, worker and category in the editor', async () => {
    await renderApp(farm, { url: `/transactions/edit?id=${transactionId}` });

    expect(await screen.findByLabelText('Amount')).toBeDisabled();
    expect(await screen.findByLabelText('Worker: Ramesh')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Worker|Category):/ })).toBeNull();
  });

  test('is paid again from its detail after a void', async () => {
    await voidLabourTransaction(farm, transactionId);
    const { user } = await renderApp(farm, { url: `/transactions/${transactionId}` });

    await pressControl(user, /Payroll for 6 – 12 April/);
    await screen.findByText(/still to pay/);
    await pressControl(user, 'Pay again');
    await pressControl(user, 'Pay ₹2,400');

    expect(await screen.findByText('Paid from Cash')).toBeOnTheScreen();
    expect(await listPayrollRuns(farm)).toMatchObject([{ unpaidCount: 0 }]);
  });
});

async function chooseCategory(user, name) {
  await pressControl(user, /^All/);
  await pressControl(user, name, 'radio');
}

describe('the labour form that replaces the transaction editor', () => {
  test.each([
    ['expense', /Labour advance/, 'Advance saved'],
    ['income', /Advance repaid/, 'Repayment saved'],
  ])('saves the zone, cost centre and reference of the %s', async (type, categoryName, toastMessage) => {
    await insertAdvance(farm, { personId, amount: 900_00 });
    const { id: zoneId } = await insertZone(farm);
    const { id: costCentreId } = await insertCostCentre(farm);
    const details = { type, zoneId, costCentreId, reference: 'CHQ 17' };
    const { user } = await renderApp(farm, {
      url: `/transactions/edit?amount=50000&${new URLSearchParams(details)}`,
    });

    await chooseCategory(user, categoryName);
    await pickMaster(user, 'Worker', 'Ramesh');
    await pressControl(user, 'Save');

    await screen.findByText(toastMessage);
    expect((await listStoredTransactions(farm)).at(-1)).toMatchObject({
      ...details,
      personId,
      amount: 500_00,
    });
  });

  test('opens only after the user agrees to drop a quantity', async () => {
    const { user, services } = await renderApp(farm, { url: '/transactions/edit' });
    await pressControl(user, /^More details/);
    await user.paste(await screen.findByLabelText('Quantity'), '3');
    await pressControl(user, 'Done');

    services.confirm.mockResolvedValueOnce(false);
    await chooseCategory(user, /Labour advance/);
    expect(await screen.findByRole('button', { name: /^More details: 3/ })).toBeOnTheScreen();
    await chooseCategory(user, /Labour advance/);

    expect(await screen.findByRole('button', { name: /^Worker:/ })).toBeOnTheScreen();
    expect(services.confirm.mock.calls).toMatchObject(
      Array(2).fill([{ message: expect.stringMatching(/does not keep: Quantity\.$/) }]),
    );
  });

  test('asks before Back discards the values that it received', async () => {
    const { user, services } = await renderApp(farm, { url: '/transactions/edit?amount=50000' });
    await chooseCategory(user, /Labour advance/);
    await screen.findByRole('button', { name: /^Worker:/ });

    services.confirm.mockResolvedValueOnce(false);
    await navigateBack();

    expect(services.confirm.mock.calls).toMatchObject([[{ title: 'Discard your changes?' }]]);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
  });
});

describe('an advance', () => {
  test('is entered by choosing Labour advance in the transaction editor', async () => {
    const { user, services } = await renderApp(farm, { url: '/transactions/edit?amount=50000' });

    await chooseCategory(user, /Labour advance/);
    await pickMaster(user, 'Worker', 'Ramesh');
    await pressControl(user, 'Save');

    await screen.findByText('Advance saved');
    expect(await farm.getAmountOwed()).toBe(500_00);
    expect(services.confirm).not.toHaveBeenCalled();
  });

  test('that repeats another is saved only after "Save anyway"', async () => {
    await insertAdvance(farm, { personId, amount: 500_00 });
    const { user } = await renderApp(farm, { url: `/advances/edit?personId=${personId}&amount=50000` });

    await pressControl(user, 'Save');
    await pressControl(user, 'Save anyway');

    await screen.findByText('Advance saved');
    expect(await farm.getAmountOwed()).toBe(1_000_00);
  });

  test('is voided from Duplicates review together with its transaction', async () => {
    await insertAdvance(farm, { personId, amount: 500_00 });
    await insertAdvance(farm, { personId, amount: 500_00 });
    const { user } = await renderApp(farm, { url: '/duplicates' });

    await user.press((await screen.findAllByRole('button', { name: /^Void/ }))[0]);

    await waitFor(async () => expect(await farm.getAmountOwed()).toBe(500_00));
  });

  test('with a recovery cannot be voided from its History row', async () => {
    await insertAdvance(farm, { personId, date: '2026-04-06', amount: 5_000_00 });
    await insertPaidRun(farm, FIRST_WEEK);
    await renderApp(farm, { url: '/history' });

    const row = await screen.findByRole('button', { name: /Labour advance/ });
    await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'swipe' } });

    expect(await screen.findByText(/₹2,400 of this advance has been recovered/)).toBeOnTheScreen();
  });

  test('that a paid run recovered from is cancelled from its screen', async () => {
    const { id } = await insertAdvance(farm, { personId, date: '2026-04-06', amount: 5_000_00 });
    await insertPaidRun(farm, FIRST_WEEK);
    const { user } = await renderApp(farm, { url: `/advances/${id}` });

    await pressControl(user, 'Cancel advance');

    expect(await screen.findByText(/The ₹2,400 deducted for it/)).toBeOnTheScreen();
  });

  test('limits a repayment, with the error at the amount', async () => {
    await insertAdvance(farm, { personId, amount: 500_00 });
    const { user } = await renderApp(farm, { url: `/settlements/edit?personId=${personId}&amount=50001` });

    await pressControl(user, 'Save');

    expect(await screen.findByText(/The worker owes ₹500/)).toBeOnTheScreen();
  });
});

test('records a repayment by a person who no longer has the worker role', async () => {
  await insertAdvance(farm, { personId, amount: 1_000_00 });
  await savePerson(farm, { id: personId, name: 'Ramesh', isSupplier: true });
  const { user } = await renderApp(farm, { url: `/settlements/edit?personId=${personId}&amount=100000` });

  await pressControl(user, 'Save');

  await waitFor(async () => expect(await farm.getAmountOwed()).toBe(0));
});

test("asks before leaving a payment in which a worker's account was changed", async () => {
  await insertAccount(farm, { name: 'Bank' });
  const { run } = await insertFinalisedRun(farm, FIRST_WEEK);
  const { user, services } = await renderApp(farm, { url: `/payroll/${run.id}` });
  await screen.findByText('Finalised');
  await navigateTo(`/payroll/payments/new?runId=${run.id}`);
  await pressControl(user, /Ramesh.*Cash/);
  await pressControl(user, /Bank/, 'radio');

  await navigateBack();

  expect(services.confirm).toHaveBeenCalledTimes(1);
});

test('says that voiding a wage payment leaves the worker unpaid', async () => {
  await insertPaidRun(farm, FIRST_WEEK);
  const [payment] = await farm.listTransactions();
  const { user, services } = await renderApp(farm, { url: `/transactions/${payment.id}` });
  services.confirm.mockResolvedValueOnce(false);

  await pressControl(user, 'Void');

  await waitFor(() => expect(services.confirm.mock.calls[0]?.[0].message).toMatch(/Ramesh .* unpaid/));
});
