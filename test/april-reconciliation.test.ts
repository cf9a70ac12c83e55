import { finishReconciliation } from '@/core/reconciliation/finish-reconciliation';
import { createAprilFarmWithLabour } from '@test/support/april-labour';
import { getSummary, listDraftRows, startDraft } from '@test/support/reconciliation-factories';
import {
  importStatementText,
  readSampleStatement,
  requireReadyStatement,
  SAMPLE_STATEMENT_NAMES,
} from '@test/support/statement-factories';

async function createAprilBank() {
  const farm = await createAprilFarmWithLabour();
  return { ...farm, accountId: farm.getId('Bank') };
}

describe.each(SAMPLE_STATEMENT_NAMES)('%s', (fileName) => {
  const text = readSampleStatement(fileName);

  test('reads as the 8 movements of April', async () => {
    const { rows } = await requireReadyStatement(await createAprilBank(), text);

    expect(rows.map(({ date, narration, netAmount }) => [date, narration, netAmount])).toEqual([
      ['2026-04-04', 'ATM WDL 0412 BARAMATI', -20_000_00],
      ['2026-04-10', 'NEFT CR PUNE MARKET INV-7', 30_000_00],
      ['2026-04-15', 'LOAN DISB LN-22', 3_00_000_00],
      ['2026-04-15', 'IMPS CR OWN FUNDS', 1_00_000_00],
      ['2026-04-17', 'NEFT DR SAHYADRI AGRO SA-301', -45_000_00],
      ['2026-04-27', 'UPI/RAMESH PAWAR/WAGES', -2_200_00],
      ['2026-04-30', 'SMS CHARGES', -118_00],
      ['2026-04-30', 'INTEREST CREDIT', 640_00],
    ]);
  });

  test('matches all 8 and reconciles Bank to 5,63,322.00 with only the compost cheque left', async () => {
    const bank = await createAprilBank();

    expect(await importStatementText(bank, text)).toEqual({ matchedCount: 8, newCount: 0, hasDraft: true });
    await finishReconciliation(bank, { accountId: bank.accountId });

    expect((await getSummary(bank)).lastReconciliation).toMatchObject({
      date: '2026-04-30',
      balance: 5_63_322_00,
    });
    await startDraft(bank, 5_63_322_00);
    expect(await listDraftRows(bank)).toMatchObject([{ categoryName: 'Compost', netAmount: -15_000_00 }]);
  });
});

test('adds nothing when the same statement is imported in another layout', async () => {
  const bank = await createAprilBank();
  await importStatementText(bank, readSampleStatement('axis-layout.csv'));

  const outcome = await importStatementText(bank, readSampleStatement('sbi-layout.xls'));

  expect(outcome).toMatchObject({ matchedCount: 0, newCount: 0 });
});
