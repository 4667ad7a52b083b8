// A view is `{ center, zoom, width, height }` in Web Mercator, as Google Maps counts it: the world
// is 256 dp wide at zoom 0, and twice as wide at each zoom above.

const RADIANS = Math.PI / 180;
const EQUATOR_M = 40_075_017;
const HIGHEST_LAT = 85;
const ZOOMS = { min: 2, max: 21 };

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const worldSize = (zoom) => 256 * 2 ** zoom;

/** A position on a world one unit wide, with x to the east and y to the south. */
export const toWorld = ([lon, lat]) => ({
  x: lon / 360,
  y: -Math.asinh(Math.tan(clamp(lat, -HIGHEST_LAT, HIGHEST_LAT) * RADIANS)) / (2 * Math.PI),
});

export const fromWorld = ({ x, y }) => [x * 360, Math.atan(Math.sinh(-2 * Math.PI * y)) / RADIANS];

export const metresPerDp = ({ center, zoom }) =>
  (EQUATOR_M * Math.cos(center[1] * RADIANS)) / worldSize(zoom);

export function toScreen({ center, zoom, width, height }, position) {
  const middle = toWorld(center);
  const { x, y } = toWorld(position);
  const size = worldSize(zoom);
  return { x: width / 2 + (x - middle.x) * size, y: height / 2 + (y - middle.y) * size };
}

export function fromScreen({ center, zoom, width, height }, { x, y }) {
  const middle = toWorld(center);
  const size = worldSize(zoom);
  return fromWorld({ x: middle.x + (x - width / 2) / size, y: middle.y + (y - height / 2) / size });
}

/** Whether a screen point lies at least `inset` inside the view's edges. */
export const isWithin = ({ width, height }, { x, y }, inset) =>
  x >= inset && y >= inset && x <= width - inset && y <= height - inset;

/** The view after dragging the ground by so many dp. */
export const panned = (view, dx, dy) => ({
  ...view,
  center: fromScreen(view, { x: view.width / 2 - dx, y: view.height / 2 - dy }),
});

/** The view so many zooms closer, with the ground under `about` staying where it is. */
export function zoomed(view, by, about = { x: view.width / 2, y: view.height / 2 }) {
  const closer = { ...view, zoom: clamp(view.zoom + by, ZOOMS.min, ZOOMS.max) };
  const { x, y } = toScreen(closer, fromScreen(view, about));
  return panned(closer, about.x - x, about.y - y);
}

/** The south-west and north-east corners around positions; none for none. */
export function cornersAround(positions) {
  if (positions.length === 0) return [];
  const edge = (pick, axis) =>
    positions.reduce((far, at) => pick(far, at[axis]), positions[0][axis]);
  return [Math.min, Math.max].map((pick) => [edge(pick, 0), edge(pick, 1)]);
}

/** The closest view of this size that shows both corners, clear of `margin` on each side. */
export function fitted(corners, { width, height }, margin) {
  const [from, to] = corners.map(toWorld);
  const size = Math.min(
    Math.max(1, width - margin.left - margin.right) / (to.x - from.x),
    Math.max(1, height - margin.top - margin.bottom) / (from.y - to.y),
  );
  const center = fromWorld({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
  const zoom = clamp(Math.log2(size / worldSize(0)), ZOOMS.min, ZOOMS.max);
  const view = { center, zoom, width, height };
  return panned(view, (margin.left - margin.right) / 2, (margin.top - margin.bottom) / 2);
}
