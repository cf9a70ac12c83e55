import { type AppDriver, test } from '../support/app-fixture';

const TABLES = ['accounts', 'categories', 'people', 'zones', 'costCentres', 'assets'] as const;

async function captureTable(app: AppDriver, table: (typeof TABLES)[number], prefix: string) {
  const { t, page } = app;
  await app.press(t(`masters.tables.${table}.plural`), 'tab');
  await app.capture(`${prefix}-${table}-list`);

  await page.getByTestId('master-row').filter({ visible: true }).first().click();
  await app.capture(`${prefix}-${table}-detail`);

  await app.press(t('common.edit'));
  await app.capture(`${prefix}-${table}-editor`);

  await app.press(t('common.close'));
  await app.goBack();
}

test('masters', async ({ app }) => {
  const { t } = app;
  await app.open('/manage', { sample: 'farm' });
  await app.capture('manage');

  await app.press(t('masters.tables.accounts.plural'));
  for (const table of TABLES) await captureTable(app, table, 'masters');

  await app.search('Harvester');
  await app.capture('masters-no-match');

  await app.press(t('masters.tables.assets.add'));
  await app.press(t('common.save'));
  await app.capture('masters-field-errors');

  await app.press(new RegExp(`^${t('masters.tables.zones.singular')}:`));
  await app.capture('masters-picker');

  await app.press(t('masters.picker.addNew'));
  await app.capture('masters-picker-add');
});

test('masters with long names and large amounts', async ({ app }) => {
  await app.open('/masters', { sample: 'stress' });
  for (const table of ['accounts', 'people', 'assets'] as const)
    await captureTable(app, table, 'masters-stress');
});
