import { listAuditEntries } from '@/core/common/audit';
import { createFailure, unwrapResult } from '@/core/common/result';
import { listMasters } from '@/core/masters/master-records';
import { requireOrganisation } from '@/core/settings/organisation';
import {
  createBackupText,
  createConfigurationText,
  createFullFarm,
  readDataTables,
} from '@test/support/backup-fixtures';
import { createReadableFile } from '@test/support/fake-files';
import { createEmptyContext, createTestContext } from '@test/support/test-context';

import { CONFIGURATION_TABLES } from './document/table-schemas';
import { inspectConfiguration } from './inspect-backup';
import { loadConfiguration } from './load-configuration';

let farm, configurationText;

beforeAll(async () => {
  farm = await createFullFarm();
  configurationText = await createConfigurationText(farm);
});

async function loadText(context, text) {
  const inspection = await inspectConfiguration(context, createReadableFile(text));
  return inspection.ok ? loadConfiguration(context, inspection.value) : inspection;
}

test('sets up a new phone with the masters and no entries', async () => {
  const context = await createEmptyContext();

  unwrapResult(await loadText(context, configurationText));

  const farmTables = await readDataTables(farm);
  const { organisation: _, auditEntries: __, ...tables } = await readDataTables(context);
  for (const [name, rows] of Object.entries(tables)) {
    expect(rows).toEqual(CONFIGURATION_TABLES.includes(name) ? farmTables[name] : []);
  }
});

test('creates a new organisation with the settings of the file', async () => {
  const context = await createEmptyContext();
  context.clock.setTime('2027-04-01T09:00');
  const { id, ...settings } = await requireOrganisation(farm);

  unwrapResult(await loadText(context, configurationText));

  const organisation = await requireOrganisation(context);
  expect(organisation).toMatchObject({ ...settings, createdAt: context.clock.now().toISOString() });
  expect(organisation.id).not.toBe(id);
});

test('audits each loaded master', async () => {
  const context = await createEmptyContext();

  unwrapResult(await loadText(context, configurationText));

  expect(await listAuditEntries(context, farm.cash.id)).toMatchObject([{ action: 'import' }]);
});

test('computes the key of a name that was edited in the file', async () => {
  const context = await createEmptyContext();

  unwrapResult(await loadText(context, configurationText.replace('"name":"Cash"', '"name":"Petty CASH"')));

  expect(await listMasters(context, 'accounts')).toContainEqual(
    expect.objectContaining({ nameKey: 'petty cash' }),
  );
});

test('refuses a phone that is already set up', async () => {
  expect(await loadText(await createTestContext(), configurationText)).toEqual(
    createFailure({ code: 'alreadySetUp' }),
  );
});

test('refuses a full backup', async () => {
  const result = await loadText(await createEmptyContext(), await createBackupText(farm));

  expect(result).toEqual(createFailure({ code: 'configurationIsBackup' }));
});
