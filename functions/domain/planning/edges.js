import Flatbush from 'flatbush';

/** The sides of closed paths, each as its two ends. */
export const edgesOf = (paths) =>
  paths.flatMap((path) => path.map((corner, i) => [corner, path[(i + 1) % path.length]]));

/** Positive when `point` lies left of the way from `a` to `b`, negative right of it. */
export const sideOf = (a, b, point) =>
  (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x);

// Math.hypot may differ in its last bit between a phone and the server; Math.sqrt does not.
export const lengthOf = (a, b) => Math.sqrt((b.x - a.x) * (b.x - a.x) + (b.y - a.y) * (b.y - a.y));

/** Axes with their origin at `a` and x pointing at `b`. */
export function axesAlong([a, b]) {
  const cos = (b.x - a.x) / lengthOf(a, b);
  const sin = (b.y - a.y) / lengthOf(a, b);
  return {
    into: ({ x, y }) => ({
      x: (x - a.x) * cos + (y - a.y) * sin,
      y: (y - a.y) * cos - (x - a.x) * sin,
    }),
    back: ({ x, y }) => ({ x: a.x + x * cos - y * sin, y: a.y + x * sin + y * cos }),
  };
}

/** `[minX, minY, maxX, maxY]` of some points. */
export function boxOf(points) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    box[0] = Math.min(box[0], x);
    box[1] = Math.min(box[1], y);
    box[2] = Math.max(box[2], x);
    box[3] = Math.max(box[3], y);
  }
  return box;
}

/** Gives a search for the edges near some points, which spares a look at all the others. */
export function indexEdges(edges) {
  const index = new Flatbush(edges.length);
  for (const edge of edges) index.add(...boxOf(edge));
  index.finish();
  return (points) => index.search(...boxOf(points)).map((at) => edges[at]);
}
