import { createServerClock } from '@swathline/domain/serverClock.js';

/** Server time on the phone. How the phone's own clock is set makes no difference. */
export function createTime(wallClock) {
  const clock = createServerClock(() => performance.now());
  const wallLead = () => wallClock() - performance.now();
  let leadWhenHeard = 0;

  const time = {
    /** Server time less the phone's, which is all that a cold start without a network has. */
    offset: 0,
    hear(serverTime) {
      clock.hear(serverTime);
      leadWhenHeard = wallLead();
      time.offset = clock.earliest() - wallClock();
    },
    /** For deadlines: never ahead of the server, and null until it has been heard. */
    earliest: clock.earliest,
    /** For ages. The monotonic clock stands still while a phone sleeps, so that time is added. */
    now() {
      const earliest = clock.earliest();
      if (earliest === null) return wallClock() + time.offset;
      return earliest + Math.max(0, Math.floor(wallLead() - leadWhenHeard));
    },
  };
  return time;
}
