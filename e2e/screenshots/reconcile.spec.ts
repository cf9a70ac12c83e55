import { type AppDriver, test } from '../support/app-fixture';
import { createEmptyFarm } from '../support/first-run-steps';
import { pickFile } from '../support/pick-file';

const HEADER = 'Txn Date,Description,Debit,Credit,Balance';
const STATEMENT = [
  HEADER,
  '21/04/2026,UPI/611712340987/GOPAL WELDING WORKS,"2,650.00",,"5,00,000.00"',
  '22/04/2026,UPI/611712341122/GOPAL WELDING WORKS,400.00,,"4,99,600.00"',
  '25/04/2026,LOAN EMI LN-22,"25,000.00",,"4,74,600.00"',
  '26/04/2026,ATM WDL 0412 BARAMATI,"25,000.00",,"4,49,600.00"',
  '28/04/2026,NEFT CR PUNE MARKET INV-200,,"24,000.00","4,73,600.00"',
];

function pressLabel(app: AppDriver, label: string) {
  return app.press(new RegExp(label));
}

function selectGroup(app: AppDriver, group: 'new' | 'matched' | 'skipped') {
  return app.press(new RegExp(`\\d ${app.t(`statement.preview.groups.${group}`)}$`), 'tab');
}

function pickStatement(app: AppDriver, control: string | RegExp, lines: string[]) {
  return pickFile(app, control, 'sbi-april.csv', lines);
}

async function startReconciling(app: AppDriver, method: 'passbook' | 'cash', balance: string) {
  await app.fill(app.t(`reconciliation.start.balance.${method}`), balance);
  await app.press(app.t(`reconciliation.start.submit.${method}`));
  await app.getControl(app.t('reconciliation.finish.withAdjustment')).waitFor();
}

test('reconcile by hand', async ({ app, page }) => {
  await app.open('/reconcile', { sample: 'farm' });
  await app.capture('reconcile-accounts');
  const [balance] = /[\d,]+\.\d\d/.exec(await app.getControl(/^SBI/).innerText())!;
  await app.press(/^SBI/);
  await app.capture('reconcile-start');
  await app.press(app.t('reconciliation.start.submit.passbook'));
  await app.capture('reconcile-start-error');
  await startReconciling(app, 'passbook', balance);
  await page.getByRole('checkbox').first().click();
  await app.capture('reconcile-ticking');
  await pressLabel(app, app.t('common.change'));
  await app.capture('reconcile-change-balance');
  await app.press(app.t('common.close'));
  await app.press(app.t('reconciliation.draft.tickAll'));
  await app.capture('reconcile-balanced');
  await page.mouse.wheel(0, 5000);
  await app.capture('reconcile-list-end');
  await app.press(app.t('reconciliation.finish.action'));
  await app.capture('reconcile-finished');
  await app.press(app.t('common.done'));

  await app.press(/^Cash/);
  await app.capture('reconcile-cash-start');
  await startReconciling(app, 'cash', '52000');
  await app.capture('reconcile-cash-difference');
  await app.press(app.t('reconciliation.finish.withAdjustment'));
  await app.capture('reconcile-adjustment-question');
  await app.answerConfirmation(false);

  await app.open('/history');
  await app.press(/Vegetable sales.*Pune Market/);
  await app.getText(app.t('reconciliation.status.reconciled')).scrollIntoViewIfNeeded();
  await app.capture('reconcile-transaction-status');
  await app.press(app.t('common.edit'));
  await app.capture('reconcile-edit-question');
  await app.answerConfirmation(false);
  await app.press(app.t('transactions.void.action'));
  await app.capture('reconcile-void-question');
  await app.answerConfirmation(true);
  await app.getControl(app.t('transactions.restore.action')).waitFor();
  await app.open('/reconcile');
  await app.capture('reconcile-accounts-in-progress');
  await app.press(/^SBI/);
  await app.capture('reconcile-changed-since');
  await startReconciling(app, 'passbook', balance);
  await app.capture('reconcile-nothing-to-tick');
  await app.press(app.t('reconciliation.last.undo'));
  await app.capture('reconcile-undo-question');
  await app.answerConfirmation(true);
  await app.capture('reconcile-reopened');
});

test('reconcile from a statement', async ({ app }) => {
  const chooseFile = app.t('import.guide.chooseFile');
  const chooseAnother = app.t('import.refused.action');
  await app.open('/reconcile/statement', { sample: 'farm' });
  await app.press(chooseFile);
  await app.capture('statement-choose');
  await app.press(/SBI/, 'radio');
  await pickStatement(app, chooseFile, ['%PDF-1.7']);
  await app.capture('statement-refused');
  await pickStatement(
    app,
    chooseAnother,
    STATEMENT.filter((line) => !line.includes('LOAN')),
  );
  await app.capture('statement-balance-mismatch');
  await pickStatement(app, chooseAnother, [HEADER, '02/04/2026,SMS CHARGES,118,,']);
  await app.capture('statement-question');
  await pickStatement(app, /sbi-april/, ['Din,Tapshil,Nave,Jama,Shillak', ...STATEMENT.slice(1)]);
  await app.capture('statement-columns-missing');
  await app.press(app.t('statement.columns.choose'));
  await app.press(app.t('common.apply'));
  await app.capture('statement-columns');
  await pressLabel(app, `^${app.t('statement.columns.fields.date')}`);
  await app.capture('statement-column-options');
  await app.press(/Din/, 'radio');
  await app.press(app.t('common.close'));

  await pickStatement(app, /sbi-april/, STATEMENT);
  await app.capture('statement-new');
  await app.page
    .getByRole('button', { name: /Uncategorised/ })
    .first()
    .click();
  await app.capture('statement-classify');
  await app.press(app.t('transactions.types.transfer'), 'tab');
  await app.press(app.t('common.apply'));
  await app.capture('statement-classify-transfer');
  await app.press(app.t('common.close'));
  await selectGroup(app, 'matched');
  await app.capture('statement-matched');
  await app.press(app.t('statement.preview.commit.both', { matchedCount: 3, newCount: 2 }));
  await app.getText(app.t('statement.done.title')).waitFor();
  await app.capture('statement-imported');
  await pressLabel(app, 'SBI');
  await app.capture('statement-reconciling');

  await app.open('/reconcile/statement');
  await app.press(/SBI/, 'radio');
  await pickStatement(app, chooseFile, STATEMENT);
  await app.capture('statement-skipped');
});

test('reconcile with long names and large amounts', async ({ app }) => {
  await app.open('/masters?table=accounts', { sample: 'stress' });
  await app.press(/^UPI/);
  await app.capture('reconcile-account-detail-stress');
  await app.open('/reconcile');
  await app.capture('reconcile-accounts-stress');
  await app.press(/^SBI/);
  await startReconciling(app, 'passbook', '-10000000000');
  await app.capture('reconcile-ticking-stress');

  await app.open('/reconcile/statement');
  await app.press(/SBI/, 'radio');
  const row = '28/04/2026,NEFT CR SHRI MAHALAKSHMI KRISHI UTPADAK SANGH WADGAON,,10000000000,10000000000';
  await pickStatement(app, app.t('import.guide.chooseFile'), [HEADER, row]);
  await app.capture('statement-matched-stress');
  await app.press(app.t('statement.preview.undoMatch'));
  await selectGroup(app, 'new');
  await app.getControl(app.t('statement.preview.redoMatch')).scrollIntoViewIfNeeded();
  await app.capture('statement-match-undone-stress');
});

test('a statement without a bank account', async ({ app }) => {
  await app.open();
  await createEmptyFarm(app);
  await app.open('/reconcile/statement');
  await app.capture('statement-no-account');
});
