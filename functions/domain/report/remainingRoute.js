import { frameAt } from '../geometry/frame.js';
import { inDrivenOrder, positionOf, stretchesOf, workedLegsOf } from '../trail/piece.js';
import { indexRoute } from './routeIndex.js';

// A little over a second at top speed: what a trail can skip at a corner or at a pass's end.
const SLACK_M = 4;

/** The one part of the route that a step followed best, so that passes it only crossed stay whole. */
function spanFollowed(starts, ends, stepM) {
  let best = null;
  for (const start of starts) {
    for (const end of ends) {
      const advance = Math.abs(end.along - start.along);
      if (start.pass !== end.pass || advance <= stepM / 2 || advance > stepM + SLACK_M) continue;
      const misfit = start.off + end.off;
      if (best && best.misfit <= misfit) continue;
      const from = Math.min(start.along, end.along);
      best = { pass: start.pass, from, to: from + advance, misfit };
    }
  }
  return best;
}

/** What is left of a pass, as `[from, to]` in metres along it. */
function unworked(spans, lengthM) {
  const joined = [];
  for (const { from, to } of spans.sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && from - last.to <= SLACK_M) last.to = Math.max(last.to, to);
    else joined.push({ from, to });
  }
  const worked = joined.filter(({ from, to }) => to - from >= Math.min(SLACK_M, lengthM / 3));
  if (worked.length === 0) return [[0, lengthM]];
  return [...worked, { from: lengthM }]
    .map(({ from }, index) => [worked[index - 1]?.to ?? 0, from])
    .filter(([from, to]) => to - from > SLACK_M);
}

function cut(line, marks, [from, to]) {
  function positionAt(along) {
    const next = marks.findIndex((mark) => mark >= along);
    if (marks[next] === along) return line[next];
    const share = (along - marks[next - 1]) / (marks[next] - marks[next - 1]);
    return line[next - 1].map((degrees, axis) => degrees + share * (line[next][axis] - degrees));
  }
  const between = line.filter((_, index) => marks[index] > from && marks[index] < to);
  return [positionAt(from), ...between, positionAt(to)];
}

/** The parts of a route that a run's points did not work, in the route's order and direction. */
export function remainingRoute({ route, points, widthM }) {
  if (route.length === 0) return [];
  const { toXY } = frameAt(route[0][0]);
  const lines = route.map((line) => line.map(toXY));
  const { marks, placesNear } = indexRoute(lines, widthM / 2);

  const spans = route.map(() => []);
  for (const leg of stretchesOf(inDrivenOrder(points)).flatMap(workedLegsOf)) {
    const driven = leg.map((point) => toXY(positionOf(point)));
    const places = driven.map(placesNear);
    for (let to = 1; to < driven.length; to += 1) {
      const stepM = Math.hypot(driven[to].x - driven[to - 1].x, driven[to].y - driven[to - 1].y);
      const span = spanFollowed(places[to - 1], places[to], stepM);
      if (span) spans[span.pass].push(span);
    }
  }

  return route.flatMap((line, pass) =>
    unworked(spans[pass], marks[pass].at(-1)).map((span) => cut(line, marks[pass], span)),
  );
}
