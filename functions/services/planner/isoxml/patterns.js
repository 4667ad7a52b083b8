import { frameAt } from '@swathline/domain/geometry/frame.js';
import { nameOf, numberOf } from '../text.js';
import { childrenOf } from './parseXml.js';
import { childrenOfType, positionsOf } from './partfield.js';

const GUIDANCE_LINES = ['5'];
// Attribute C of a guidance pattern (GPN). Type 1 is a plain AB line.
const POINT_AND_HEADING = '2';
const SHAPES = new Map([
  ['3', 'curved'],
  ['4', 'a pivot'],
  ['5', 'a spiral'],
]);
const HEADING_LINE_M = 500;

const moved = (position, x, y) => frameAt(position).toPosition({ x, y });

const fromLineString = (lineString) => ({
  name: nameOf(lineString?.B),
  line: positionsOf(lineString),
  widthM: numberOf(lineString?.C) / 1000,
});

function fromPattern(pattern, group) {
  const { A: id, B: designator, C: type, G: headingDeg } = pattern;
  const { name, line, widthM } = fromLineString(childrenOf(pattern, 'LSG')[0]);
  const heading = (numberOf(headingDeg) * Math.PI) / 180;
  if (type === POINT_AND_HEADING && line.length === 1 && Number.isFinite(heading)) {
    line.push(
      moved(line[0], HEADING_LINE_M * Math.sin(heading), HEADING_LINE_M * Math.cos(heading)),
    );
  }
  return {
    id,
    groupId: group.A,
    name: nameOf(designator) ?? name ?? nameOf(group.B),
    shape: SHAPES.get(type),
    line,
    widthM,
  };
}

/** The guidance patterns allocated to a task (GAN), with their shift, or else all of its field's. */
export function patternsFor(task, partfield) {
  const all = [
    ...childrenOf(partfield, 'GGP').flatMap((group) =>
      childrenOf(group, 'GPN').map((pattern) => fromPattern(pattern, group)),
    ),
    // Version 3 has no patterns, only lines.
    ...childrenOfType(partfield, 'LSG', GUIDANCE_LINES).map(fromLineString),
  ];
  const allocation = childrenOf(task, 'GAN').at(-1);
  const group = all.filter(({ groupId }) => groupId && groupId === allocation?.A);
  if (group.length === 0) return all;

  const { B: patternId, C: eastMm, D: northMm } = childrenOf(allocation, 'GST').at(-1) ?? {};
  const [east, north] = [eastMm, northMm].map((mm) => numberOf(mm) / 1000 || 0);
  const named = group.filter(({ id }) => id === patternId);
  return (named.length > 0 ? named : group).map((pattern) => ({
    ...pattern,
    line: pattern.line.map((position) => moved(position, east, north)),
  }));
}
