import { parseTypedNumber } from '@swathline/domain/typedNumber.js';

const METRES_PER_FOOT = 0.3048;
const KM_PER_MILE = 1.609344;
const HECTARES_PER_ACRE = 0.40468564224;

// Everything is stored metric. `size` is one imperial unit in metric; `zero` is metric zero in it.
const QUANTITIES = {
  speed: { metric: 'km/h', imperial: 'mph', size: KM_PER_MILE, digits: 1 },
  width: { metric: 'm', imperial: 'ft', size: METRES_PER_FOOT, digits: 2, trimmed: true },
  distance: { metric: 'm', imperial: 'ft', size: METRES_PER_FOOT, digits: 0 },
  longDistance: { metric: 'km', imperial: 'mi', size: KM_PER_MILE, digits: 1 },
  offset: { metric: 'cm', imperial: 'in', size: 2.54, digits: 1 },
  area: { metric: 'ha', imperial: 'ac', size: HECTARES_PER_ACRE, digits: 2 },
  workRate: { metric: 'ha/h', imperial: 'ac/h', size: HECTARES_PER_ACRE, digits: 2 },
  temperature: { metric: '°C', imperial: '°F', size: 5 / 9, zero: 32, digits: 0 },
  pressure: { metric: 'bar', imperial: 'psi', size: 0.0689475729, digits: 1 },
  flow: { metric: 'L/h', imperial: 'gal/h', size: 3.785411784, digits: 1 },
};

const INPUT_DIGITS = 2;
export const NO_VALUE = '—';

function measure(quantity, units) {
  const { size = 1, zero = 0 } = units === 'imperial' ? quantity : {};
  const unit = quantity[units];
  const convert = (metric) => metric / size + zero;
  const rounded = (metric, digits) => Number(convert(metric).toFixed(digits));
  const toInput = (metric) => (metric == null ? '' : String(rounded(metric, INPUT_DIGITS)));

  function number(metric) {
    if (!Number.isFinite(metric)) return NO_VALUE;
    const value = rounded(metric, quantity.digits);
    return quantity.trimmed ? String(value) : value.toFixed(quantity.digits);
  }

  const withUnit = (metric) => (Number.isFinite(metric) ? `${number(metric)} ${unit}` : NO_VALUE);

  return Object.assign(withUnit, {
    unit,
    number,
    toInput,
    /** Typed text as a metric value. Text that still shows `stored` gives it back exactly. */
    fromInput(text, stored) {
      const typed = parseTypedNumber(text);
      return typed === parseTypedNumber(toInput(stored)) ? stored : (typed - zero) * size;
    },
    /** Metric limits as shown, rounded inwards so that typing either one is valid. */
    limits({ min, max }) {
      const scale = 10 ** INPUT_DIGITS;
      return {
        min: Math.ceil(convert(min) * scale) / scale,
        max: Math.floor(convert(max) * scale) / scale,
      };
    },
  });
}

/** For each quantity, a function from a metric value to text in `units`, with helpers for inputs. */
export function measuresIn(units) {
  return Object.fromEntries(
    Object.entries(QUANTITIES).map(([name, quantity]) => [name, measure(quantity, units)]),
  );
}
