import { Refusal } from '@swathline/domain/refusal.js';
import { readField } from '../field.js';
import { nameOf, numberOf } from '../text.js';
import { childrenOf } from './parseXml.js';

// Attribute A of a polygon (PLN), a line string (LSG) and a point (PNT).
const BOUNDARY = ['1'];
const MAINFIELD_AND_HEADLAND = ['9', '10'];
// Water, building, road, obstacle, buffer zone and windbreak.
const KEEP_OUT_POLYGONS = ['3', '4', '5', '6', '11', '12'];
const INTERIOR_RING = '2';
const FENCE_AND_OBSTACLE_LINES = ['7', '9'];
const OBSTACLE_POINTS = ['5'];

export const childrenOfType = (element, tag, types) =>
  childrenOf(element, tag).filter(({ A: type }) => types.includes(type));

const positionOf = ({ C: north, D: east }) => [numberOf(east), numberOf(north)];

export const positionsOf = (lineString) => childrenOf(lineString, 'PNT').map(positionOf);

export const partfieldName = ({ A: id, B: code, C: designator }) =>
  nameOf(designator) ?? nameOf(code) ?? nameOf(id);

const linesOf = (lineStrings) => lineStrings.map(positionsOf).filter((line) => line.length > 0);

/**
 * Version 3 puts several outer rings in one polygon, and some terminals give each hole a polygon
 * of its own. Such holes belong to no one ring, and are `loose`.
 */
function ringsOf(polygon) {
  const rings = childrenOf(polygon, 'LSG');
  const outers = linesOf(rings.filter(({ A: type }) => type !== INTERIOR_RING));
  const holes = linesOf(rings.filter(({ A: type }) => type === INTERIOR_RING));
  return outers.length === 1
    ? { parts: [[...outers, ...holes]], loose: [] }
    : { parts: outers.map((outer) => [outer]), loose: holes };
}

const usesPointFile = ({ tag, J: fileName, children = [] }) =>
  tag === 'PNT' ? Boolean(fileName) : children.some(usesPointFile);

/** The field that a partfield (PFD) describes. Its declared area is ignored. */
export function readPartfield(partfield) {
  const name = partfieldName(partfield);
  if (childrenOf(partfield, 'PLN').some(usesPointFile)) {
    throw new Refusal(`The field “${name}” keeps its points in a binary file. Export them as XML.`);
  }
  const polygonsOf = (types) => childrenOfType(partfield, 'PLN', types).map(ringsOf);
  const polygons = [BOUNDARY, MAINFIELD_AND_HEADLAND]
    .map(polygonsOf)
    .find((found) => found.some(({ parts }) => parts.length > 0));
  if (!polygons) {
    throw new Refusal(`The field “${name}” has no boundary. Draw or record one, and export again.`);
  }
  const field = readField({
    polygons: polygons.flatMap(({ parts }) => parts),
    looseHoles: polygons.flatMap(({ loose }) => loose),
    areas: polygonsOf(KEEP_OUT_POLYGONS).flatMap(({ parts, loose }) =>
      parts.length > 0 ? parts : loose.map((ring) => [ring]),
    ),
    marks: [
      ...linesOf(childrenOfType(partfield, 'LSG', FENCE_AND_OBSTACLE_LINES)),
      ...childrenOfType(partfield, 'PNT', OBSTACLE_POINTS).map((point) => [positionOf(point)]),
    ],
  });
  return { ...field, name };
}
