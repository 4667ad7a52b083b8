import { FIX_LABELS } from '@swathline/domain/systems.js';

const plain = (value) => String(Number(value.toFixed(2)));
const fixedUnit = (unit) => (value) => `${plain(value)}${unit}`;
const converted = (quantity) => (value, format) => format[quantity](value);

// The kit protocol has each value's name end with its unit.
const UNIT_ENDINGS = new Map([
  ['S', fixedUnit(' s')],
  ['H', fixedUnit(' h')],
  ['V', fixedUnit(' V')],
  ['Pct', fixedUnit('%')],
  ['Deg', fixedUnit('°')],
  ['Rpm', fixedUnit(' rpm')],
  ['C', converted('temperature')],
  ['M', converted('width')],
  ['Cm', converted('offset')],
  ['Kmh', converted('speed')],
  ['Bar', converted('pressure')],
  ['Lph', converted('flow')],
]);

function sentenceOf(words) {
  const text = words.join(' ').toLowerCase();
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function readableText(name, text) {
  if (name === 'fix' && Object.hasOwn(FIX_LABELS, text)) return FIX_LABELS[text];
  return /^[a-z_]+$/.test(text) ? sentenceOf(text.split('_')) : text;
}

/** A subsystem's value as `{ label, value }`: `coolantC` of 88 is "Coolant", "88 °C". */
export function describeValue(name, value, format) {
  const words = name.split(/(?=[A-Z])/);
  if (typeof value === 'string') {
    return { label: sentenceOf(words), value: readableText(name, value) };
  }
  const withUnit = words.length > 1 && UNIT_ENDINGS.get(words.at(-1));
  return withUnit
    ? { label: sentenceOf(words.slice(0, -1)), value: withUnit(value, format) }
    : { label: sentenceOf(words), value: plain(value) };
}
