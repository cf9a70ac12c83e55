import { type AppDriver, test } from '../support/app-fixture';

/** Matches the accessible name of a row that contains `text`. */
function matchText(text: string) {
  return new RegExp(text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
}

async function openRun(app: AppDriver, status: 'draft' | 'finalised' | 'paid') {
  const name = matchText(app.t(`payroll.statuses.${status}`));
  const runs = app.page.getByRole('button', { name: /–/ }).filter({ hasText: name, visible: true });
  await app.click(runs.nth(status === 'finalised' ? -1 : 0));
}

test('payroll runs', async ({ app }) => {
  const { t } = app;
  await app.open('/labour?segment=payroll', { sample: 'farm' });
  await app.capture('payroll-list');
  await app.press(t('payroll.newRun'));
  await app.press(matchText(t('payroll.period.end')));
  await app.pickDate('2026-05-01');
  await app.press(t('payroll.period.submit'));
  await app.capture('payroll-period-error');
  await app.press(t('common.close'));
  await app.answerConfirmation(true);

  await openRun(app, 'draft');
  await app.capture('payroll-draft');
  await app.press(t('payroll.unmarked.view'));
  await app.capture('payroll-unmarked-days');
  await app.press(t('common.close'));
  await app.press(/Ramesh Pawar/);
  await app.capture('payroll-line-draft');
  await app.goBack(2);

  await openRun(app, 'finalised');
  await app.capture('payroll-finalised');
  await app.press(/Cash/);
  await app.press(/Gopal Jadhav/);
  await app.press(/UPI wallet/, 'radio');
  await app.capture('payroll-payment');
  await app.press(/^(Pay ₹[\d,.]+|₹[\d,.]+ दें)$/);
  await app.getText(t('payroll.run.paidOn', { date: '2026-04-28' })).waitFor();
  await app.capture('payroll-paid');

  await app.press(/Anita Gaikwad/);
  await app.capture('payroll-line-paid');
  await app.press(matchText(t('payroll.line.viewPayment')));
  await app.capture('payroll-transaction');
  await app.press(t('common.edit'));
  await app.getControl(/River field/).waitFor();
  await app.capture('payroll-transaction-editor');
  await app.press(t('common.close'));
  await app.press(t('transactions.void.action'));
  await app.answerConfirmation(true);
  await app.goBack(2);
  await app.capture('payroll-unpaid');
  await app.press(t('payroll.line.payAgain'));
  await app.getText(t('payroll.line.voidedNotice')).waitFor();
  await app.press(t('payroll.line.payAgain'));
  await app.capture('payroll-pay-again');
});

test('advances', async ({ app }) => {
  const { t } = app;
  await app.open('/labour?segment=advances', { sample: 'farm' });
  await app.capture('advances-list');
  await app.press(t('advances.give'));
  await app.press(t('common.save'));
  await app.capture('advances-editor-errors');
  await app.press(t('common.close'));

  await app.press(/Vitthal Shinde/);
  await app.press(t('advances.give'));
  await app.fill(t('advances.fields.amount'), '3000');
  await app.press(t('common.save'));
  await app.capture('advances-editor-duplicate');
  await app.press(t('transactions.editor.saveAnyway'));
  await app.press(matchText(t('advances.kinds.cash')));
  await app.press(t('transactions.void.action'));
  await app.answerConfirmation(true);
  await app.capture('advances-void');
  await app.goBack(2);

  await app.press(/Gopal Jadhav/);
  await app.capture('advances-worker');
  await app.press(t('advances.writeOff'));
  await app.fill(t('advances.fields.amount'), '9000');
  await app.press(t('common.save'));
  await app.capture('advances-write-off-error');
  await app.press(t('common.close'));
  await app.answerConfirmation(true);
  await app.press(new RegExp(`^${t('advances.recoveryKinds.repayment')}.+`));
  await app.capture('advances-repayment');
  await app.press(t('common.edit'));
  await app.capture('advances-repayment-editor');
  await app.press(t('common.close'));
  await app.goBack(2);

  await app.press(/Ramesh Pawar/);
  await app.press(matchText(t('advances.kinds.cash')));
  await app.capture('advances-detail');
  await app.press(t('common.edit'));
  await app.capture('advances-editor-recovered');
  await app.press(t('common.close'));
  await app.press(t('advances.detail.cancel'));
  await app.answerConfirmation(true);
  await app.getText(t('advances.detail.cancelled')).waitFor();
  await app.capture('advances-cancelled');
});

test('payroll with a missing wage and an uncovered period', async ({ app }) => {
  const { t } = app;
  await app.open('/labour', { sample: 'farm' });
  await app.press(t('attendance.markAllPresent'));
  await app.press(t('attendance.save'));
  await app.press(t('labour.segments.payroll'), 'tab');
  await openRun(app, 'draft');
  await app.capture('payroll-missing-wage');
  await app.press(t('payroll.run.delete'));
  await app.answerConfirmation(true);
  await app.press(t('payroll.newRun'));
  await app.press(matchText(t('payroll.period.start')));
  await app.pickDate('2026-04-29');
  await app.capture('payroll-period');
  await app.press(t('payroll.period.submit'));
  await app.getText(t('payroll.run.emptyTitle')).waitFor();
  await app.capture('payroll-draft-empty');
  await app.goBack();
  await app.capture('payroll-uncovered');
});

test('payroll with long names and large amounts', async ({ app }) => {
  await app.open('/labour?segment=advances', { sample: 'stress' });
  await app.capture('advances-list-stress');
  await app.press(/Meena Bhosale/);
  await app.capture('advances-worker-stress');
  await app.goBack();
  await app.press(app.t('labour.segments.payroll'), 'tab');
  await openRun(app, 'draft');
  await app.capture('payroll-draft-stress');
  await app.goBack();
  await openRun(app, 'finalised');
  await app.press(/Cash/);
  await app.capture('payroll-payment-stress');
});

test('payroll and advances with no records', async ({ app }) => {
  const { t } = app;
  await app.open();
  await app.press(t('firstRun.welcome.start'));
  await app.fill(t('firstRun.farm.name'), 'Green Valley Farm');
  await app.press(t('common.continue'));
  await app.press(t('common.continue'));
  await app.press(t('firstRun.accounts.add', { name: t('firstRun.accounts.suggestions.cash.name') }));
  await app.press(t('firstRun.finish'));
  await app.press(t('common.notNow'));
  await app.press(t('labour.title'), 'tab');
  await app.press(t('labour.segments.advances'), 'tab');
  await app.capture('advances-empty');
  await app.press(t('labour.segments.payroll'), 'tab');
  await app.capture('payroll-empty');
});
