import { SPEED_KMH, WIDTH_M } from '@swathline/domain/missionConfig.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeValue } from '../../../src/utils/systemValues.js';
import { parseTypedNumber } from '@swathline/domain/typedNumber.js';
import { measuresIn } from '../../../src/utils/units.js';

const metric = measuresIn('metric');
const imperial = measuresIn('imperial');

test('7,5 and 7.5 are the same number, with or without spaces', () => {
  assert.deepEqual(['7,5', ' 7.5 ', '7.50'].map(parseTypedNumber), [7.5, 7.5, 7.5]);
});

test('text that is not plainly a number is never guessed at', () => {
  for (const text of ['', ' ', 'fast', '7 5', '7,5,1', '1e3', '0x10', '8 km/h']) {
    assert.ok(Number.isNaN(parseTypedNumber(text)), text);
    assert.ok(Number.isNaN(metric.speed.fromInput(text, null)), text);
  }
});

test('every kind of value is shown in the chosen units', () => {
  const expected = {
    speed: [8, '8.0 km/h', '5.0 mph'],
    width: [3, '3 m', '9.84 ft'],
    distance: [100, '100 m', '328 ft'],
    longDistance: [10, '10.0 km', '6.2 mi'],
    offset: [5.08, '5.1 cm', '2.0 in'],
    area: [10, '10.00 ha', '24.71 ac'],
    workRate: [2, '2.00 ha/h', '4.94 ac/h'],
    temperature: [100, '100 °C', '212 °F'],
    pressure: [2, '2.0 bar', '29.0 psi'],
    flow: [20, '20.0 L/h', '5.3 gal/h'],
  };
  for (const quantity of Object.keys(metric)) {
    const [value, ...texts] = expected[quantity];
    assert.deepEqual([metric[quantity](value), imperial[quantity](value)], texts);
  }
});

test('an unknown value shows as a dash, never as zero', () => {
  assert.equal(metric.area(null), '—');
  assert.equal(imperial.speed.number(undefined), '—');
  assert.equal(metric.width.toInput(null), '');
});

test('a value left untouched in an imperial form does not drift', () => {
  assert.equal(imperial.width.fromInput(imperial.width.toInput(3), 3), 3);
  assert.equal(imperial.width.fromInput('10', 3), 3.048);
});

test('typing a limit as it is shown is always allowed', () => {
  for (const format of [metric, imperial]) {
    for (const [measure, range] of [
      [format.speed, SPEED_KMH],
      [format.width, WIDTH_M],
    ]) {
      const { min, max } = measure.limits(range);
      assert.ok(measure.fromInput(String(min)) >= range.min);
      assert.ok(measure.fromInput(String(max)) <= range.max);
    }
  }
  assert.deepEqual(imperial.speed.limits(SPEED_KMH), { min: 0.32, max: 7.45 });
});

test("a subsystem's values get plain labels and units", () => {
  const shown = (...reading) => Object.values(describeValue(...reading, imperial)).join(': ');
  assert.equal(shown('fix', 'rtk_float'), 'Fix: RTK float');
  assert.equal(shown('satellites', 24), 'Satellites: 24');
  assert.equal(shown('correctionAgeS', 1.2), 'Correction age: 1.2 s');
  assert.equal(shown('coolantC', 90), 'Coolant: 194 °F');
  assert.equal(shown('frontBumper', 'not_pressed'), 'Front bumper: Not pressed');
});
