import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blockingChecks, machineChecks, operatorDistance } from '@swathline/domain/checklist.js';
import { dueCommands, whyNotMove } from '@swathline/domain/commands.js';
import { connectionOf } from '@swathline/domain/connection.js';
import { frameAt } from '@swathline/domain/geometry/frame.js';
import { systemLevel } from '@swathline/domain/systems.js';
import { aMachine, aMission, aSystem, NOW } from '../app/support/records.js';

const checksOf = (changes) =>
  machineChecks({ machine: aMachine(changes), mission: aMission(), now: NOW });
const system = (name, changes) => ({
  systems: { [name]: { ...aMachine().systems[name], ...changes } },
});

test('a machine is stale after 10 s and offline after 60 s', () => {
  const after = [10_000, 10_001, 60_000, 60_001].map((ms) => connectionOf(aMachine(), NOW + ms));
  assert.deepEqual(after, ['online', 'stale', 'stale', 'offline']);
});

test('a system with no update for 30 s is unknown', () => {
  assert.equal(systemLevel(aMachine(), 'hitch', NOW + 29_999), 'ok');
  assert.equal(systemLevel(aMachine(), 'hitch', NOW + 30_000), 'unknown');
});

test('a machine from the cache never looks live, whatever the clock says', () => {
  assert.equal(connectionOf(aMachine({ fromCache: true }), NOW), 'offline');
  assert.equal(systemLevel(aMachine({ fromCache: true }), 'gnss', NOW), 'unknown');
});

const BLOCKERS = [
  ['a float fix', 'gnss', system('gnss', { values: { fix: 'rtk_float' } })],
  ['an RTK fix that has gone quiet', 'gnss', system('gnss', { updatedAt: NOW - 30_000 })],
  ['a safety fault', 'safety', system('safety', { level: 'fault' })],
  ['a safety system never heard from', 'safety', { systems: { safety: undefined } }],
  ['under 10 % of fuel', 'energy', { energyPct: 9.9 }],
  ['an unknown fuel level', 'energy', { energyPct: null }],
  ['a stale connection', 'connection', { lastSeenAt: NOW - 11_000 }],
  ['a latched emergency stop', 'estop', { estopLatched: true }],
  ['another mission', 'free', { currentMissionId: 'other' }],
  ['a route that has not arrived', 'route', { plans: [] }],
];
for (const [what, id, changes] of BLOCKERS) {
  test(`${what} blocks Start`, () => {
    assert.deepEqual(
      blockingChecks(checksOf(changes)).map((check) => check.id),
      [id],
    );
  });
}

test('camera, guidance, engine and hitch faults and 10 % of fuel show but do not block', () => {
  const names = ['camera', 'guidance', 'engine', 'hitch'];
  const systems = Object.fromEntries(names.map((name) => [name, aSystem({ level: 'fault' })]));
  const shown = checksOf({ systems, energyPct: 10 }).filter(({ result }) => result !== 'pass');
  assert.deepEqual(
    shown.map(({ id, result }) => `${id} ${result}`),
    ['energy', ...names].map((id) => `${id} warn`),
  );
});

test('only a fresh, accurate fix 10 to 500 m away shows the operator clear', () => {
  const machine = aMachine();
  const { toPosition } = frameAt([machine.lon, machine.lat]);
  const at = (x, fix) =>
    operatorDistance({ position: toPosition({ x, y: 0 }), accuracyM: 3, ageMs: 0, ...fix }, machine)
      .verdict;
  assert.deepEqual(
    [at(9), at(12), at(14), at(499), at(501)],
    ['tooClose', 'tooClose', 'clear', 'clear', 'tooFar'],
  );
  assert.equal(at(100, { ageMs: 60_000 }), 'unknown');
  assert.equal(at(100, { accuracyM: 80 }), 'unknown');
  assert.equal(operatorDistance(null, machine).verdict, 'unknown');
});

test('a Start is refused when late, after a stop, for other settings or for a second time', () => {
  const why = (command, situation) =>
    whyNotMove(
      { kind: 'start', expiresAt: NOW + 1, stopCount: 0, hash: 'plan-a', ...command },
      { machine: aMachine(), mission: aMission(), waiting: [], now: NOW, ...situation },
    );
  assert.equal(why(), null);
  assert.match(why({ expiresAt: NOW }), /too long/);
  assert.match(why({}, { machine: aMachine({ stopCount: 1 }) }), /told to stop/);
  assert.match(why({}, { waiting: [{ kind: 'pause', expiresAt: NOW + 1 }] }), /told to stop/);
  assert.match(why({ hash: 'plan-b' }), /Day operator has changed/);
  const reserved = aMachine({ currentMissionId: 'drilling', startedBy: 'Night operator' });
  assert.match(why({}, { machine: reserved }), /Night operator has already started/);
  assert.match(why({ kind: 'resume' }), /not paused/);
});

test('a kit hears stops before motion, and nothing that has expired', () => {
  const waiting = [
    ['resume', 9],
    ['pause', 5],
    ['estop', 9],
  ].map(([kind, expiresAt], sentAt) => ({ kind, expiresAt, sentAt }));
  assert.deepEqual(
    dueCommands(waiting, 5).map(({ kind }) => kind),
    ['estop', 'resume'],
  );
});
