// Runs the server tests on a stack of their own. Words select files by name, and options go to
// Node's test runner: `npm run test:server -- access --test-name-pattern=viewer`.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { exitWith, SetupProblem } from '../emulator/setupProblem.js';
import { startStack } from '../emulator/stack.js';

const args = process.argv.slice(2);
const options = args.filter((arg) => arg.startsWith('-'));
const words = args.filter((arg) => !arg.startsWith('-')).map((arg) => basename(arg));
const files = readdirSync(import.meta.dirname)
  .filter((name) => name.endsWith('.test.js'))
  .filter((name) => words.length === 0 || words.some((word) => name.includes(word)))
  .map((name) => join(import.meta.dirname, name));
if (files.length === 0) exitWith(new SetupProblem(`No server test is named "${words.join(' ')}".`));

const stack = await startStack().catch(exitWith);
const runner = spawn(
  process.execPath,
  // One file at a time: they share one emulator, and a busy one would outlast the real timeouts.
  [
    '--test',
    '--test-reporter=spec',
    '--test-concurrency=1',
    '--test-force-exit',
    ...options,
    ...files,
  ],
  { stdio: 'inherit' },
);
const [code] = await once(runner, 'exit');
await stack.stop();
process.exit(code ?? 1);
