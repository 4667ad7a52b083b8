import { COMMAND_TIMEOUT_MS } from '@swathline/domain/commands.js';
import { bySequence, unseen } from '@swathline/domain/sequence.js';
import { postSchema, readPost } from '../../functions/services/uplink/readPost.js';
import { until } from '../emulator/until.js';
import { failIf, seconds } from './verdict.js';

/** What is known of the kit from its posts. Once `signal` aborts, every wait fails with its reason. */
export function observe(wire, signal) {
  const contents = new WeakMap();

  /** Without what the server would drop, so that no duty trips over a malformed item. */
  function read(exchange) {
    if (!contents.has(exchange)) {
      const body = postSchema.isValidSync(exchange.body) ? exchange.body : { v: 1 };
      contents.set(exchange, readPost(postSchema.cast(body)));
    }
    return { ...exchange, ...contents.get(exchange) };
  }

  const seen = {
    posts: () => wire.exchanges.filter(({ name }) => name === 'kitUplink').map(read),

    stored: (since = 0) => seen.posts().filter(({ status, at }) => status === 200 && at >= since),

    state: () =>
      seen
        .stored()
        .flatMap(({ state }) => state ?? [])
        .sort(bySequence)
        .at(-1),

    points: (posts = seen.stored()) =>
      unseen(
        [],
        posts.flatMap(({ points }) => points),
      ),

    /** `what` follows "without seeing". A slow server is not the kit's fault, so it renews the wait. */
    waitFor(what, find, patienceMs = COMMAND_TIMEOUT_MS) {
      let since = performance.now();
      const look = () => {
        const found = find();
        if (found) return found;
        signal?.throwIfAborted();
        if (wire.serverLags()) since = performance.now();
        const late = performance.now() - since > patienceMs;
        return failIf(late && `Waited ${seconds(patienceMs)} without seeing ${what}.`);
      };
      return until(what, look, Infinity);
    },

    /** A state that the kit has made after this moment. */
    nextState() {
      const now = Date.now();
      const find = () => seen.stored(now).find(({ state }) => state?.ts > now)?.state;
      return seen.waitFor('a newly stamped state', find);
    },
  };
  return seen;
}
