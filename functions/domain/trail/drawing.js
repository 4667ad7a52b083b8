import { frameAt } from '../geometry/frame.js';
import {
  DRAWING_TOLERANCE_M,
  inDrivenOrder,
  leadsTo,
  positionOf,
  readOutline,
  simplifyStretch,
  stretchesOf,
  workedLegsOf,
} from './piece.js';
import { ribbonsAlong } from './ribbons.js';

const numberOf = (boot, seq) => `${boot}:${seq}`;

function swathOf(stretch, widthM) {
  const { toXY, toPosition } = frameAt(positionOf(stretch[0]));
  return workedLegsOf(stretch)
    .flatMap((leg) => ribbonsAlong(leg.map(positionOf).map(toXY), widthM))
    .map((ring) => [[...ring, ring[0]].map(toPosition)]);
}

function draw(stretches, widthM) {
  const driven = stretches.filter((stretch) => stretch.length > 1);
  return {
    lines: driven.map((stretch) => stretch.map(positionOf)),
    swath: widthM ? driven.flatMap((stretch) => swathOf(stretch, widthM)) : [],
  };
}

/** Finds, among the ends of these stretches, the point driven just before or after another. */
function neighboursAmong(stretches) {
  const ends = new Map();
  for (const stretch of stretches) {
    for (const end of [stretch[0], stretch.at(-1)]) ends.set(numberOf(end.boot, end.seq), end);
  }
  return {
    before(point) {
      const end = ends.get(numberOf(point.boot, point.seq - 1));
      return end && leadsTo(end, point) ? [end] : [];
    },
    after(point) {
      const end = ends.get(numberOf(point.boot, point.seq + 1));
      return end && leadsTo(point, end) ? [end] : [];
    },
  };
}

/** Remembers the last result per object, for as long as the object lives and `version` holds. */
function memory() {
  const results = new WeakMap();
  return (object, version, work) => {
    const known = results.get(object);
    if (known && known.version === version) return known.result;
    const result = work();
    results.set(object, { version, result });
    return result;
  };
}

const readOnce = memory();
const drawnOnce = memory();

function drawSealed(pieces, widthM) {
  const read = (piece) => readOnce(piece, null, () => readOutline(piece.outline));
  const neighbours = neighboursAmong(pieces.flatMap(read));
  const sealed = pieces.map((piece) => {
    // The step between two pieces is drawn with the later one, so back-fill can add to a piece.
    const leadIns = read(piece).map(([first]) => neighbours.before(first));
    return drawnOnce(piece, `${widthM} ${leadIns.map(({ length }) => length)}`, () => {
      const stretches = read(piece).map((stretch, index) => leadIns[index].concat(stretch));
      return { n: piece.n, ...draw(stretches, widthM) };
    });
  });
  return { sealed, neighbours };
}

/**
 * A trail as `{ sealed: [drawing], open: drawing }`, where a drawing has the `lines` driven and the
 * polygons of the `swath`. `sealed` and its drawings keep their identity until a piece is added, so
 * a new point costs the same however long the trail is.
 */
export function drawTrail({ pieces, open, widthM }) {
  const { sealed, neighbours } = drawnOnce(pieces, widthM, () => drawSealed(pieces, widthM));
  const stretches = stretchesOf(inDrivenOrder(open)).map((stretch) =>
    simplifyStretch(
      neighbours.before(stretch[0]).concat(stretch, neighbours.after(stretch.at(-1))),
      DRAWING_TOLERANCE_M,
    ),
  );
  return { sealed, open: draw(stretches, widthM) };
}
