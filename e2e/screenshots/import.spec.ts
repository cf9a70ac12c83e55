import { type AppDriver, test } from '../support/app-fixture';
import { pickFile } from '../support/pick-file';

const HEADER = 'date,type,amount,account,to_account,category,party,reference,note';
const MILK_ROWS = [26, 27, 28].map(
  (day) => `${day}/04/2026,income,"1,850",Cash,,Milk sales,Shivneri Dairy,,`,
);
const CASH_BOOK = [
  HEADER,
  '10/04/2026,income,"30,500",SBI current,,Crop sales,Pune Market,INV-77,"Okra, 600 kg"',
  '11/04/2026,transfer,20100,SBI current,Cash,,,ATM 0412,Cash for wages',
  '12/04/2026,expense,"15,000",HDFC,,Compost,,,',
  '14/04/2026,expense,640,Cash,,Repairs,Gopal Welding,,Gate hinge',
  ...MILK_ROWS,
  '21/04/2026,expense,900,HDFC,,Fuel,,,',
  '31/02/2026,expense,-50,Cash,,Refreshments,,,Tea',
];

async function openTarget(app: AppDriver, target: 'transactions' | 'people', name: string, lines: string[]) {
  await app.press(app.t(`import.targets.${target}.title`));
  await pickFile(app, app.t('import.guide.chooseFile'), name, lines);
}

function selectStatus(app: AppDriver, status: 'valid' | 'invalid' | 'duplicate') {
  return app.press(new RegExp(`\\d ${app.t(`import.preview.statuses.${status}`)}$`), 'tab');
}

test('import', async ({ app }) => {
  await app.open('/import', { sample: 'farm' });
  await app.capture('import-targets');
  await app.press(app.t('import.targets.transactions.title'));
  await app.capture('import-columns');
  await pickFile(app, app.t('import.guide.chooseFile'), 'cash-book.xlsx', ['PK\x03\x04']);
  await app.capture('import-refused');
  await pickFile(app, app.t('import.refused.action'), 'march.csv', [HEADER, '02/03/2026,expense,75,Cash']);
  await app.capture('import-question');
  await app.press(new RegExp(app.t('import.question.answers.dayFirst')));
  await app.capture('import-answered');

  await pickFile(app, /march\.csv/, 'fuel.csv', [HEADER, '2026-04-20,expense,1.250,Cash']);
  await app.getText(app.t('import.question.decimalMark.title')).waitFor();
  await app.capture('import-decimal-mark-question');
  await app.press(new RegExp(app.t('import.question.answers.comma')));

  await pickFile(app, /fuel\.csv/, 'april-cash-book.csv', CASH_BOOK);
  await app.capture('import-preview-invalid');
  await app.press(app.t('import.preview.createParties'), 'switch');
  await app.getText(app.t('import.preview.row', { rowNumber: 10 })).scrollIntoViewIfNeeded();
  await app.capture('import-preview-reasons');
  await selectStatus(app, 'valid');
  await app.capture('import-preview-valid');
  await app.press(app.t('import.commit.transactions', { count: 6 }));
  await app.getControl(app.t('common.done')).waitFor();
  await app.capture('import-done');
  await app.press(app.t('common.done'));

  await openTarget(app, 'transactions', 'milk.csv', [HEADER, ...MILK_ROWS]);
  await app.press(app.t('import.preview.importAnyway'), 'switch');
  await app.capture('import-preview-duplicate');
  await app.goBack();

  await openTarget(app, 'people', 'workers.csv', [
    'Name,Village,Wage,Zone,Aadhaar',
    'Kavita Jadhav,Wadi,450,North field,1',
    'Mohan Kale,,400,,2',
    'Patil Fuels,,,,',
  ]);
  await selectStatus(app, 'valid');
  await app.capture('import-preview-people');
  await app.press(app.t('import.commit.people', { count: 2 }));
  await app.press(app.t('common.done'));
  await app.getControl(app.t('import.batches.undo')).scrollIntoViewIfNeeded();
  await app.capture('import-past');

  await app.open('/duplicates');
  await app.capture('import-clear-flags');
  await app.open('/import');
  await app.press(app.t('import.batches.undo'));
  await app.answerConfirmation(true);
  await app.getText(app.t('import.batches.voided', { count: 6 })).waitFor();
  await app.capture('import-undone');
});

test('import of a file at the limits', async ({ app }) => {
  const longName = 'Shri Mahalakshmi Krishi Utpadak Sangh Wa';
  const rows = Array.from({ length: 4999 }, (_, index) => `2026-04-20,expense,${index + 1},Cash,,Fuel,,,`);
  await app.open('/import', { sample: 'farm' });
  await openTarget(app, 'transactions', `${longName} 2025-26.csv`, [
    HEADER,
    `2026-04-20,expense,10000000000,${longName},,Fuel,${longName},,`,
    ...rows,
  ]);
  await app.getText(app.t('import.preview.checking')).waitFor();
  await app.capture('import-checking');
  await app.getText(app.t('import.preview.unknownNames')).waitFor();
  await app.capture('import-preview-large');
  await app.getText(app.t('import.preview.row', { rowNumber: 2 })).scrollIntoViewIfNeeded();
  await app.capture('import-preview-long-row');
  await app.press(app.t('import.commit.transactions', { count: 4999 }));
  await app.capture('import-committing');
});
