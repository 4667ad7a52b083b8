import { LIMITS } from '@swathline/domain/limits.js';

const GIVE_UP_MS = 3000;
// A tick that comes a little early still counts.
const SLACK_MS = 500;
// Posts bunch up on the way, so the kit stays under the server's limit.
const POSTS_PER_SECOND = LIMITS.kitPostsPerSecond - 2;

function replyIn(response) {
  try {
    return [200, 429].includes(response?.status) ? JSON.parse(response.text) : null;
  } catch {
    return null;
  }
}

/**
 * Decides when to post. `compose({ withPoints })` gives a post, and `onReply` gets it back with
 * the server's reply and whether it was `stored`.
 */
export function createUplink(connection, { compose, onReply }) {
  const sentTimes = Array(POSTS_PER_SECOND).fill(-Infinity);
  let intervalMs = 0;
  let tickedAt = -Infinity;
  let pointsUnderWay = false;
  let queued = false;

  async function post() {
    queued = false;
    // A post that overtakes another stays small, so that no back-fill can hold back an ack.
    const withPoints = !pointsUnderWay;
    const body = compose({ withPoints });
    const sentAt = performance.now();
    sentTimes.shift();
    sentTimes.push(sentAt);

    pointsUnderWay = true;
    const response = await connection.request('kitUplink', { body, patienceMs: GIVE_UP_MS });
    if (withPoints) pointsUnderWay = false;

    const reply = replyIn(response);
    const stored = reply !== null && response.status === 200;
    intervalMs = stored ? reply.intervalMs : 0;
    if (reply) onReply({ body, reply, sentAt, stored });
  }

  function postNow() {
    if (queued) return;
    queued = true;
    const waitMs = sentTimes[0] + 1000 - performance.now();
    if (waitMs > 0) setTimeout(post, waitMs);
    else queueMicrotask(post);
  }

  return {
    postNow,
    tick() {
      if (pointsUnderWay || performance.now() < tickedAt + intervalMs - SLACK_MS) return;
      tickedAt = performance.now();
      postNow();
    },
  };
}
