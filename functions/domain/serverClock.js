// Far more than a quartz clock gains or loses.
const DRIFT = 0.0005;

/**
 * Reckons the server's time from the times that it has sent, so that no device's own clock is
 * trusted. `elapsed` reads a clock in milliseconds that never goes back.
 */
export function createServerClock(elapsed) {
  let early = null;
  let late = null;

  const read = (mark, rate) => Math.round(mark.serverTime + (elapsed() - mark.at) * rate);

  const clock = {
    /** The server's clock shows at least this. Null until it has been heard. */
    earliest: () => early && read(early, 1 - DRIFT),
    /** The server's clock shows at most this. Null until it has answered a request. */
    latest: () => late && read(late, 1 + DRIFT),
    /** Takes in a time just received; `askedAt` is when the request that it answers left. */
    hear(serverTime, askedAt) {
      if (!early || serverTime >= clock.earliest()) early = { serverTime, at: elapsed() };
      if (askedAt === undefined) return;
      const mark = { serverTime, at: askedAt };
      if (!late || read(mark, 1 + DRIFT) <= clock.latest() || serverTime > clock.latest()) {
        late = mark;
      }
      // The bounds cross if `elapsed` has leapt ahead, or this server's clock is behind the last's.
      if (clock.earliest() > clock.latest()) early = { serverTime, at: elapsed() };
    },
  };
  return clock;
}
