// The difference between two JSON values, as small as JSON allows:
//   0              nothing changed
//   a number       add it
//   an array       the differences of an object's fields, by position; unchanged ones at the end are left off
//   { to: value }  anything else

const isObject = (value) => value !== null && typeof value === 'object';
const tidy = (number) => Number(number.toFixed(4));

function sameShape(a, b) {
  if (!isObject(a) || !isObject(b) || Array.isArray(a) !== Array.isArray(b)) return false;
  const [keysA, keysB] = [Object.keys(a), Object.keys(b)];
  return keysA.length === keysB.length && keysA.every((key, index) => key === keysB[index]);
}

export function deltaBetween(before, after) {
  if (before === after) return 0;
  if (typeof before === 'number' && typeof after === 'number') {
    const step = tidy(after - before);
    if (step !== 0 && tidy(before + step) === after) return step;
  }
  if (!sameShape(before, after)) return { to: after };
  const deltas = Object.keys(after).map((key) => deltaBetween(before[key], after[key]));
  while (deltas.at(-1) === 0) deltas.pop();
  return deltas.length ? deltas : 0;
}

/** Whatever did not change keeps its identity. */
export function applyDelta(before, delta = 0) {
  if (delta === 0) return before;
  if (typeof delta === 'number') return tidy(before + delta);
  if (!Array.isArray(delta)) return delta.to;
  if (Array.isArray(before)) return before.map((item, index) => applyDelta(item, delta[index]));
  const after = { ...before };
  const keys = Object.keys(before);
  delta.forEach((change, index) => (after[keys[index]] = applyDelta(before[keys[index]], change)));
  return after;
}
