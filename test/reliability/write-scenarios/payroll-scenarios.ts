import { unwrapResult } from '@/core/common/result';
import { cancelAdvance } from '@/core/labour/advances/advance-lifecycle';
import { restoreLabourTransaction, voidLabourTransaction } from '@/core/labour/labour-transactions';
import { payLineAgain, payPayrollRun } from '@/core/labour/payroll/payments';
import {
  deletePayrollRun,
  finalisePayrollRun,
  reopenPayrollRun,
  savePayrollRun,
} from '@/core/labour/payroll/run-commands';
import { insertAttendance, insertWorker } from '@test/support/labour-factories';
import {
  insertAdvance,
  insertDraftRun,
  insertFinalisedRun,
  insertPaidRun,
} from '@test/support/payroll-factories';
import { FIRST_WEEK } from '@test/support/payroll-farm';

import type { WriteScenario } from './scenario';

/** Calls `insertRun` for a week in which a worker earns 400.00 and owes an advance of 100.00. */
async function insertWeek(context, insertRun) {
  const { id: personId } = await insertWorker(context);
  await insertAttendance(context, personId, FIRST_WEEK.start);
  const advance = await insertAdvance(context, { personId, date: FIRST_WEEK.start, amount: 100_00 });
  const { run, lines } = await insertRun(context, FIRST_WEEK);
  return { run, line: lines[0], advance };
}

async function insertLineWithVoidPayment(context) {
  const { line } = await insertWeek(context, insertPaidRun);
  unwrapResult(await voidLabourTransaction(context, line.transactionId));
  return line;
}

export const PAYROLL_SCENARIOS: WriteScenario[] = [
  {
    command: savePayrollRun,
    prepareInput: () => ({ periodStart: FIRST_WEEK.start, periodEnd: FIRST_WEEK.end }),
  },
  {
    command: deletePayrollRun,
    prepareInput: async (context) => (await insertDraftRun(context, FIRST_WEEK)).run.id,
  },
  {
    command: finalisePayrollRun,
    prepareInput: async (context) => (await insertWeek(context, insertDraftRun)).run.id,
  },
  {
    command: reopenPayrollRun,
    prepareInput: async (context) => (await insertWeek(context, insertFinalisedRun)).run.id,
  },
  {
    command: payPayrollRun,
    prepareInput: async (context) => ({
      payrollRunId: (await insertWeek(context, insertFinalisedRun)).run.id,
      date: FIRST_WEEK.end,
      accountId: context.cash.id,
    }),
  },
  {
    command: voidLabourTransaction,
    prepareInput: async (context) => (await insertWeek(context, insertPaidRun)).line.transactionId,
  },
  {
    command: restoreLabourTransaction,
    prepareInput: async (context) => (await insertLineWithVoidPayment(context)).transactionId,
  },
  {
    command: payLineAgain,
    prepareInput: async (context) => ({
      payrollLineId: (await insertLineWithVoidPayment(context)).id,
      date: FIRST_WEEK.end,
      accountId: context.cash.id,
    }),
  },
  {
    command: cancelAdvance,
    prepareInput: async (context) => ({
      id: (await insertWeek(context, insertPaidRun)).advance.id,
      reason: 'Refund',
    }),
  },
];
