import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { unwrapResult } from '@/core/common/result';
import { openDatabase } from '@/db/open-database';
import { openNodeSqliteConnection } from '@test/support/node-sqlite-connection';

import { createBulkWriteFiles, openBulkWrite } from '../bulk-writes';
import { listIntegrityErrors, serialiseTables } from '../database-state';

/** How far the write had come when its process was killed. */
export type Phase = 'beforeCommit' | 'duringCommit' | 'afterCommit';

export interface ChildOptions {
  name: string;
  databasePath: string;
  /** The child reports when it starts this statement, and the parent then starts the kill's delay. */
  statementIndex: number;
  hasSmallCache: boolean;
}

export interface KillOutcome {
  phase: Phase;
  state: 'before' | 'after' | 'partial';
  integrityErrors: unknown[];
}

const ALLOWED_STATES_BY_PHASE = {
  beforeCommit: ['before'],
  duringCommit: ['before', 'after'],
  afterCommit: ['after'],
};

export function isOutcomeCorrect({ phase, state, integrityErrors }: KillOutcome) {
  return ALLOWED_STATES_BY_PHASE[phase].includes(state) && integrityErrors.length === 0;
}

function copyDatabase(databasePath: string, suffix: string) {
  const copyPath = `${databasePath}.${suffix}`;
  copyFileSync(databasePath, copyPath);
  return copyPath;
}

/** Runs the write to its end. Returns both states, and the statements after `begin` up to `commit`. */
async function runReference(name: string, databasePath: string) {
  const { connection, runCommand } = await openBulkWrite(name, databasePath);
  const tablesBefore = await serialiseTables(connection);
  const statements = [];
  connection.interceptor = async (sql, execute) => {
    const startTime = performance.now();
    const result = await execute();
    statements.push({ sql, index: statements.length, milliseconds: performance.now() - startTime });
    return result;
  };
  unwrapResult(await runCommand());
  connection.interceptor = null;
  const tablesAfter = await serialiseTables(connection);
  await connection.closeAsync();

  const beginIndex = statements.findIndex(({ sql }) => sql.startsWith('begin'));
  const commit = statements.find(({ sql }) => sql === 'commit');
  return {
    tablesBefore,
    tablesAfter,
    commit,
    innerStatements: statements.slice(beginIndex + 1, commit.index),
  };
}

/** Unlike a timer, this can wait for less than a millisecond. */
function sleepSynchronously(milliseconds: number) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, milliseconds);
}

/** Starts the write in a child process, kills it `delayMilliseconds` after its first report, and returns its last. */
async function killChild(options: ChildOptions, delayMilliseconds: number) {
  const childArguments = ['--import', 'tsx', join(__dirname, 'child-process.ts'), JSON.stringify(options)];
  const child = spawn(process.execPath, childArguments);
  let output = '';
  let errorOutput = '';
  child.stdout.once('data', () => {
    sleepSynchronously(delayMilliseconds);
    child.kill('SIGKILL');
  });
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const [exitCode] = await once(child, 'close');
  if (!child.killed) throw new Error(`child exited with code ${exitCode} before the kill: ${errorOutput}`);
  return output.trim().split('\n').at(-1) as Phase;
}

async function inspectDatabase(databasePath: string, { tablesBefore, tablesAfter }) {
  const connection = openNodeSqliteConnection(databasePath);
  const database = await openDatabase(connection);
  const integrityErrors = await listIntegrityErrors(connection);
  const tables = await serialiseTables(connection);
  await database.destroy();
  const states = new Map([
    [tablesBefore, 'before'],
    [tablesAfter, 'after'],
  ]);
  return { state: states.get(tables) ?? 'partial', integrityErrors };
}

/** Kills the bulk write `name` `killCount` times: alternately from a random statement and from its commit. */
export async function runKillTrials(name: string, { killCount, rowCount, seed }): Promise<KillOutcome[]> {
  const directory = mkdtempSync(join(tmpdir(), 'kill-'));
  try {
    const originalPath = await createBulkWriteFiles(name, directory, rowCount);
    const reference = await runReference(name, copyDatabase(originalPath, 'reference'));
    const trialArbitrary = fc.record({
      innerStatement: fc.constantFrom(...reference.innerStatements),
      delayPercent: fc.nat(100),
      hasSmallCache: fc.boolean(),
    });
    const trials = await fc.sample(fc.noBias(trialArbitrary), { seed, numRuns: killCount });

    const outcomes = [];
    for (const [trialIndex, { innerStatement, delayPercent, hasSmallCache }] of trials.entries()) {
      const statement = trialIndex % 2 === 0 ? innerStatement : reference.commit;
      const databasePath = copyDatabase(originalPath, String(trialIndex));
      const options = { name, databasePath, statementIndex: statement.index, hasSmallCache };
      const phase = await killChild(options, (statement.milliseconds * delayPercent) / 100);
      outcomes.push({ phase, ...(await inspectDatabase(databasePath, reference)) });
      rmSync(databasePath);
    }
    return outcomes;
  } finally {
    rmSync(directory, { recursive: true });
  }
}
