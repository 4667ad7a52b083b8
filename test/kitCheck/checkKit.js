import { isActive } from '@swathline/domain/missionStates.js';
import { makeFarm } from '../emulator/farm.js';
import { LOOPBACK } from '../emulator/ports.js';
import { acks, duplicates, expiry, latch, ordering } from './commandDuties.js';
import { createCommander } from './commander.js';
import { backFill, pairing, plans, telemetry } from './linkDuties.js';
import { observe } from './observer.js';
import { Failure, NotReached } from './verdict.js';
import { openWire } from './wire.js';

// Only a person can reset the latch, so nothing that needs a mission comes after it.
const DUTIES = Object.entries({
  pairing,
  plans,
  acks,
  'back-fill': backFill,
  expiry,
  duplicates,
  ordering,
  latch,
  telemetry,
});
const SKIPPED = { result: 'skip', detail: 'Not tried, because of a failure above.' };

async function judge(tryDuty, bench, failedBefore) {
  try {
    await tryDuty(bench);
    return { result: 'pass', detail: '' };
  } catch (error) {
    if (error instanceof NotReached && failedBefore) return SKIPPED;
    if (error instanceof Failure) return { result: 'fail', detail: error.message };
    throw error;
  } finally {
    bench.wire.heal();
  }
}

/** A check that failed or was cut short may have left a mission under way. */
async function leaveStopped({ kit, wire, seen }) {
  if (!isActive(seen.state()?.mission?.state)) return;
  // With an observer of its own, which waits for the ack even after an interruption.
  const { byDownlink, byReply } = createCommander({ wire, seen: observe(wire) });
  const stop = [kit.make('estop')];
  await (wire.hasDownlink() ? byDownlink(stop) : byReply(stop)).catch(() =>
    console.error('The kit did not ack a last Emergency Stop: its mission may still be running.'),
  );
}

/**
 * Tries one kit on the stack that `process.env` names, and yields `{ duty, result, detail }` for
 * each duty. `onReady({ base, code })` is where the kit is started. Aborting `signal` with a
 * `Failure` fails the duty under way and skips the rest.
 */
export async function* checkKit({ host = LOOPBACK, port, signal, onReady }) {
  const wire = await openWire({ host, port });
  const farm = await makeFarm({ name: 'Kit check' });
  const { code, machineId, expiresAt } = await farm.manager.call('createPairingCode', {
    name: 'Bench rig',
  });
  const seen = observe(wire, signal);
  const bench = { wire, seen, expiresAt, kit: createCommander({ farm, wire, seen, machineId }) };
  try {
    await onReady({ base: wire.base, code });
    let failed = false;
    let over = false;
    for (const [duty, tryDuty] of DUTIES) {
      const verdict = over ? SKIPPED : await judge(tryDuty, bench, failed);
      failed ||= verdict.result === 'fail';
      over ||= failed && (tryDuty === pairing || signal?.aborted);
      yield { duty, ...verdict };
    }
  } finally {
    await leaveStopped(bench);
    await Promise.all([wire.close(), farm.close()]);
  }
}
