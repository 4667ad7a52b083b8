import { whyNotDeletable } from '@swathline/domain/missionStates.js';
import { LONG_TIMEOUT_MS } from './waits.js';

export function missionActions({ get, setIn, call, read }, { records }) {
  const kept = (mission) => {
    records.take('missions', [mission]);
    return mission;
  };

  return {
    async importTasks(machineId) {
      const { missions, ...result } = await call('importTasks', { machineId }, LONG_TIMEOUT_MS);
      records.take('missions', missions);
      return result;
    },

    saveMission: ({ id, sourceHash }, config) =>
      call('saveMission', { missionId: id, sourceHash, config }, LONG_TIMEOUT_MS).then(kept),

    copyMission: (request) => call('copyMission', request, LONG_TIMEOUT_MS).then(kept),

    /** Takes the mission off the list at once, and puts it back if the server does not delete it. */
    async deleteMission(id) {
      const mission = get().missions[id];
      if (!mission) return;
      const reason = whyNotDeletable(mission, get().machines[mission.machineId]);
      if (reason) throw new Error(reason);
      setIn('deleting', id, mission);
      setIn('missions', id, null);
      try {
        kept(await call('deleteMission', { id }));
      } catch (error) {
        // The stream may have brought word of the deletion although its answer was lost.
        const restored = get().deleting[id];
        if (!restored) return;
        setIn('deleting', id, null);
        setIn('missions', id, restored);
        throw error;
      }
    },

    async loadReport(missionId) {
      const { mission, reportJson } = await read('getReport', { missionId });
      kept(mission);
      return JSON.parse(reportJson);
    },
  };
}
