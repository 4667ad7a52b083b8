import { deltaBetween } from '@swathline/domain/delta.js';
import { bySequence } from '@swathline/domain/sequence.js';
import { decodePoints, encodePoints } from '@swathline/domain/trail/pointCodec.js';
import { machineView } from '../../models/views.js';

/** The points that the open piece has gained. A listener can skip writes, so there may be many. */
function gained(before, open) {
  if (!open) return [];
  return before && open.points.startsWith(before.points)
    ? decodePoints(open.points.slice(before.points.length), before.last)
    : decodePoints(open.points);
}

/**
 * Turns one machine's documents into `[handle, points, delta]` messages, each holding only what
 * has changed since the last. The last of the points is where the machine is.
 */
export function createMachineFeed(handle) {
  let sent = { view: null };

  return (machine, live) => {
    const points = sent.view ? gained(sent.open, live.open) : [];
    const last = points.at(-1) ?? sent.point;
    if (live.pose && (!last || bySequence(live.pose, last) !== 0)) points.push(live.pose);

    const view = machineView(machine, live);
    const delta = deltaBetween(sent.view, view);
    const message = [handle, encodePoints(points, sent.point), delta];
    sent = { view, open: live.open, point: points.at(-1) ?? sent.point };
    return points.length || delta !== 0 ? message : null;
  };
}
