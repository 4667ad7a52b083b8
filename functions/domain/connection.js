const STALE_AFTER_MS = 10_000;
export const OFFLINE_AFTER_MS = 60_000;

/** How often a stream sends the server's time. */
export const HEARTBEAT_MS = 3000;

export const CONNECTION_LOST = 'Connection lost — machine follows its onboard safety rules';

/** `online`, `stale` or `offline` at server time `now`. A record from the cache is never live. */
export function connectionOf(machine, now) {
  if (!machine?.lastSeenAt || machine.fromCache) return 'offline';
  const silenceMs = now - machine.lastSeenAt;
  if (silenceMs > OFFLINE_AFTER_MS) return 'offline';
  return silenceMs > STALE_AFTER_MS ? 'stale' : 'online';
}

/** A machine can be online with no fix, so its position has an age of its own. */
export const hasLivePosition = (machine, now) =>
  connectionOf(machine, now) === 'online' && now - machine.positionAt <= STALE_AFTER_MS;
