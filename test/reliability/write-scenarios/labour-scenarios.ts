import { unwrapResult } from '@/core/common/result';
import { restoreAdvance, voidAdvance } from '@/core/labour/advances/advance-lifecycle';
import { saveAdvance } from '@/core/labour/advances/save-advance';
import {
  restoreSettlement,
  saveSettlement,
  voidSettlement,
} from '@/core/labour/advances/settlement-commands';
import { storeAttendanceDraft } from '@/core/labour/attendance-draft';
import { restoreExtraPay, saveExtraPay, voidExtraPay } from '@/core/labour/extra-pay';
import { updateLabourTransaction } from '@/core/labour/labour-transactions';
import { saveAttendance, saveAttendanceDraft } from '@/core/labour/save-attendance';
import { deleteWageRate, listWageRates, saveWageRate } from '@/core/labour/wage-rates';
import { changeWage, saveWorker } from '@/core/labour/workers';
import { insertAttendance, insertExtraPay, insertWorker } from '@test/support/labour-factories';
import { insertAdvance, insertSettlement } from '@test/support/payroll-factories';

import type { WriteScenario } from './scenario';

const DATE = '2026-04-30';

async function insertWorkerId(context) {
  return (await insertWorker(context)).id;
}

async function insertBonus(context) {
  return insertExtraPay(context, { personId: await insertWorkerId(context) });
}

async function insertCashAdvance(context) {
  return insertAdvance(context, { personId: await insertWorkerId(context) });
}

async function insertRepayment(context) {
  return insertSettlement(context, { personId: (await insertCashAdvance(context)).personId });
}

function createCashEntry({ cash }, personId) {
  return { personId, date: DATE, amount: 500_00, accountId: cash.id };
}

async function voidRecord(context, voidCommand, { id }) {
  unwrapResult(await voidCommand(context, id));
  return id;
}

export const LABOUR_SCENARIOS: WriteScenario[] = [
  { command: saveWorker, prepareInput: () => ({ name: 'Ramesh', dailyWage: 400_00 }) },
  {
    command: changeWage,
    prepareInput: insertWorkerId,
    extraArguments: [{ dailyWage: 450_00 }],
  },
  {
    command: saveWageRate,
    prepareInput: async (context) => ({
      personId: await insertWorkerId(context),
      effectiveFrom: DATE,
      dailyWage: 450_00,
    }),
  },
  {
    command: deleteWageRate,
    prepareInput: async (context) => (await listWageRates(context, await insertWorkerId(context)))[0].id,
  },
  ...[saveAttendance, saveAttendanceDraft].map((command) => ({
    command,
    async prepareInput(context) {
      const personId = await insertWorkerId(context);
      await insertAttendance(context, personId, DATE);
      return { date: DATE, entries: [{ personId, status: 'half' }] };
    },
  })),
  {
    command: storeAttendanceDraft,
    async prepareInput(context) {
      const personId = await insertWorkerId(context);
      const createDraft = (status) => ({
        date: DATE,
        marks: new Map([[personId, { status, overtimeMinutes: 0, zoneId: null }]]),
      });
      await storeAttendanceDraft(context, createDraft('present'));
      return createDraft('half');
    },
  },
  {
    command: saveExtraPay,
    variant: 'create',
    prepareInput: async (context) => ({ ...(await insertBonus(context)), id: undefined }),
  },
  {
    command: saveExtraPay,
    variant: 'edit',
    prepareInput: async (context) => ({ ...(await insertBonus(context)), amount: 5_00 }),
  },
  { command: voidExtraPay, prepareInput: async (context) => (await insertBonus(context)).id },
  {
    command: restoreExtraPay,
    prepareInput: async (context) => voidRecord(context, voidExtraPay, await insertBonus(context)),
  },
  {
    command: saveAdvance,
    variant: 'create',
    prepareInput: async (context) => ({
      ...createCashEntry(context, await insertWorkerId(context)),
      kind: 'cash',
    }),
  },
  {
    command: saveAdvance,
    variant: 'edit',
    prepareInput: async (context) => ({ id: (await insertCashAdvance(context)).id, amount: 5_00 }),
  },
  { command: voidAdvance, prepareInput: async (context) => (await insertCashAdvance(context)).id },
  {
    command: restoreAdvance,
    prepareInput: async (context) => voidRecord(context, voidAdvance, await insertCashAdvance(context)),
  },
  {
    command: saveSettlement,
    variant: 'create',
    prepareInput: async (context) => ({
      ...createCashEntry(context, (await insertCashAdvance(context)).personId),
      kind: 'repayment',
    }),
  },
  {
    command: saveSettlement,
    variant: 'edit',
    prepareInput: async (context) => ({ id: (await insertRepayment(context)).id, amount: 5_00 }),
  },
  { command: voidSettlement, prepareInput: async (context) => (await insertRepayment(context)).id },
  {
    command: restoreSettlement,
    prepareInput: async (context) => voidRecord(context, voidSettlement, await insertRepayment(context)),
  },
  {
    command: updateLabourTransaction,
    prepareInput: async (context) => ({ id: (await insertCashAdvance(context)).transactionId, amount: 5_00 }),
  },
];
