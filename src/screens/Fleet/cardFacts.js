import { connectionOf } from '@swathline/domain/connection.js';
import { LOW_ENERGY_PCT } from '@swathline/domain/energy.js';
import { progressPct } from '@swathline/domain/progress.js';
import { formatPercent } from '../../utils/format.js';
import { attentionFor } from './attention.js';

function energyIcon(energyPct) {
  if (energyPct === null) return 'help-circle-outline';
  if (energyPct > 75) return 'battery-full';
  return energyPct >= LOW_ENERGY_PCT ? 'battery-half' : 'battery-dead';
}

/** Only what a card shows, as plain values, so that a point which changes none of it draws nothing. */
export function cardFacts(state, machineId) {
  const machine = state.machines[machineId];
  if (!machine) return null;
  const mission = state.missions[machine.currentMissionId];
  const online = connectionOf(machine, state.now) === 'online';

  return {
    name: machine.name,
    model: machine.model,
    online,
    silentSince: online ? null : machine.lastSeenAt,
    energy: formatPercent(machine.energyPct),
    energyIcon: energyIcon(machine.energyPct),
    missionName: mission?.name,
    missionState: mission?.state,
    percent: mission && Math.floor(progressPct(mission, machine)),
    ...attentionFor(machine, state),
  };
}
