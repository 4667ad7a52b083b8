import { statSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { LOOPBACK } from '../test/emulator/ports.js';
import { SetupProblem } from '../test/emulator/setupProblem.js';

const options = {
  lan: { type: 'boolean' },
  tasks: { type: 'string' },
  'one-process': { type: 'boolean', default: false },
};

function flags() {
  try {
    return parseArgs({ options }).values;
  } catch {
    throw new SetupProblem('Usage: npm run dev -- [--lan] [--tasks DIR] [--one-process]');
  }
}

function lanAddress() {
  const card = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!card) throw new SetupProblem('This computer is on no network that a phone could join.');
  return card.address;
}

function existingFolder(path) {
  // npm runs scripts in the project's root, wherever the command was typed.
  const folder = resolve(process.env.INIT_CWD ?? '', path);
  if (statSync(folder, { throwIfNoEntry: false })?.isDirectory()) return folder;
  throw new SetupProblem(`There is no folder of tasks at ${folder}.`);
}

/** `host` is what servers listen on, and `hostname` how other devices reach them. */
export function readOptions() {
  const { lan, tasks, 'one-process': oneProcess } = flags();
  return {
    lan,
    oneProcess,
    host: lan ? '0.0.0.0' : LOOPBACK,
    hostname: lan ? lanAddress() : LOOPBACK,
    taskFolder: tasks && existingFolder(tasks),
  };
}
