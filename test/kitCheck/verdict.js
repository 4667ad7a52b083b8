/** The kit did not do its duty. The message says what was seen. */
export class Failure extends Error {}

/** The kit could not be brought into the situation that a duty starts from. */
export class NotReached extends Failure {}

export function failIf(seen) {
  if (seen) throw new Failure(seen);
}

export const NAMES = {
  start: 'Start',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
  estop: 'Emergency Stop',
};

export const seconds = (ms) => `${Number((ms / 1000).toFixed(1))} s`;

export const refusalOf = ({ name, status, reply }) =>
  `The server answered ${name} with ${status}: ${reply.error ?? 'the body is not JSON'}`;

/** The first complaint that `judge` has about an item and the one after it. */
export const betweenNeighbours = (items, judge) =>
  items
    .slice(1)
    .map((item, index) => judge(items[index], item))
    .find(Boolean);
