/** Exports the dev entry as a minified production site for the Playwright suites, unless its inputs are unchanged. */
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve('dev/dist');
const INPUT_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'input-hash.txt');
const INPUT_PATTERNS = ['{src,dev,assets}/**/*.*', 'package-lock.json'];
const EXCLUDED_PATTERNS = ['dev/dist/**', 'dev/node_modules/**', '**/*.test.*'];

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const filePath of globSync(INPUT_PATTERNS, { exclude: EXCLUDED_PATTERNS }).sort()) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

const inputHash = hashInputs();
const isCurrent = existsSync(INPUT_HASH_PATH) && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash;
if (!isCurrent) {
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: 'dev',
    stdio: 'inherit',
  });
  writeFileSync(INPUT_HASH_PATH, inputHash);
}
