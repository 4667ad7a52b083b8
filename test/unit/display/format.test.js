import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  compassPoint,
  formatAge,
  formatDuration,
  formatMoment,
  formatPercent,
  formatTime,
} from '../../../src/utils/format.js';

const HOUR = 3_600_000;
const NOON = new Date(2027, 3, 12, 12).getTime();

test('a job does not read 100% until it is done', () => {
  assert.deepEqual([99.9, 100, 0.29 * 100, null].map(formatPercent), ['99%', '100%', '29%', '—']);
});

test('a duration is told in its largest useful units', () => {
  assert.deepEqual([-5, 45_000, 0.2 * HOUR, 3.1 * HOUR, 140 * HOUR, null].map(formatDuration), [
    '0 s',
    '45 s',
    '12 min',
    '3 h 06 min',
    '140 h',
    '—',
  ]);
});

test('an age runs from just now to days, and a machine never heard from says so', () => {
  const ages = [NOON + 500, NOON - 12_000, NOON - 50 * HOUR, null].map((at) => formatAge(at, NOON));
  assert.deepEqual(ages, ['just now', '12 s ago', '2 days ago', 'never']);
});

test('a time names its day only when that is not today', () => {
  assert.equal(formatMoment(NOON + HOUR, NOON), formatTime(NOON + HOUR));
  assert.notEqual(formatMoment(NOON + 25 * HOUR, NOON), formatTime(NOON + HOUR));
});

test('a heading just short of 360° is north', () => {
  assert.deepEqual([0, 90, 224, 359].map(compassPoint), ['N', 'E', 'SW', 'N']);
});
