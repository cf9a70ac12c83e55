import { test } from '../support/app-fixture';
import { typeAmount } from '../support/editor';
import { dragRowLeft } from '../support/history-steps';

test('dashboard', async ({ app }) => {
  await app.open('/', { sample: 'farm' });
  await app.getText(app.t('dashboard.accounts')).waitFor();
  await app.capture('dashboard');
  await app.scrollDown(2000);
  await app.capture('dashboard-chart');
  await app.press(/^SBI current/);
  await app.getText(app.t('history.openingBalance')).waitFor();
  await app.capture('history-balance');
  await app.goBack();

  await app.press(new RegExp(`${app.t('dashboard.review')}$`));
  await app.getText(app.t('duplicates.recordedFirst')).waitFor();
  await app.capture('duplicates');
  await app.press(app.t('duplicates.notDuplicate'));
  await app.getText(app.t('duplicates.position', { position: 1, total: 1 })).waitFor();
  await app.press(app.t('duplicates.notDuplicate'));
  await app.getText(app.t('duplicates.empty.title')).waitFor();
  await app.capture('duplicates-empty');
});

test('history during a swipe', async ({ app }) => {
  await app.open('/history', { sample: 'farm' });
  await dragRowLeft(app, /^Milk sales/);
  await app.capture('history-swipe');
});

test('history and detail', async ({ app, page }) => {
  await app.open('/history', { sample: 'farm' });
  await page.getByTestId('history-total').waitFor();
  await app.capture('history');
  await app.press(app.t('history.filters'));
  await app.press(app.t('transactions.types.expense'), 'checkbox');
  await app.capture('history-filters');
  await app.press(app.t('history.showResults'));
  await app.search('gearbox');
  await app.getText(app.t('common.noMatch.title')).waitFor();
  await app.capture('history-no-match');
  await app.search('Patil');
  await page.getByRole('button', { name: /^Fuel/ }).filter({ visible: true }).first().click();
  await app.getText(app.t('transactions.detail.auditTitle')).waitFor();
  await app.capture('transaction-detail');

  await app.press(app.t('common.edit'));
  await app.press(app.t('common.deleteDigit'));
  await app.capture('editor-edit');
  await app.press(app.t('transactions.editor.save.expense'));
  await app.getText(app.t('transactions.detail.auditActions.update')).waitFor();
  await app.press(app.t('transactions.void.action'));
  await app.capture('transaction-void-confirmation');
  await app.answerConfirmation(true);
  await app.getText(app.t('transactions.detail.voidNotice')).waitFor();
  await app.capture('transaction-void');
  await app.scrollDown(2000);
  await app.capture('transaction-audit-trail');
});

test('editor', async ({ app }) => {
  await app.open('/transactions/edit', { sample: 'farm' });
  await app.getText(app.t('transactions.editor.allCategories')).waitFor();
  await app.capture('editor-empty');
  await app.press(app.t('transactions.editor.save.expense'));
  await app.capture('editor-errors');

  for (const isRepeat of [false, true]) {
    await typeAmount(app, '1450');
    await app.press(/^Fuel/, 'radio');
    await app.press(new RegExp(`^${app.t('transactions.fields.personId')}:`));
    await app.press(/^Patil Fuels/, 'radio');
    if (!isRepeat) await app.capture('editor');
    await app.press(app.t('transactions.editor.saveAndAddAnother'));
    await app
      .getText(app.t(isRepeat ? 'transactions.editor.duplicate.title' : 'transactions.editor.saved'))
      .waitFor();
    await app.capture(isRepeat ? 'editor-duplicate' : 'editor-saved');
  }
  await app.press(app.t('common.cancel'));
  await app.press(new RegExp(`^${app.t('transactions.editor.moreDetails')}:`));
  await app.capture('editor-more-details');
  await app.press(app.t('common.done'));
  await app.press(app.t('transactions.types.transfer'), 'tab');
  await app.press(new RegExp(`^${app.t('transactions.editor.to')}:`));
  await app.press(/^SBI current/, 'radio');
  await app.capture('editor-transfer');
});

test('long names and maximal amounts', async ({ app, page }) => {
  await app.open('/', { sample: 'stress' });
  await app.getText(app.t('dashboard.accounts')).waitFor();
  await app.capture('dashboard-stress');
  await app.press(app.t('shell.tabs.history'), 'tab');
  await page.getByTestId('history-total').waitFor();
  await app.capture('history-stress');
  await app.press(app.t('shell.tabs.add'));
  await typeAmount(app, '10000000000.00');
  await app.capture('editor-stress');
});
