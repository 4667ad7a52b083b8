import { connectionOf } from './connection.js';
import { LOW_ENERGY_PCT, MIN_START_ENERGY_PCT } from './energy.js';
import { distanceM } from './geometry/frame.js';
import { FIX_LABELS, systemLevel } from './systems.js';

const CLEAR_DISTANCE_M = { min: 10, max: 500 };
const GOOD_FIX = { accuracyM: 25, ageMs: 15_000 };
const QUIET = 'No recent report';

const pass = (detail) => ({ result: 'pass', detail });
const warn = (detail) => ({ result: 'warn', detail });
const block = (detail) => ({ result: 'block', detail });

function connection({ machine, now }) {
  return connectionOf(machine, now) === 'online'
    ? pass('The machine is online')
    : block('The machine is not online');
}

function gnss({ machine, now }) {
  const level = systemLevel(machine, 'gnss', now);
  if (level === 'unknown') return block(QUIET);
  const { values, message } = machine.systems.gnss;
  if (values.fix !== 'rtk_fixed') {
    return block(`${FIX_LABELS[values.fix] ?? FIX_LABELS.none}: RTK fixed is needed`);
  }
  return level === 'ok' ? pass(FIX_LABELS.rtk_fixed) : warn(message);
}

/** A subsystem's own word; `serious` says what a fault or silence means for starting. */
const subsystem =
  (system, serious) =>
  ({ machine, now }) => {
    const level = systemLevel(machine, system, now);
    if (level === 'unknown') return serious(QUIET);
    const { message } = machine.systems[system];
    if (level === 'ok') return pass(message || 'Working');
    return (level === 'fault' ? serious : warn)(message || `Reports a ${level}`);
  };

function latch({ machine }) {
  return machine.estopLatched ? block('Latched. Reset it on the machine') : pass('Released');
}

function energy({ machine: { energyPct } }) {
  if (energyPct === null) return block('The level is unknown');
  const level = `${Math.floor(energyPct)}%`;
  if (energyPct < MIN_START_ENERGY_PCT) {
    return block(`${level}: at least ${MIN_START_ENERGY_PCT}% is needed`);
  }
  return energyPct < LOW_ENERGY_PCT ? warn(`${level}: running low`) : pass(level);
}

function free({ machine: { currentMissionId, startedBy }, mission }) {
  return currentMissionId && currentMissionId !== mission.id
    ? block(`${startedBy ?? 'Someone'} has started another mission on this machine`)
    : pass('No other mission is under way');
}

function route({ machine, mission }) {
  return machine.plans.includes(mission.hash)
    ? pass('Route and settings are on the machine')
    : block('Route and settings have not reached the machine yet');
}

const CHECKS = [
  ['connection', 'Connection', connection],
  ['gnss', 'GNSS', gnss],
  ['safety', 'Safety bumpers', subsystem('safety', block)],
  ['estop', 'Emergency stop', latch],
  ['energy', 'Fuel or battery', energy],
  ['free', 'Machine free', free],
  ['route', 'Route transfer', route],
  ['camera', 'Cameras', subsystem('camera', warn)],
  ['guidance', 'Guidance', subsystem('guidance', warn)],
  ['engine', 'Engine', subsystem('engine', warn)],
  ['hitch', 'Hitch', subsystem('hitch', warn)],
];

/**
 * The machine's readiness for a Start or Resume, as `{ id, label, result, detail }` rows whose
 * result is `pass`, `warn` or `block`. Takes `{ machine, mission, now }`.
 */
export const machineChecks = (situation) =>
  CHECKS.map(([id, label, check]) => ({ id, label, ...check(situation) }));

export const blockingChecks = (checks) => checks.filter(({ result }) => result === 'block');

/**
 * How far the operator stands from the machine, and whether that alone shows them clear of it.
 * `verdict` is `clear`, `tooClose`, `tooFar` or `unknown`; all but the first need a confirmation.
 */
export function operatorDistance(fix, machine) {
  if (!fix || machine.lat === null) return { verdict: 'unknown', distanceM: null };
  const metres = distanceM([machine.lon, machine.lat], fix.position);
  const judged = (verdict) => ({ verdict, distanceM: metres });
  const accuracyM = fix.accuracyM ?? Infinity;
  if (accuracyM > GOOD_FIX.accuracyM || fix.ageMs > GOOD_FIX.ageMs) return judged('unknown');
  if (metres - accuracyM < CLEAR_DISTANCE_M.min) return judged('tooClose');
  return judged(metres > CLEAR_DISTANCE_M.max ? 'tooFar' : 'clear');
}
