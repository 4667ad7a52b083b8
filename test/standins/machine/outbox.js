import { inRanges, isAfter } from '@swathline/domain/sequence.js';

const POINTS_PER_POST = 1000;
const EVENTS_PER_POST = 50;
// Leaves room in a post for the state and the events, however long a mission's id is.
const POINT_BYTES_PER_POST = 200_000;

/** What the server has not acknowledged yet. It outlasts a restart. */
export function createOutbox() {
  const kept = { points: [], events: [] };
  const acks = new Map();

  /** The oldest points, and always the newest, which is where the machine is now. */
  function nextPoints() {
    const newest = kept.points.at(-1);
    if (!newest) return [];
    const fitting = Math.floor(POINT_BYTES_PER_POST / JSON.stringify(kept.points[0]).length);
    const count = Math.min(POINTS_PER_POST, fitting, kept.points.length);
    return [...kept.points.slice(0, count - 1), newest];
  }

  return {
    addPoint: (point) => kept.points.push(point),
    addEvent: (event) => kept.events.push(event),
    addAck: (ack) => acks.set(ack.id, ack),
    holdsAck: (id) => acks.has(id),
    hasAcks: () => acks.size > 0,
    held: () => [...kept.points, ...kept.events],

    contents: ({ withPoints }) => ({
      ...(withPoints && { points: nextPoints() }),
      events: kept.events.slice(0, EVENTS_PER_POST),
      acks: [...acks.values()],
    }),

    /** Forgets what a stored post has dealt with. False while there is more to back-fill. */
    settle(post, { received, dropped = [] }) {
      for (const { id } of post.acks ?? []) acks.delete(id);
      for (const list of ['points', 'events']) {
        const refused = dropped
          .filter((entry) => entry.list === list)
          .map(({ index }) => post[list][index]);
        kept[list] = kept[list].filter(
          (item) => !inRanges(received?.[list] ?? [], item) && !refused.includes(item),
        );
      }
      return kept.points.length === 0 || isAfter(kept.points[0], post.points?.at(-1));
    },
  };
}
