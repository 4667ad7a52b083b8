import { nameOf, numberOf } from '../text.js';
import { childrenOf } from './parseXml.js';

// ISO 11783-11 identifiers, in millimetres: actual, default and maximum working width.
const WIDTHS = [0x43, 0x44, 0x46];
const SIDEWAYS_OFFSET = 0x87;
// Attribute C of a device element (DET).
const SECTION = '4';
const DEEPEST_NESTING = 8;

/** A device's elements as trees, each with the values that it declares (DPT) or logged (DLV). */
function elementTrees(device, logged) {
  const properties = new Map(childrenOf(device, 'DPT').map((property) => [property.A, property]));
  const byObjectId = new Map();
  for (const element of childrenOf(device, 'DET')) {
    const { A: id, B: objectId, C: type, F: parentId } = element;
    const declared = childrenOf(element, 'DOR').flatMap(({ A }) => properties.get(A) ?? []);
    const pairs = [
      ...declared.map(({ B, C }) => [B, C]),
      ...logged.filter(({ C: elementId }) => elementId === id).map(({ A, B }) => [A, B]),
    ];
    const values = new Map(pairs.map(([ddi, value]) => [parseInt(ddi, 16), numberOf(value)]));
    byObjectId.set(objectId, { type, parentId, values, parts: [] });
  }
  const roots = [];
  for (const node of byObjectId.values())
    (byObjectId.get(node.parentId)?.parts ?? roots).push(node);
  return roots;
}

/** Sections lie side by side. Booms do only if their offsets differ; otherwise they share ground. */
function widthAcross(parts, depth = 0) {
  if (depth > DEEPEST_NESTING) return 0;
  let sections = 0;
  let [left, right] = [Infinity, -Infinity];
  for (const { type, values, parts: inner } of parts) {
    const own = WIDTHS.map((ddi) => values.get(ddi)).find((mm) => mm > 0);
    const width = own ?? widthAcross(inner, depth + 1);
    const offset = values.get(SIDEWAYS_OFFSET) || 0;
    if (type === SECTION) {
      sections += width;
    } else if (width > 0) {
      left = Math.min(left, offset - width / 2);
      right = Math.max(right, offset + width / 2);
    }
  }
  return Math.max(sections, right - left);
}

/** The widest device that a task allocates (DAN) or connects (CNN), if any has a width. */
export function implementFor(task, find) {
  const ids = new Set([
    ...childrenOf(task, 'DAN').map(({ C }) => C),
    ...childrenOf(task, 'CNN').flatMap(({ A, C }) => [A, C]),
  ]);
  // A logged actual width is only that of the sections that were on at the time.
  const logged = childrenOf(task, 'TIM')
    .flatMap((time) => childrenOf(time, 'DLV'))
    .filter(({ A: ddi }) => WIDTHS.slice(1).includes(parseInt(ddi, 16)));
  return [...ids]
    .flatMap((id) => find('DVC', id) ?? [])
    .map((device) => {
      const name = nameOf(device.B) ?? 'Implement';
      const widthM = widthAcross(elementTrees(device, logged)) / 1000;
      // D is the device's ISOBUS name, which unlike its id is the same in every file.
      return { id: `${nameOf(device.D) ?? name}:${widthM}`, name, widthM };
    })
    .filter(({ widthM }) => widthM > 0)
    .sort((a, b) => b.widthM - a.widthM)[0];
}
