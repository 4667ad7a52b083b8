import { spawnSync } from 'node:child_process';
import which from 'which';

/** Something about this computer that its user has to put right. The message is one sentence. */
export class SetupProblem extends Error {}

/** Ends a launcher that could not start, with a stack trace only where the fault is ours. */
export function exitWith(error) {
  console.error(error instanceof SetupProblem ? error.message : error);
  process.exit(1);
}

/** The full path of the first of `names` that is on PATH. */
export function findProgram(names, whenMissing) {
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new SetupProblem(whenMissing);
  return path;
}

/** Runs it, because macOS has a `java` on PATH even with no Java installed. */
export function requireJava() {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupProblem('The Firestore emulator needs Java 17 or later, and none is on PATH.');
  }
}
