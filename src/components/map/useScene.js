import { drawTrail } from '@swathline/domain/trail/drawing.js';
import { useMemo } from 'react';
import { machineMarkers } from './machineMarkers.js';
import { routeDetail, tilesUnder } from './routeDetail.js';
import { metresPerDp } from './view.js';

const BOUNDARY_WEIGHT = 2;
const PLACES = { startPoint: 'Start point', operator: 'Your position', hazard: 'Where it paused' };

const hasShapes = ({ polygons, lines }) => (polygons ?? lines)?.length > 0;
const sheet = (...layers) => layers.flat().filter(hasShapes);
const swathLayer = ({ n = 'open', swath }) => ({
  id: `swath ${n}`,
  kind: 'swath',
  polygons: swath,
});
const trailLayer = ({ n = 'open', lines }, weight) => ({
  id: `trail ${n}`,
  kind: 'trail',
  lines,
  weight,
});

/** Lines get finer as passes draw closer together, so that they never hide the swath. */
function lineWeight(widthM, view) {
  const passDp = widthM / metresPerDp(view);
  if (passDp < 5) return 0.5;
  return passDp < 14 ? 1 : 1.5;
}

function earlierLayers(trail, run) {
  const { sealed, open } = drawTrail(trail);
  return [...sealed, open]
    .map(swathLayer)
    .map((layer) => ({ ...layer, id: `${run} ${layer.id}`, kind: 'earlierSwath' }));
}

/**
 * What a map shows, for either renderer: `sheets` of layers from the ground up, then the `live`
 * sheet that changes with every point, then `markers`. A layer has a `kind` that names its colour,
 * and `polygons` or `lines`. Whatever has not changed keeps its identity, and so is not redrawn.
 */
export function useScene(content, view) {
  const { boundary, route, ground, trail, earlierTrails, machines, named } = content;
  const widthM = content.widthM || trail?.widthM || Infinity;
  const weight = lineWeight(widthM, view);
  const { level, left, right, top, bottom } = tilesUnder(view);
  const { sealed, open } = useMemo(() => (trail ? drawTrail(trail) : {}), [trail]);

  const field = useMemo(
    () => sheet({ id: 'field', kind: 'field', polygons: boundary }),
    [boundary],
  );
  const plan = useMemo(() => {
    const lines = route && routeDetail(route, widthM, { level, left, right, top, bottom });
    return sheet({ id: 'route', kind: 'route', lines, weight });
  }, [route, widthM, weight, level, left, right, top, bottom]);
  const measured = useMemo(
    () =>
      sheet(Object.entries(ground ?? {}).map(([kind, polygons]) => ({ id: kind, kind, polygons }))),
    [ground],
  );
  const earlier = useMemo(
    () => sheet(...(earlierTrails ?? []).map(earlierLayers)),
    [earlierTrails],
  );
  const worked = useMemo(
    () =>
      sealed
        ? sheet(
            sealed.map(swathLayer),
            sealed.map((piece) => trailLayer(piece, weight)),
          )
        : [],
    [sealed, weight],
  );
  const edge = useMemo(
    () =>
      sheet({ id: 'boundary', kind: 'boundary', lines: boundary?.flat(), weight: BOUNDARY_WEIGHT }),
    [boundary],
  );

  const places = Object.entries(PLACES)
    .map(([kind, label]) => ({ id: kind, kind, label, position: content[kind] }))
    .filter(({ position }) => position);
  return {
    sheets: { field, plan, measured, earlier, worked, edge },
    live: open ? sheet(swathLayer(open), trailLayer(open, weight)) : [],
    markers: [...places, ...machineMarkers(machines, view, named)],
  };
}
