import { isOutcomeCorrect, runKillTrials } from './run-kill-trials';

// Each kill starts a process, so `npm run test:kill` does the rest. The second kill of a write is at its commit.
test.each([
  ['import', 1],
  ['payrollPayment', 1],
  ['restore', 2],
])('a killed %s leaves an intact database, as before or after it', async (name, killCount) => {
  const outcomes = await runKillTrials(name, { killCount, rowCount: 40, seed: 1 });

  expect(outcomes.map(({ phase }) => phase)).toContain('beforeCommit');
  expect(outcomes.filter((outcome) => !isOutcomeCorrect(outcome))).toEqual([]);
});
