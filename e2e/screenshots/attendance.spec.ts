import { type AppDriver, test } from '../support/app-fixture';
import { createEmptyFarm } from '../support/first-run-steps';

async function selectZone(app: AppDriver, name: RegExp) {
  await app.press(new RegExp(`^${app.t('masters.tables.zones.singular')}:`));
  await app.press(name, 'radio');
}

async function scrollAndCapture(app: AppDriver, text: string | RegExp, name: string) {
  await app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await app.capture(name);
}

test('attendance sheet', async ({ app }) => {
  const { t } = app;
  await app.open('/labour', { sample: 'farm' });
  await app.getText('Anita Gaikwad').waitFor();
  await app.capture('attendance-unmarked');
  await app.press(`Anita Gaikwad: ${t('attendance.statuses.present')}`, 'radio');

  await selectZone(app, /North field/);
  await app.press(`Gopal Jadhav: ${t('attendance.statuses.half')}`, 'radio');
  await app.press(`Lata Kale: ${t('attendance.statuses.absent')}`, 'radio');
  await app.press(`Gopal Jadhav: ${t('attendance.overtime')}`);
  await app.press(t('attendance.moreOvertime'));
  await app.capture('attendance-overtime');
  await app.press(t('attendance.hours', { hours: 2 }), 'radio');
  await app.capture('attendance-marking');

  await app.press(t('attendance.addWorker'));
  await app.capture('attendance-add-worker');
  await app.press(/Anita Gaikwad/);
  await selectZone(app, /River field/);
  await app.press(t('attendance.markAllPresent'));
  await app.capture('attendance-marked-elsewhere');
  await app.press(t('labour.segments.payroll'), 'tab');
  await app.capture('attendance-unsaved-notice');
  await app.press(t('labour.review'));
  await app.press(t('attendance.previousDay'));
  await app.capture('attendance-discard-prompt');
  await app.answerConfirmation(false);
  await app.press(t('attendance.save'));
  await app.capture('attendance-saved');

  await app.open('/labour?date=2026-04-08');
  await app.capture('attendance-finalised');
});

test('attendance on a new farm', async ({ app }) => {
  const { t } = app;
  await app.open();
  await createEmptyFarm(app);
  await app.press(t('shell.tabs.labour'), 'tab');
  await app.capture('attendance-empty');
  await app.press(t('attendance.addWorker'));
  await app.press(t('common.save'));
  await app.capture('attendance-new-worker-error');
  await app.fill(new RegExp(`^${t('masters.fields.name')}$`), 'Ramesh Pawar');
  await app.fill(t('wages.dailyWage'), '400');
  await app.capture('attendance-new-worker');
  await app.press(t('common.save'));
  await app.capture('attendance-first-worker');
  await app.press(t('extraPay.title'));
  await app.capture('extra-pay-empty');
});

test('worker page', async ({ app }) => {
  const { t } = app;
  await app.open('/labour', { sample: 'farm' });
  await app.press('Kavita Salve');
  await app.capture('worker-no-wage');
  await app.goBack();
  await selectZone(app, /North field/);
  await app.press('Ramesh Pawar');
  await app.capture('worker-balance');
  await scrollAndCapture(app, t('workers.earnedInMonth', { month: '2026-04-01' }), 'worker-earnings');
  await scrollAndCapture(app, t('workers.statement', { month: '2026-04-01' }), 'worker-statement');
  await scrollAndCapture(app, t('wages.history'), 'worker-wage-history');
  await app.press(new RegExp(t('wages.perDay', { amount: 400_00 })));
  await app.capture('worker-wage-correction');
  await app.fill(t('wages.dailyWage'), '410');
  await app.press(t('common.save'));
  await app.capture('worker-wage-refused');
  await app.press(t('common.close'));
  await app.answerConfirmation(true);
  await app.press(t('common.edit'));
  await app.fill(t('wages.dailyWage'), '450');
  await scrollAndCapture(app, t('masters.sections.work'), 'worker-form-wage-change');
});

test('extra pay', async ({ app }) => {
  const { t } = app;
  await app.open('/extra-pay', { sample: 'farm' });
  await app.press(/Night watering/);
  await app.capture('extra-pay-edit');
  await app.press(t('extraPay.void'));
  await app.answerConfirmation(true);
  await app.capture('extra-pay-void');
  await app.press(t('common.close'));
  await app.capture('extra-pay-list');
  await app.press(/120 kg/);
  await app.capture('extra-pay-finalised');
  await app.press(t('common.close'));
  await app.press(t('extraPay.add'));
  await app.fill(t('extraPay.quantity'), '120');
  await app.fill(t('extraPay.unitRate'), '5');
  await app.press(t('common.save'));
  await app.capture('extra-pay-errors');
});

test('attendance with long names and large amounts', async ({ app }) => {
  const { t } = app;
  await app.open('/labour', { sample: 'stress' });
  await selectZone(app, /North field/);
  await app.press(t('attendance.markAllPresent'));
  await app.capture('attendance-stress');
  await app.press(/^Ramesh Pawar[^:]*$/);
  await app.capture('worker-stress');
  await scrollAndCapture(app, t('workers.earnedInMonth', { month: '2026-04-01' }), 'worker-earnings-stress');
  await app.open('/extra-pay');
  await app.capture('extra-pay-stress');
});

test('attendance after a restart', async ({ app }) => {
  const { t } = app;
  await app.open('/labour', { sample: 'farm' });
  await app.press(t('attendance.markAllPresent'));
  await app.press(`Anita Gaikwad: ${t('attendance.statuses.half')}`, 'radio');
  await app.capture('attendance-before-restart');

  await app.open('/labour', { startTime: '2026-04-29T08:00' });
  await app.getText(t('attendance.recovered', { date: '2026-04-28' })).waitFor();
  await app.capture('attendance-recovered');
});
