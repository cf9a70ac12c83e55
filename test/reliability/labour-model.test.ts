import * as fc from 'fast-check';

import { addDays } from '@/core/common/calendar-date';
import { getOutstandingAmount } from '@/core/labour/advances/outstanding-advances';
import { calculateDraftLines } from '@/core/labour/payroll/draft-lines';
import { getRunPeriod } from '@/core/labour/payroll/run-commands';
import { insertAttendance, insertWorker } from '@test/support/labour-factories';
import { insertAdvance, insertDraftRun, insertPaidRun } from '@test/support/payroll-factories';
import { createPayrollFarm, FIRST_WEEK, SECOND_WEEK, THIRD_WEEK } from '@test/support/payroll-farm';

import { LABOUR_OPERATIONS } from './labour-operations';

const OPERATION_NAMES = Object.keys(LABOUR_OPERATIONS);
const TABLES = [
  'wageRates',
  'extraPay',
  'advances',
  'advanceRecoveries',
  'payrollRuns',
  'payrollLines',
  'transactions',
];

const stepArbitrary = fc.noBias(
  fc.record({
    name: fc.constantFrom(...OPERATION_NAMES),
    targetIndex: fc.nat(1000),
    workerIndex: fc.nat(1),
    variant: fc.nat(2),
    date: fc.nat(29).map((dayCount) => addDays('2026-04-01', dayCount)),
    amount: fc.integer({ min: 1, max: 1_000_00 }),
    instalment: fc.constantFrom(null, null, 333_33),
    status: fc.constantFrom('present', 'half', 'absent', null),
    overtimeMinutes: fc.constantFrom(0, 0, 50),
  }),
);

/** Starts with a paid run and two drafts, so that short sequences reach every status. */
async function createFarm() {
  const farm = await createPayrollFarm(FIRST_WEEK, SECOND_WEEK, THIRD_WEEK);
  const sita = await insertWorker(farm, { dailyWage: 333_33 });
  await insertAttendance(farm, sita.id, { start: '2026-04-11', end: '2026-04-14' }, { status: 'half' });
  await insertAdvance(farm, { personId: farm.personId, date: '2026-04-01', amount: 3_000_00 });
  await insertPaidRun(farm, FIRST_WEEK);
  await insertDraftRun(farm, SECOND_WEEK);
  await insertDraftRun(farm, THIRD_WEEK);
  return { ...farm, personIds: [farm.personId, sita.id] };
}

const filterStatus = (records, status) => records.filter((record) => record.status === status);
const sumColumn = (records, column) => records.reduce((total, record) => total + record[column], 0);

async function readState({ database }) {
  const state = {};
  for (const table of TABLES) state[table] = await database.selectFrom(table).selectAll().execute();
  const settlements = state.advanceRecoveries.flatMap(({ settlementId: id, status }) =>
    id ? { id, status } : [],
  );
  return {
    ...state,
    settlements,
    voidSettlements: filterStatus(settlements, 'void'),
    voidAdvances: filterStatus(state.advances, 'void'),
    voidTransactions: filterStatus(state.transactions, 'void'),
  };
}

/** Returns true if the command accepted the step. */
async function applyStep(farm, state, { name, targetIndex, workerIndex, ...step }) {
  const { target, run } = LABOUR_OPERATIONS[name];
  const id = target && state[target][targetIndex % state[target].length]?.id;
  if (target && !id) return false;
  const input = {
    ...step,
    id,
    personId: farm.personIds[workerIndex],
    accountId: farm.cash.id,
    allowsDuplicate: true,
  };
  const result = await run(farm, input);
  // This code would mean that a constraint of the schema caught what the rules should have.
  expect(result.errors ?? []).not.toContainEqual({ code: 'saveFailed' });
  return result.ok;
}

/** The left side reads money from the ledger, and the right side from the labour records. */
async function expectInvariant(farm, state, personId) {
  const selectActive = (table) =>
    filterStatus(state[table], 'active').filter((row) => row.personId === personId);
  const sumActive = (table, isIncluded) => sumColumn(selectActive(table).filter(isIncluded), 'amount');
  const sumTransactions = (source) => sumActive('transactions', (row) => row.source === source);
  const lines = state.payrollLines.filter((line) => line.personId === personId);
  const advances = sumTransactions('advance') + sumActive('advances', ({ kind }) => kind !== 'cash');
  const writeOffs = sumActive('advanceRecoveries', ({ kind }) => kind === 'writeOff');
  const unpaidNet = sumColumn(
    lines.filter(({ transactionId }) => transactionId === null),
    'net',
  );

  expect(
    advances +
      sumTransactions('payroll') -
      sumTransactions('repayment') -
      writeOffs -
      sumColumn(lines, 'gross'),
  ).toBe((await getOutstandingAmount(farm, { personId })) - unpaidNet);
}

async function expectFinalisedGrossUnchanged(farm, state) {
  const listGross = (lines) => Object.fromEntries(lines.map(({ personId, gross }) => [personId, gross]));
  for (const run of state.payrollRuns.filter(({ status }) => status !== 'draft')) {
    const recalculatedLines = await calculateDraftLines(farm, getRunPeriod(run));
    expect(listGross(recalculatedLines.map(({ personId, figures }) => ({ personId, ...figures })))).toEqual(
      listGross(state.payrollLines.filter(({ payrollRunId }) => payrollRunId === run.id)),
    );
  }
}

test("keeps every worker's account balanced after each step of a random sequence", async () => {
  const acceptedNames = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 60, maxLength: 80 }), async (steps) => {
      const farm = await createFarm();
      let state = await readState(farm);
      for (const step of steps) {
        if (await applyStep(farm, state, step)) acceptedNames.add(step.name);
        state = await readState(farm);
        for (const personId of farm.personIds) await expectInvariant(farm, state, personId);
      }
      await expectFinalisedGrossUnchanged(farm, state);
    }),
    { seed: 20260412, numRuns: 25 },
  );

  expect(acceptedNames).toEqual(new Set(OPERATION_NAMES));
}, 120_000);
