import { connectionOf } from '@swathline/domain/connection.js';
import { isLowOnEnergy } from '@swathline/domain/energy.js';
import { systemLevel, SYSTEMS } from '@swathline/domain/systems.js';
import { ALERT_TYPE_LABELS, SYSTEM_LABELS } from '../../constants/labels.js';
import { isUnconfirmed, overdueStop, selfPauseReason } from '../../utils/machineFacts.js';

function unconfirmedStop(machine, { emergencyStops, now }) {
  const unanswered =
    overdueStop(machine, now) || isUnconfirmed(emergencyStops[machine.id], machine);
  return unanswered && 'Emergency Stop is not confirmed';
}

function silentAtWork(machine, { link, now }) {
  const silent = link === 'live' && connectionOf(machine, now) !== 'online';
  return machine.currentMissionId && silent && 'Connection lost during a mission';
}

const latched = (machine) => machine.estopLatched && 'Emergency Stop is latched';

const pausedItself = (machine, { missions }) => selfPauseReason(missions[machine.currentMissionId]);

function systemFault(machine, { now }) {
  const system = SYSTEMS.find((name) => systemLevel(machine, name, now) === 'fault');
  return system && `${SYSTEM_LABELS[system].label}: ${machine.systems[system].message || 'fault'}`;
}

const lowEnergy = (machine) =>
  isLowOnEnergy(false, machine.energyPct) && ALERT_TYPE_LABELS.low_energy.label;

// The most urgent first.
const NEEDS = [
  { tone: 'fault', reasonFor: unconfirmedStop },
  { tone: 'fault', reasonFor: silentAtWork },
  { tone: 'fault', reasonFor: systemFault },
  { tone: 'warning', reasonFor: pausedItself },
  { tone: 'warning', reasonFor: latched },
  { tone: 'warning', reasonFor: lowEnergy },
];

/** Why a machine needs a person, as `{ rank, tone, reason }`, or null if it does not. */
export function attentionFor(machine, state) {
  const rank = NEEDS.findIndex(({ reasonFor }) => reasonFor(machine, state));
  if (rank < 0) return null;
  return { rank, tone: NEEDS[rank].tone, reason: NEEDS[rank].reasonFor(machine, state) };
}
