import { setTimeout as sleep } from 'node:timers/promises';

/** Asks `read` until it gives something truthy, and returns that. `what` ends "waiting for". */
export async function until(what, read, timeoutMs = 30_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await read();
    if (value) return value;
    if (performance.now() > deadline) throw new Error(`Gave up waiting for ${what}.`);
    await sleep(50);
  }
}
