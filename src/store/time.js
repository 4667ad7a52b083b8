import { createServerClock } from '@swathline/domain/serverClock.js';

// The two clocks of a phone that is awake keep closer step than this.
const LEAST_SLEEP_MS = 50;
// However slow the link, nothing is shown younger than it is by more than this.
const YOUNGER_AT_MOST_MS = 900;

/**
 * Milliseconds that only rise. The monotonic clock stands still while a phone sleeps, so whatever
 * the wall clock gains on it is added.
 */
function stopwatch(wallClock) {
  let lastLead = Infinity;
  let sleptMs = 0;
  return () => {
    const awakeMs = performance.now();
    const lead = wallClock() - awakeMs;
    if (lead - lastLead > LEAST_SLEEP_MS) sleptMs += lead - lastLead;
    lastLead = lead;
    return awakeMs + sleptMs;
  };
}

/** Server time on the phone. How wrong the phone's own clock is makes no difference. */
export function createTime(wallClock) {
  const elapsed = stopwatch(wallClock);
  const forAges = createServerClock(elapsed);
  // A clock that is set forward looks like sleep, and must not lengthen a deadline.
  const forDeadlines = createServerClock(() => performance.now());

  const time = {
    /** Server time less the phone's, which is all that a cold start without a network has. */
    offset: 0,
    elapsed,
    /** `askedAt` is `elapsed()` when the request left, for a time that answers one. */
    hear(serverTime, askedAt) {
      forAges.hear(serverTime, askedAt);
      forDeadlines.hear(serverTime);
      time.offset = time.now() - wallClock();
    },
    /** For deadlines: never ahead of the server, and null until it has been heard. */
    earliest: forDeadlines.earliest,
    /** Large after a slow answer or a change of the phone's clock, until a quick answer comes. */
    doubtMs: () => time.now() - time.earliest(),
    /** For ages. A time may have been held up for as long as its request took, so this errs late. */
    now() {
      const earliest = forAges.earliest();
      if (earliest === null) return wallClock() + time.offset;
      return Math.max(earliest, forAges.latest() - YOUNGER_AT_MOST_MS);
    },
  };
  return time;
}
