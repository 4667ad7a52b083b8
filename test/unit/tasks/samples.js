// Task files made up for the tests. Shapes are given in metres from the yard, as "x y, x y".
import assert from 'node:assert/strict';
import AdmZip from 'adm-zip';
import { readTasks } from '../../../functions/services/planner/readTasks.js';
import { fromYard } from '../../emulator/plots.js';

export const at = (corners) =>
  corners.split(',').map((pair) => fromYard(pair.trim().split(' ').map(Number)));

export const box = (x, y, width, height) =>
  at(`${x} ${y}, ${x + width} ${y}, ${x + width} ${y + height}, ${x} ${y + height}, ${x} ${y}`);

/** 2 ha, and a 0.04 ha pond in it. */
export const FIELD = box(0, 0, 200, 100);
export const POND = box(50, 40, 20, 20);

export const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });
export const lines = (...coordinates) => ({ type: 'MultiLineString', coordinates });
export const feature = (geometry, properties = null) => ({ type: 'Feature', properties, geometry });
export const collection = (...features) => ({ type: 'FeatureCollection', features });

export const withRoute = (route, boundary = FIELD) =>
  collection(feature(polygon(boundary)), feature(lines(...route), { role: 'path', widthM: 3 }));

/** A wavy route of 400 vertices a pass, over a field of its own. */
export function longRoute(passes) {
  const route = Array.from({ length: passes }, (_, pass) =>
    Array.from({ length: 400 }, (__, i) => fromYard([i * 2.5, 1.5 + pass * 3 + Math.sin(i / 9)])),
  );
  return { route, geojson: withRoute(route, box(0, 0, 997.5, passes * 3)) };
}

const points = (line) => line.map(([lon, lat]) => `<PNT A="2" C="${lat}" D="${lon}"/>`).join('\n');

export const lsg = (type, line, more = '') => `<LSG A="${type}" ${more}>${points(line)}</LSG>`;
export const pln = (type, ...rings) => `<PLN A="${type}">${rings.join('')}</PLN>`;
export const BOUNDARY = pln(1, lsg(1, FIELD));
export const pfd = (inside = BOUNDARY, id = 'PFD1', name = 'Mill Field') =>
  `<PFD A="${id}" C="${name}" D="999">${inside}</PFD>`;
export const tsk = (inside = '', more = '') =>
  `<TSK A="TSK1" B="Drill" E="PFD1" ${more}>${inside}</TSK>`;
export const taskData = (...elements) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<ISO11783_TaskData VersionMajor="4">\n${elements.join('\n')}\n</ISO11783_TaskData>\n`;

export function zipOf(files) {
  const zip = new AdmZip();
  for (const [path, content] of Object.entries(files)) zip.addFile(path, Buffer.from(content));
  return zip.toBuffer();
}

export const carrying = (content, id = 'export') => ({
  id,
  file: { base64: Buffer.from(content).toString('base64') },
});

export function onlyTask(entry) {
  const { tasks, skipped } = readTasks({ id: 'job', ...entry });
  assert.deepEqual([tasks.length, skipped], [1, []]);
  return tasks[0];
}

export function onlyReason(entry) {
  const { tasks, skipped } = readTasks({ id: 'job', ...entry });
  assert.deepEqual([tasks.length, skipped.length], [0, 1]);
  return skipped[0].reason;
}

export const hectaresOf = ({ field }) => Number(field.areaHa.toFixed(2));
