import { unanswered } from './failure.js';

const STALL_MS = 4000;
const GIVE_UP_MS = 30_000;

/**
 * Gets the answer to a request that is safe to repeat, however long it takes while text keeps
 * coming. One that stalls is joined by a spare, and whichever is behind is dropped as soon as the
 * other moves, so that a narrow link never carries both.
 */
export function download(send, signal) {
  const attempts = new Set();
  let timers = [];

  const stopTimers = () => timers.forEach((timer) => clearTimeout(timer));

  function drop(attempt) {
    attempts.delete(attempt);
    attempt.controller.abort();
  }

  return new Promise((resolve, reject) => {
    function expectMore() {
      stopTimers();
      timers = [setInterval(ask, STALL_MS), setTimeout(() => reject(unanswered()), GIVE_UP_MS)];
    }

    function ask() {
      // The oldest stays, because the server may only be slow.
      [...attempts].slice(1).forEach(drop);
      const attempt = { controller: new AbortController(), received: 0 };
      attempts.add(attempt);
      const onProgress = (received) => {
        if (!attempts.has(attempt)) return;
        attempt.received = received;
        attempts.forEach((other) => other.received < received && drop(other));
        expectMore();
      };
      send({ signal: attempt.controller.signal, onProgress }).then(
        (answer) => attempts.delete(attempt) && resolve(answer),
        (error) =>
          attempts.delete(attempt) && !(error.unanswered && attempts.size) && reject(error),
      );
    }

    signal?.addEventListener('abort', () => reject(new Error('No longer wanted')));
    expectMore();
    ask();
  }).finally(() => {
    stopTimers();
    attempts.forEach(drop);
  });
}
