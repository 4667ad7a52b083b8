import { HEARTBEAT_MS } from '@swathline/domain/connection.js';

/** A server may never learn that a client has left, so every stream ends by itself. */
export const leaseMs = () => Number(process.env.STREAM_LEASE_SECONDS ?? 300) * 1000;

/**
 * Holds a stream open until its lease runs out, `signal` aborts, or it calls `end` or `fail`.
 * `open` hands each of its listeners' stop functions to `keep`, and returns its heartbeat.
 */
export async function holdLease(signal, open) {
  const stops = [];
  try {
    await new Promise((end, fail) => {
      if (signal.aborted) end();
      signal.addEventListener('abort', end);
      const beat = open({ end, fail, keep: (stop) => stops.push(stop) });
      const timers = [setInterval(beat, HEARTBEAT_MS), setTimeout(end, leaseMs())];
      stops.push(() => timers.forEach(clearTimeout));
    });
  } finally {
    for (const stop of stops) stop();
  }
}
