import { COMMAND_TIMEOUT_MS } from '@swathline/domain/commands.js';
import {
  addEnergyUse,
  energyUsedPct,
  isLowOnEnergy,
  LOW_ENERGY_PCT,
} from '@swathline/domain/energy.js';

function warn({ events, machine, live }, type, severity, text) {
  events.push({ type, severity, text, missionId: machine.currentMissionId, ts: live.lastSeenAt });
}

function followEnergy(visit, state) {
  const { live, machine } = visit;
  const low = isLowOnEnergy(live.lowEnergy, state.energyPct);
  if (low && !live.lowEnergy) {
    warn(visit, 'low_energy', 'warning', `Fuel or battery is below ${LOW_ENERGY_PCT}%`);
  }
  live.lowEnergy = low;

  if (state.mission?.id !== live.mission?.id) {
    live.missionEnergyPct = null;
    return;
  }
  const usedPct = energyUsedPct(live.energyPct, state.energyPct);
  if (usedPct === null || state.mission?.id !== machine.currentMissionId) return;
  live.missionEnergyPct = (live.missionEnergyPct ?? 0) + usedPct;
  live.energyUse = addEnergyUse(live.energyUse, {
    usedPct,
    areaHa: state.mission.areaDoneHa - live.mission.areaDoneHa,
    widthM: machine.run.widthM,
  });
}

function followEmergencyStop(visit) {
  const { machine, live, changeMachine } = visit;
  const stop = machine.unconfirmedStop;
  if (!stop || live.lastSeenAt < stop.sentAt) return;
  if (live.estopLatched) {
    changeMachine({ unconfirmedStop: null });
  } else if (!stop.alerted && live.lastSeenAt > stop.sentAt + COMMAND_TIMEOUT_MS) {
    changeMachine({ unconfirmedStop: { ...stop, alerted: true } });
    warn(visit, 'fault', 'critical', 'An Emergency Stop was sent, but the machine has not latched');
  }
}

/** Takes a state that is newer than any heard before. */
export function takeState(visit, state) {
  const { live, machine, now } = visit;
  // A post that was held up on the way is as old as its stamp, however lately it came.
  live.lastSeenAt = Math.max(live.lastSeenAt ?? 0, Math.min(now, state.ts));
  followEnergy(visit, state);

  const { boot, seq, energyPct, stopCount, estopLatched, mission, plans } = state;
  Object.assign(live, { energyPct, stopCount, estopLatched, mission, plans });
  live.heard.state = { boot, seq };
  for (const [name, status] of state.systems) {
    live.systems[name] = { ...status, updatedAt: live.lastSeenAt };
  }
  for (const { id } of machine.cameras) {
    if (Object.hasOwn(state.cameras, id)) live.cameras[id] = state.cameras[id];
  }
  followEmergencyStop(visit);
}
