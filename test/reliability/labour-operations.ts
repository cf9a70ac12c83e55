import { addDays } from '@/core/common/calendar-date';
import { cancelAdvance, restoreAdvance, voidAdvance } from '@/core/labour/advances/advance-lifecycle';
import { saveAdvance } from '@/core/labour/advances/save-advance';
import {
  restoreSettlement,
  saveSettlement,
  voidSettlement,
} from '@/core/labour/advances/settlement-commands';
import { restoreExtraPay, saveExtraPay, voidExtraPay } from '@/core/labour/extra-pay';
import {
  restoreLabourTransaction,
  updateLabourTransaction,
  voidLabourTransaction,
} from '@/core/labour/labour-transactions';
import { payLineAgain, payPayrollRun } from '@/core/labour/payroll/payments';
import {
  deletePayrollRun,
  finalisePayrollRun,
  reopenPayrollRun,
  savePayrollRun,
} from '@/core/labour/payroll/run-commands';
import { saveAttendance } from '@/core/labour/save-attendance';
import { deleteWageRate, saveWageRate } from '@/core/labour/wage-rates';

const reason = 'Test';

function getEntryEdit({ id, amount, date, personId, variant }) {
  const changes = [{ amount }, { date }, { personId }][variant];
  return { id, ...changes, allowsDuplicate: true };
}

/**
 * Every labour command. `target` names the records from which a step's `id` is chosen, as a key of the state in
 * labour-model.test.ts. A command may refuse its step.
 */
export const LABOUR_OPERATIONS = {
  markAttendance: {
    run: (context, { date, personId, status, overtimeMinutes }) =>
      saveAttendance(context, { date, entries: [{ personId, status, overtimeMinutes }] }),
  },
  addWageRate: {
    run: (context, { personId, date, amount }) =>
      saveWageRate(context, { personId, effectiveFrom: date, dailyWage: amount }),
  },
  deleteWageRate: { target: 'wageRates', run: (context, { id }) => deleteWageRate(context, id) },
  addExtraPay: { run: (context, step) => saveExtraPay(context, { ...step, kind: 'bonus', reason }) },
  editExtraPay: {
    target: 'extraPay',
    run: (context, step) => saveExtraPay(context, { ...step, kind: 'bonus', reason }),
  },
  voidExtraPay: { target: 'extraPay', run: (context, { id }) => voidExtraPay(context, id) },
  restoreExtraPay: { target: 'extraPay', run: (context, { id }) => restoreExtraPay(context, id) },
  addAdvance: {
    run: (context, step) =>
      saveAdvance(context, {
        ...step,
        kind: ['cash', 'opening', 'overpayment'][step.variant],
        amount: 4 * step.amount,
      }),
  },
  editAdvance: { target: 'advances', run: (context, step) => saveAdvance(context, getEntryEdit(step)) },
  voidAdvance: { target: 'advances', run: (context, { id }) => voidAdvance(context, id) },
  restoreAdvance: { target: 'voidAdvances', run: (context, { id }) => restoreAdvance(context, id) },
  cancelAdvance: { target: 'advances', run: (context, { id }) => cancelAdvance(context, { id, reason }) },
  addRepayment: { run: (context, step) => saveSettlement(context, { ...step, kind: 'repayment' }) },
  addWriteOff: { run: (context, step) => saveSettlement(context, { ...step, kind: 'writeOff' }) },
  editSettlement: {
    target: 'settlements',
    run: (context, step) => saveSettlement(context, getEntryEdit(step)),
  },
  voidSettlement: { target: 'settlements', run: (context, { id }) => voidSettlement(context, id) },
  restoreSettlement: { target: 'voidSettlements', run: (context, { id }) => restoreSettlement(context, id) },
  addRun: {
    run: (context, { date }) => savePayrollRun(context, { periodStart: date, periodEnd: addDays(date, 2) }),
  },
  editRun: {
    target: 'payrollRuns',
    run: (context, { id, date }) => savePayrollRun(context, { id, periodStart: date, periodEnd: date }),
  },
  deleteRun: { target: 'payrollRuns', run: (context, { id }) => deletePayrollRun(context, id) },
  finaliseRun: { target: 'payrollRuns', run: (context, { id }) => finalisePayrollRun(context, id) },
  reopenRun: { target: 'payrollRuns', run: (context, { id }) => reopenPayrollRun(context, id) },
  payRun: {
    target: 'payrollRuns',
    run: (context, { id, accountId }) =>
      payPayrollRun(context, { payrollRunId: id, date: '2026-04-30', accountId }),
  },
  payLineAgain: {
    target: 'payrollLines',
    run: (context, { id, accountId }) =>
      payLineAgain(context, { payrollLineId: id, date: '2026-04-30', accountId }),
  },
  editTransaction: {
    target: 'transactions',
    run: (context, step) => updateLabourTransaction(context, getEntryEdit(step)),
  },
  voidTransaction: { target: 'transactions', run: (context, { id }) => voidLabourTransaction(context, id) },
  restoreTransaction: {
    target: 'voidTransactions',
    run: (context, { id }) => restoreLabourTransaction(context, id),
  },
};
