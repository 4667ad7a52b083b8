export const UNREACHABLE = 'The server could not be reached. Check your signal and try again.';

/** An error for a request that got no answer, and so may or may not have arrived. */
export const unanswered = (cause) =>
  Object.assign(new Error(UNREACHABLE, { cause }), { unanswered: true });

/** Rejects as unanswered after `ms`. */
export function within(ms, promise) {
  let timer;
  const late = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(unanswered()), ms);
  });
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}
