import { type AppDriver, test } from '../support/app-fixture';
import { createEmptyFarm } from '../support/first-run-steps';

const TABS = ['history', 'labour', 'reports'] as const;

/** The browser's SQLite runs in a worker. Returns a function that sends the held messages and ends the fault. */
async function interruptDatabase({ page }: AppDriver, fault: 'delay' | 'failure') {
  const resume = await page.evaluateHandle((isFailure) => {
    const { postMessage } = Worker.prototype;
    const { promise, resolve } = Promise.withResolvers<void>();
    Worker.prototype.postMessage = function (message) {
      if (isFailure) throw new Error('simulated database failure');
      void promise.then(() => postMessage.call(this, message));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      resolve();
    };
  }, fault === 'failure');
  return () => resume.evaluate((callback) => callback());
}

for (const [fault, state] of [
  ['delay', 'loading'],
  ['failure', 'load-error'],
] as const) {
  test(`${state} states`, async ({ app }) => {
    await app.open('/manage', { sample: 'farm' });
    await interruptDatabase(app, fault);
    await app.goBack();
    await app.capture(`dashboard-${state}`);
    for (const tab of TABS) {
      await app.press(app.t(`shell.tabs.${tab}`), 'tab');
      await app.capture(`${tab}-${state}`);
    }
    await app.press(new RegExp(`^${app.t('reports.titles.incomeExpense')}`));
    await app.capture(`report-${state}`);
    await app.goBack();
    await app.press(app.t('shell.tabs.add'));
    await app.capture(`editor-${state}`);
  });
}

test('a slow save and a failed save', async ({ app }) => {
  await app.open('/masters/edit?table=zones', { sample: 'farm' });
  await app.fill(app.t('masters.fields.name'), 'Orchard');
  const resume = await interruptDatabase(app, 'failure');
  await app.press(app.t('common.save'));
  await app.getText(app.t('errors.saveFailed')).waitFor();
  await app.capture('form-save-failed');
  await resume();

  await interruptDatabase(app, 'delay');
  await app.press(app.t('common.save'));
  await app.capture('form-saving');
});

test('a new farm', async ({ app }) => {
  await app.open();
  await createEmptyFarm(app);
  await app.getText(app.t('dashboard.empty.title')).waitFor();
  await app.capture('dashboard-empty');
  for (const tab of ['history', 'reports'] as const) {
    await app.press(app.t(`shell.tabs.${tab}`), 'tab');
    await app.capture(`${tab}-empty`);
  }
  await app.open('/masters?table=zones');
  await app.capture('masters-empty');
  await app.open('/transactions/unknown');
  await app.capture('transaction-not-found');
  await app.open('/settings/pin/edit');
  await app.capture('settings-pin');
});
