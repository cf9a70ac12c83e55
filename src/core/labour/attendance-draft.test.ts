import { unwrapResult } from '@/core/common/result';
import { deleteMaster } from '@/core/masters/master-lifecycle';
import { createBackupText, restoreContent, undoRestore } from '@test/support/backup-fixtures';
import { insertZone } from '@test/support/factories';
import { insertAttendance, insertWorker } from '@test/support/labour-factories';
import { createTestContext } from '@test/support/test-context';

import { loadAttendanceDraft, storeAttendanceDraft } from './attendance-draft';

const DATE = '2026-04-30';
const EMPTY_DRAFT = { date: null, marks: new Map() };

async function createFarmWithDraft() {
  const context = await createTestContext();
  const { id: personId } = await insertWorker(context);
  const { id: zoneId } = await insertZone(context);
  const draft = { date: DATE, marks: new Map([[personId, { status: 'half', overtimeMinutes: 90, zoneId }]]) };
  unwrapResult(await storeAttendanceDraft(context, draft));
  return { context, personId, zoneId, draft };
}

test('loads the stored draft', async () => {
  const { context, draft } = await createFarmWithDraft();

  expect(await loadAttendanceDraft(context)).toEqual(draft);
});

test('replaces the stored draft with an empty one', async () => {
  const { context } = await createFarmWithDraft();

  await storeAttendanceDraft(context, EMPTY_DRAFT);

  expect(await loadAttendanceDraft(context)).toEqual(EMPTY_DRAFT);
});

test('drops a draft mark when a mark of that worker and date is saved', async () => {
  const { context, personId } = await createFarmWithDraft();

  await insertAttendance(context, personId, DATE);

  expect(await loadAttendanceDraft(context)).toEqual(EMPTY_DRAFT);
});

test('keeps a draft mark when another date is saved', async () => {
  const { context, personId, draft } = await createFarmWithDraft();

  await insertAttendance(context, personId, '2026-04-29');

  expect(await loadAttendanceDraft(context)).toEqual(draft);
});

test('omits the mark of a deleted worker', async () => {
  const { context, personId } = await createFarmWithDraft();

  unwrapResult(await deleteMaster(context, { table: 'people', id: personId }));

  expect(await loadAttendanceDraft(context)).toEqual(EMPTY_DRAFT);
});

test('gives no zone to a mark in a deleted zone', async () => {
  const { context, personId, zoneId } = await createFarmWithDraft();

  unwrapResult(await deleteMaster(context, { table: 'zones', id: zoneId }));

  expect((await loadAttendanceDraft(context)).marks.get(personId)).toMatchObject({
    status: 'half',
    zoneId: null,
  });
});

test('drops the draft on a restore of a backup that has none', async () => {
  const { context } = await createFarmWithDraft();

  unwrapResult(await restoreContent(context, await createBackupText(await createTestContext())));

  expect(await loadAttendanceDraft(context)).toEqual(EMPTY_DRAFT);
});

test('brings the draft back when the restore is undone', async () => {
  const { context, draft } = await createFarmWithDraft();
  unwrapResult(await restoreContent(context, await createBackupText(await createTestContext())));

  unwrapResult(await undoRestore(context));

  expect(await loadAttendanceDraft(context)).toEqual(draft);
});
