import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Runs a script that calls `reportReady`, and resolves once it has. */
export async function startChild(script, env) {
  const child = fork(script, {
    env: { ...process.env, ...env },
    execArgv: [],
    // Warnings and errors only: the functions log every call on their standard output.
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const [first] = await Promise.race([once(child, 'message'), exited]);
  if (first !== 'ready') throw new Error(`${script} ended before it was ready.`);
  return {
    pid: child.pid,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

/** The script's side: tells the launcher, and never outlives it. */
export function reportReady() {
  process.on('disconnect', () => process.exit());
  process.send('ready');
}
