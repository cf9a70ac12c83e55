// npm run test:kill -- [--kills 200] [--rows 1000] [--seed 1]
import { parseArgs } from 'node:util';

import { groupBy } from '@/core/common/group-by';

import { BULK_WRITE_NAMES } from '../bulk-writes';
import { isOutcomeCorrect, runKillTrials } from './run-kill-trials';

async function runAllTrials() {
  const { values } = parseArgs({
    options: {
      kills: { type: 'string', default: '200' },
      rows: { type: 'string', default: '1000' },
      seed: { type: 'string', default: '1' },
    },
  });
  const summaryRows = [];
  for (const [index, name] of BULK_WRITE_NAMES.entries()) {
    const killCount = Math.ceil((Number(values.kills) - index) / BULK_WRITE_NAMES.length);
    console.log(`Killing ${name} ${killCount} times`);
    const outcomes = await runKillTrials(name, {
      killCount,
      rowCount: Number(values.rows),
      seed: Number(values.seed),
    });
    for (const group of groupBy(outcomes, (outcome) => JSON.stringify(outcome)).values()) {
      const [outcome] = group;
      summaryRows.push({ name, ...outcome, killCount: group.length, isCorrect: isOutcomeCorrect(outcome) });
    }
  }
  console.table(summaryRows);
  process.exitCode = summaryRows.every(({ isCorrect }) => isCorrect) ? 0 : 1;
}

void runAllTrials();
