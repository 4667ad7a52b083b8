import { HEARTBEAT_MS } from '@swathline/domain/connection.js';
import { createStreamDecoder } from './streamDecoder.js';

const SILENCE_MS = 2 * HEARTBEAT_MS + 250;
// An attempt on a slow link gets this long to answer, but the next one does not wait for it.
const OPENING = { giveUpMs: 15_000, nextAfterMs: 5000 };
const OVERLAP_MS = 6000;
// Only a new stream's hello can settle the time, since nothing else answers a request.
const DOUBT = { toleratedMs: 3000, renewEveryMs: 5000 };
const RETRY_MS = [0, 500, 1000, 2000, 3000];

/**
 * Keeps one live stream going. Its successor is opened before its lease ends, and takes over once
 * it has delivered its whole opening state.
 * - `open(signal)` gives a stream's messages
 * - `clock` hears every time that the server sends, and says how unsure it is
 * - `onOpened(events)` gets an opening state, and `onEvent(event)` each change or heartbeat after it
 * - `onLost()` means that there is no stream and none could be opened
 * - `onCrash(error)` hears of a stream that ended through no fault of the network or the server
 */
export function keepLiveStream({ open, clock, onOpened, onEvent, onLost, onCrash }) {
  const streams = new Set();
  let current = null;
  let failures = 0;
  let nextAttempt;
  let doubtedAt = -Infinity;

  function connectIn(ms) {
    clearTimeout(nextAttempt);
    nextAttempt = setTimeout(connect, ms);
  }

  function close(stream) {
    streams.delete(stream);
    clearTimeout(stream.silence);
    stream.controller.abort();
  }

  function lose(stream, { silent }) {
    if (!streams.has(stream)) return;
    const wasNewest = stream === [...streams].at(-1);
    close(stream);
    const wasCurrent = stream === current;
    if (wasCurrent) current = null;
    if (!current && (silent || !wasCurrent)) onLost();
    // A stream that said hello called off the next attempt, so its loss must bring one.
    if (!wasNewest && !stream.renewAt) return;
    connectIn(silent ? 0 : RETRY_MS[Math.min(failures, RETRY_MS.length - 1)]);
    failures += 1;
  }

  function expectWithin(stream, ms) {
    clearTimeout(stream.silence);
    stream.silence = setTimeout(() => lose(stream, { silent: true }), ms);
  }

  function renewIfInDoubt() {
    if (clock.doubtMs() < DOUBT.toleratedMs) return;
    if (performance.now() - doubtedAt < DOUBT.renewEveryMs) return;
    doubtedAt = performance.now();
    connectIn(0);
  }

  function take(stream, event) {
    // Heartbeats alone do not keep up a stream whose opening has stalled.
    if (stream === current || !event.serverTime) expectWithin(stream, SILENCE_MS);
    if (event.serverTime) {
      // Only a stream that lasts resets the back-off, so one that fails at once cannot spin.
      failures = 0;
      clock.hear(event.serverTime);
      if (stream !== current) return;
    }
    if (stream === current) {
      renewIfInDoubt();
      return onEvent(event);
    }
    stream.opening.push(event);
    if (event.hello) {
      clock.hear(event.hello.serverTime, stream.askedAt);
      stream.renewAt = performance.now() + event.hello.leaseMs - OVERLAP_MS;
      clearTimeout(nextAttempt);
    }
    if (!event.fleet) return;
    current = stream;
    streams.forEach((other) => other !== stream && close(other));
    connectIn(stream.renewAt - performance.now());
    onOpened(stream.opening.splice(0));
  }

  async function connect() {
    const stream = { controller: new AbortController(), opening: [], askedAt: clock.elapsed() };
    const decode = createStreamDecoder();
    streams.add(stream);
    expectWithin(stream, OPENING.giveUpMs);
    connectIn(OPENING.nextAfterMs);
    try {
      for await (const message of await open(stream.controller.signal)) {
        if (!streams.has(stream)) break;
        take(stream, decode(message));
      }
    } catch (error) {
      if (error.name !== 'FirebaseError') onCrash(error);
    }
    lose(stream, { silent: false });
  }

  function stop() {
    clearTimeout(nextAttempt);
    streams.forEach(close);
    current = null;
  }

  connect();
  return {
    /** Opens a new stream now, keeping the old one until the new one is ready. */
    renew: () => connectIn(0),
    /** Gives up on what is open, for when the phone knows that its network has gone. */
    restart() {
      stop();
      onLost();
      connectIn(RETRY_MS[1]);
    },
    stop,
  };
}
