import { BULK_WRITE_NAMES } from '../bulk-writes';
import { isOutcomeCorrect, runKillTrials } from './run-kill-trials';

test.each(BULK_WRITE_NAMES)('a killed %s leaves an intact database, as before or after it', async (name) => {
  const outcomes = await runKillTrials(name, { killCount: 2, rowCount: 40, seed: 1 });

  expect(outcomes.map(({ phase }) => phase)).toContain('beforeCommit');
  expect(outcomes.filter((outcome) => !isOutcomeCorrect(outcome))).toEqual([]);
});
