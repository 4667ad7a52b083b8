import { frameAt } from '../geometry/frame.js';
import { positionOf, readOutline, writeOutline } from '../trail/piece.js';

function headingDegOf(from, to) {
  const { x, y } = frameAt(positionOf(from)).toXY(positionOf(to));
  return ((Math.atan2(x, y) * 180) / Math.PI + 360) % 360;
}

/** A stretch as far as it had been driven at `ts`. */
function drivenBy(stretch, ts) {
  const next = stretch.findIndex((point) => point.ts > ts);
  if (next < 0) return stretch;
  if (next === 0) return [];
  const [from, to] = [stretch[next - 1], stretch[next]];
  const between = (key) => from[key] + ((to[key] - from[key]) * (ts - from.ts)) / (to.ts - from.ts);
  return [...stretch.slice(0, next), { ...from, lat: between('lat'), lon: between('lon') }];
}

/**
 * Plays back a report's `map`, or gives null if the run took no time. `at(ts)`, for a time between
 * `from` and `to`, gives the `trail` so far and the machine's `position` and `headingDeg`.
 */
export function replayOf({ outlines, widthM }) {
  const pieces = outlines.map((outline, n) => ({ n, outline }));
  const stretches = outlines.map(readOutline);
  const points = stretches.flat(2);
  const from = points[0]?.ts;
  const to = points.at(-1)?.ts;
  if (!(to > from)) return null;

  function at(ts) {
    const n = stretches.findLastIndex(([[first]]) => first.ts <= ts);
    const driven = stretches[n]
      .map((stretch) => drivenBy(stretch, ts))
      .filter(({ length }) => length);
    const next = points.findIndex((point) => point.ts > ts);
    return {
      trail: {
        pieces: [...pieces.slice(0, n), { n, outline: writeOutline(driven) }],
        open: [],
        widthM,
      },
      position: positionOf(driven.at(-1).at(-1)),
      headingDeg: headingDegOf(points.at(next - 1), points.at(next)),
    };
  }

  return { from, to, at };
}
