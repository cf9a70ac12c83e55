// npm run test:kill -- [--kills 200] [--rows 1000] [--seed 1]
import { parseArgs } from 'node:util';

import { groupBy } from '@/core/common/group-by';

import { BULK_WRITE_NAMES } from '../bulk-writes';
import { isOutcomeCorrect, runKillTrials } from './run-kill-trials';

const { values } = parseArgs({
  options: {
    kills: { type: 'string', default: '200' },
    rows: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '1' },
  },
});

/** Runs the share of `--kills` of the write at `writeIndex`, and returns one row for each distinct outcome. */
async function summariseTrials(name: string, writeIndex: number) {
  const killCount = Math.ceil((Number(values.kills) - writeIndex) / BULK_WRITE_NAMES.length);
  console.log(`Killing ${name} ${killCount} times`);
  const outcomes = await runKillTrials(name, {
    killCount,
    rowCount: Number(values.rows),
    seed: Number(values.seed),
  });
  return [...groupBy(outcomes, (outcome) => JSON.stringify(outcome)).values()].map((group) => ({
    name,
    ...group[0],
    killCount: group.length,
    isCorrect: isOutcomeCorrect(group[0]),
  }));
}

async function runAllTrials() {
  const summaryRows = (await Promise.all(BULK_WRITE_NAMES.map(summariseTrials))).flat();
  console.table(summaryRows);
  process.exitCode = summaryRows.every(({ isCorrect }) => isCorrect) ? 0 : 1;
}

void runAllTrials();
