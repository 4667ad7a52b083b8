import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  energyShortfall,
  addEnergyUse,
  energyPctPerKm,
  energyUsedPct,
  isLowOnEnergy,
} from '@swathline/domain/energy.js';
import { missionConfigSchema, widthMismatch } from '@swathline/domain/missionConfig.js';
import {
  MISSION_FILTERS,
  takesReports,
  whyNotDeletable,
  whyNotEditable,
} from '@swathline/domain/missionStates.js';
import { etaAt, progressPct } from '@swathline/domain/progress.js';
import { aMachine, aMission, NOW } from '../app/support/records.js';

const HOUR_MS = 3_600_000;
const square = (from, to) => [
  [from, from],
  [to, from],
  [to, to],
  [from, to],
  [from, from],
];
const boundary = [[square(1, 2), square(1.4, 1.6)], [square(3, 4)]];
const validate = (config) =>
  missionConfigSchema({ boundary }).validateSync(aMission({ config }).config);
const statesWhere = (holds) => MISSION_FILTERS.all.filter((state) => holds(aMission({ state })));
const atWork = (changes) => aMachine({ currentMissionId: 'drilling', areaDoneHa: 2, ...changes });

test('only drafts, ready missions and ended ones can be deleted', () => {
  assert.deepEqual(
    statesWhere((mission) => !whyNotDeletable(mission, aMachine())),
    ['draft', 'ready', 'completed', 'stopped', 'failed'],
  );
});

test('only drafts and ready missions can be changed', () => {
  assert.deepEqual(
    statesWhere((mission) => !whyNotEditable(mission, aMachine())),
    ['draft', 'ready'],
  );
});

test('a mission whose Start is on its way can be neither changed nor deleted', () => {
  assert.match(whyNotEditable(aMission(), atWork()), /being started/);
  assert.match(whyNotDeletable(aMission(), atWork()), /cannot be deleted/);
});

test('no report from a machine starts a draft or revives an ended mission', () => {
  assert.deepEqual(
    statesWhere(({ state }) => takesReports(state)),
    ['ready', 'starting', 'running', 'paused'],
  );
});

test('speed must be 0.5 to 12 km/h and width 0.5 to 40 m', () => {
  for (const speedKmh of [0.5, 12]) assert.equal(validate({ speedKmh }).speedKmh, speedKmh);
  for (const widthM of [0.5, 40]) assert.equal(validate({ widthM }).widthM, widthM);
  for (const speedKmh of [0.49, 12.01, null]) {
    assert.throws(() => validate({ speedKmh }), /between 0.5 km\/h and 12 km\/h/);
  }
  for (const widthM of [0.49, 40.01, null]) {
    assert.throws(() => validate({ widthM }), /between 0.5 m and 40 m/);
  }
});

test('a speed means the same with a comma, a point or spaces around it', () => {
  for (const speedKmh of ['7,5', ' 7.5 ', '7.50', '７．５'])
    assert.equal(validate({ speedKmh }).speedKmh, 7.5);
  for (const speedKmh of ['', '7 5', '7,5,1', '0x7', '1e1']) {
    assert.throws(() => validate({ speedKmh }), /Speed must be a number/);
  }
});

test('a chosen start point lies in any part of the field, but not in a hole', () => {
  const startingAt = (degrees) =>
    validate({ startMode: 'chosen', startLat: degrees, startLon: degrees });
  assert.equal(startingAt(1.2).startLat, 1.2);
  assert.equal(startingAt(3.5).startLat, 3.5);
  assert.throws(() => startingAt(1.5), /inside the field/);
  assert.throws(() => startingAt(2.5), /inside the field/);
  assert.throws(() => startingAt(null), /Tap the map/);
  assert.equal(validate({ startMode: 'nearest', startLat: 9, startLon: 9 }).startLat, null);
});

test('another width than the route was planned for leaves a gap or an overlap', () => {
  assert.deepEqual(widthMismatch(3, 2.5), { kind: 'gap', differenceM: 0.5 });
  assert.deepEqual(widthMismatch(3, 4), { kind: 'overlap', differenceM: 1 });
  assert.equal(widthMismatch(3, 3.004), null);
  assert.equal(widthMismatch(null, 3), null);
});

test('progress is area done over total area, and never above 100 %', () => {
  assert.equal(progressPct(aMission(), atWork()), 20);
  assert.equal(progressPct(aMission(), atWork({ areaDoneHa: 11 })), 100);
  assert.equal(progressPct(aMission({ id: 'other', areaDoneHa: 5 }), atWork()), 50);
});

test('8 ha left at 8 km/h and 5 m ends in two hours, unless paused or offline', () => {
  const running = aMission({ state: 'running' });
  assert.equal(etaAt(running, atWork(), NOW), NOW + 2 * HOUR_MS);
  assert.equal(etaAt(aMission({ state: 'paused' }), atWork(), NOW), null);
  assert.equal(etaAt(running, atWork(), NOW + 61_000), null);
});

test('fuel for 4 of the 8 ha left runs out in an hour, at 60 %', () => {
  assert.deepEqual(energyShortfall(aMission(), atWork({ energyPct: 16, energyPctPerKm: 2 })), {
    afterMs: HOUR_MS,
    atProgressPct: 60,
  });
  assert.equal(energyShortfall(aMission(), atWork({ energyPct: 40, energyPctPerKm: 2 })), null);
  assert.equal(energyShortfall(aMission(), atWork({ energyPct: 16 })), null);
});

test('consumption is known after 2 % and a kilometre, and filling up does not count', () => {
  const work = { usedPct: 1.5, areaHa: 0.5, widthM: 5 };
  const once = addEnergyUse({ pct: 0, km: 0 }, work);
  assert.equal(energyPctPerKm(once), null);
  assert.equal(energyPctPerKm(addEnergyUse(once, work)), 1.5);
  assert.equal(energyUsedPct(20, 95), null);
});

test('a gauge that sloshes around 15 % stays in one low-fuel episode', () => {
  let low = false;
  const seen = [16, 14.9, 15.4, null, 14.8, 90].map((pct) => (low = isLowOnEnergy(low, pct)));
  assert.deepEqual(seen, [false, true, true, true, true, false]);
});
