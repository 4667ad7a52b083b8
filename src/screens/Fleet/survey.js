import { connectionOf, hasLivePosition } from '@swathline/domain/connection.js';
import { shallow } from 'zustand/vanilla/shallow';
import { markerOf } from '../../utils/machineFacts.js';
import { attentionFor } from './attention.js';

// A field comes with its whole route, and among more than these each would be a speck.
const MOST_MAPPED_FIELDS = 12;

/**
 * A selector that walks the whole fleet. It runs again each second and when a mission or the fleet
 * itself changes, but not for every point from every machine.
 */
function fleetWide(select) {
  let seen;
  let result;
  return (state) => {
    const inputs = [Math.floor(state.now / 1000), state.machineIds, state.missions, state.link];
    if (!shallow(inputs, seen)) {
      seen = inputs;
      const machines = state.machineIds.map((id) => state.machines[id]);
      const next = select(machines, state);
      if (!shallow(next, result)) result = next;
    }
    return result;
  };
}

const idsOf = (machines) => machines.map(({ id }) => id);

export const selectNeedyIds = fleetWide((machines, state) =>
  idsOf(
    machines
      .map((machine) => ({ id: machine.id, need: attentionFor(machine, state) }))
      .filter(({ need }) => need)
      .sort((a, b) => a.need.rank - b.need.rank),
  ),
);

export const selectWorkingIds = fleetWide((machines, { missions }) =>
  idsOf(
    machines.filter(({ currentMissionId }) =>
      ['starting', 'running'].includes(missions[currentMissionId]?.state),
    ),
  ),
);

export const selectOnlineCount = fleetWide(
  (machines, { now }) =>
    machines.filter((machine) => connectionOf(machine, now) === 'online').length,
);

export const selectMarkers = fleetWide((machines, { now }) =>
  machines.flatMap((machine) => markerOf(machine, hasLivePosition(machine, now))),
);

/** One current mission for each field that the map should draw. */
export const selectMappedMissions = fleetWide((machines, { missions }) => {
  const current = machines.flatMap(({ currentMissionId }) => missions[currentMissionId] ?? []);
  const byField = new Map(current.map((mission) => [mission.fieldId, mission]));
  return byField.size > MOST_MAPPED_FIELDS ? [] : [...byField.values()];
});

/** By machine id, the words that a search can find it by. */
export const selectSearchTexts = fleetWide((machines, { missions }) =>
  Object.fromEntries(
    machines.map(({ id, name, model, currentMissionId }) => {
      const mission = missions[currentMissionId];
      return [id, [name, model, mission?.name, mission?.fieldName].join('\n').toLowerCase()];
    }),
  ),
);
