import { readdirSync, readFileSync } from 'node:fs';

import { createFailure } from '@/core/common/result';
import { createBackupText, restoreContent } from '@test/support/backup-fixtures';
import { openInterceptedConnection } from '@test/support/intercepted-connection';
import { createEmptyContext, createTestContext } from '@test/support/test-context';

import { serialiseTables } from './database-state';
import { FILE_SCENARIOS } from './write-scenarios/file-scenarios';
import { LABOUR_SCENARIOS } from './write-scenarios/labour-scenarios';
import { LEDGER_SCENARIOS } from './write-scenarios/ledger-scenarios';
import { MASTER_SCENARIOS } from './write-scenarios/master-scenarios';
import { PAYROLL_SCENARIOS } from './write-scenarios/payroll-scenarios';

const SCENARIOS = [
  ...MASTER_SCENARIOS,
  ...LEDGER_SCENARIOS,
  ...LABOUR_SCENARIOS,
  ...PAYROLL_SCENARIOS,
  ...FILE_SCENARIOS,
].map((scenario) => ({ ...scenario, title: `${scenario.command.name} ${scenario.variant ?? ''}`.trim() }));

/** The exported functions that return a `Result`, in the files of `core` that start a write. */
function listWriteCommandNames() {
  return readdirSync('src/core', { recursive: true })
    .filter((path) => /(?<!\.test)\.ts$/.test(path))
    .map((path) => readFileSync(`src/core/${path}`, 'utf8'))
    .filter((source) => /\brun(Write|Load)\(/.test(source))
    .flatMap((source) => [...source.matchAll(/^export (?:async )?function (\w+)\(.*?\{$/gms)])
    .filter(([signature]) => signature.includes('): Promise<Result<'))
    .map(([, name]) => name);
}

/** Calls `runCommand` while its statement at `failingIndex` fails. `failedSql` is null if it has no such statement. */
async function runWithFailure(connection, failingIndex, runCommand) {
  let statementIndex = 0;
  let failedSql = null;
  connection.interceptor = async (sql, execute) => {
    if (statementIndex++ !== failingIndex) return execute();
    failedSql = sql;
    throw new Error('disk I/O error');
  };
  const result = await runCommand();
  connection.interceptor = null;
  return { result, failedSql };
}

test('has a scenario for every write command', () => {
  expect(new Set(SCENARIOS.map(({ command }) => command.name))).toEqual(new Set(listWriteCommandNames()));
});

test.each(SCENARIOS)('$title changes nothing when any of its statements fails', async (scenario) => {
  const { command, isBeforeFirstRun, prepareInput, extraArguments = [] } = scenario;
  const connection = openInterceptedConnection();
  const context = await (isBeforeFirstRun
    ? createEmptyContext(connection)
    : createTestContext({}, connection));
  const input = await prepareInput(context);
  const runCommand = () => command(context, input, ...extraArguments);
  const tablesBefore = await serialiseTables(connection);

  let failedSql;
  for (let failingIndex = 0; failedSql !== 'commit'; failingIndex += 1) {
    const attempt = await runWithFailure(connection, failingIndex, runCommand);
    failedSql = attempt.failedSql;
    const isUnchanged = (await serialiseTables(connection)) === tablesBefore;
    expect({ ...attempt, isUnchanged }).toEqual({
      failedSql,
      result: createFailure({ code: 'saveFailed' }),
      isUnchanged: true,
    });
  }

  expect(await runCommand()).toMatchObject({ ok: true });
  expect(await serialiseTables(connection)).not.toBe(tablesBefore);
});

test('completes a restore and enforces foreign keys when the statement after its commit fails', async () => {
  const connection = openInterceptedConnection();
  const context = await createTestContext({}, connection);
  const backupText = await createBackupText(context);
  let previousSql;
  connection.interceptor = async (sql, execute) => {
    const isAfterCommit = previousSql === 'commit';
    previousSql = sql;
    if (isAfterCommit) throw new Error('out of memory');
    return execute();
  };

  expect(await restoreContent(context, backupText)).toMatchObject({ ok: true });
  expect(await connection.getAllAsync('pragma foreign_keys', [])).toEqual([{ foreign_keys: 1 }]);
});
