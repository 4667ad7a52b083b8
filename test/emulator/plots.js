import { frameAt } from '@swathline/domain/geometry/frame.js';
import { randomUUID } from 'node:crypto';

/** Where made-up farms lie, and where their machines stand at first: open land in a polder. */
export const YARD = [5.668, 52.493];

const { toPosition } = frameAt(YARD);

/** The position `x` metres east and `y` metres north of the yard. */
export const fromYard = ([x, y]) => toPosition({ x, y }).map((deg) => Number(deg.toFixed(7)));

/** A GeoJSON polygon from open rings in metres, the outer one first. */
export const polygonOf = (...rings) => ({
  type: 'Polygon',
  coordinates: rings.map((ring) => [...ring, ring[0]].map(fromYard)),
});

// prettier-ignore
const PLOT = polygonOf([[0, 0], [160, 0], [150, 62], [0, 54]]);

/** A planner entry, by default for 0.9 ha beside the yard: about 15 minutes of work. */
export const plotTask = (fields) => ({
  id: randomUUID(),
  name: 'Harrow the plot',
  field: { id: 'plot', name: 'Yard Plot' },
  implement: { id: 'harrow', name: 'Disc harrow', widthM: 6 },
  geojson: PLOT,
  ...fields,
});
