import { useMemo, useState } from 'react';
import { TARGET } from '../../constants/layout.js';
import { cornersAround, fitted, isWithin, toScreen, zoomed } from './view.js';

// Room for the buttons on the right, the scale bar below and, on a fleet's map, the names.
const FIELD_MARGIN = { top: 18, left: 18, bottom: 26, right: TARGET + 20 };
const MACHINE_MARGIN = { top: 28, left: 56, bottom: 52, right: TARGET + 64 };
const LEAST_SPAN_DEG = 0.008;
const FOLLOW_ZOOM = 18.5;

/** The corners around machines, moved out to a coarse grid so that the map holds still as they drive. */
function steadyCornersAround(positions) {
  const [from, to] = cornersAround(positions);
  const span = Math.max(to[0] - from[0], to[1] - from[1], LEAST_SPAN_DEG);
  const grid = 2 ** Math.ceil(Math.log2(span)) / 32;
  return [
    from.map((degrees) => (Math.round(degrees / grid) - 1) * grid),
    to.map((degrees) => (Math.round(degrees / grid) + 1) * grid),
  ];
}

function overview(field, positions, size) {
  const fieldView = field.length > 0 ? fitted(field, size, FIELD_MARGIN) : null;
  const shown = (position) => fieldView && isWithin(fieldView, toScreen(fieldView, position), 0);
  if (positions.every(shown)) return fieldView;
  return fitted(cornersAround([...field, ...steadyCornersAround(positions)]), size, MACHINE_MARGIN);
}

/**
 * Where a map looks: at everything, at the machine it follows, or where the user moved it. `view`
 * is null while there is nothing to show. With `follow` the overview also keeps the machine in sight.
 */
export function useMapView({ boundary, machines, follow, size }) {
  const [chosen, setChosen] = useState(null);
  const field = useMemo(() => cornersAround(boundary?.flat(2) ?? []), [boundary]);
  const positions = follow || !boundary ? machines.map(({ position }) => position) : [];

  function viewFor(choice) {
    const center = choice?.following ? positions[0] : choice?.center;
    return center ? { center, zoom: choice.zoom, ...size } : overview(field, positions, size);
  }

  const view = viewFor(chosen);
  const following = Boolean(chosen?.following);
  return {
    view,
    following,
    fit: () => setChosen(null),
    move: (change) => setChosen((choice) => change(viewFor(choice))),
    zoomBy: (by) => setChosen({ ...zoomed(view, by), following }),
    toggleFollowing: () =>
      setChosen(following ? null : { following: true, zoom: Math.max(view.zoom, FOLLOW_ZOOM) }),
  };
}
