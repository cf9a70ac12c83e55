// Runs one bulk write and reports its phase on stdout. It never ends the write by itself: the parent kills it.
import { writeSync } from 'node:fs';

import { unwrapResult } from '@/core/common/result';

import { openBulkWrite } from '../bulk-writes';
import type { ChildOptions, Phase } from './run-kill-trials';

function reportPhase(phase: Phase) {
  writeSync(process.stdout.fd, `${phase}\n`);
}

/** Reading stdin keeps the process alive, and lets it exit if the parent exits first. */
function waitForKill() {
  process.stdin.resume();
  return new Promise<never>(() => {});
}

async function runChild({ name, databasePath, statementIndex, hasSmallCache }: ChildOptions) {
  const { connection, runCommand } = await openBulkWrite(name, databasePath);
  // Uncommitted pages then reach the disk, as they do in a write that is larger than the app's cache.
  if (hasSmallCache) await connection.getAllAsync('pragma cache_size = 1', []);

  let statementCount = 0;
  connection.interceptor = async (sql, execute) => {
    const isTarget = statementCount++ === statementIndex;
    if (sql !== 'commit') {
      if (isTarget) reportPhase('beforeCommit');
      return execute();
    }
    // However late the kill arrives, it must find the transaction open.
    if (!isTarget) return waitForKill();
    reportPhase('duringCommit');
    const result = await execute();
    reportPhase('afterCommit');
    return result;
  };
  unwrapResult(await runCommand());
  await waitForKill();
}

void runChild(JSON.parse(process.argv[2]));
