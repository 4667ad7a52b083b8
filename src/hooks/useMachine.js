import { connectionOf, hasLivePosition } from '@swathline/domain/connection.js';
import { useAppState } from './useApp.js';

export const useMachine = (id) => useAppState((state) => state.machines[id]);

export const useMission = (id) => useAppState((state) => state.missions[id]);

export const useConnection = (id) =>
  useAppState((state) => connectionOf(state.machines[id], state.now));

export const useHasLivePosition = (id) =>
  useAppState((state) => hasLivePosition(state.machines[id], state.now));

/** The gate for every control but Emergency Stop: both this phone and the machine are heard. */
export const useIsReachable = (id) =>
  useAppState(
    (state) => state.link === 'live' && connectionOf(state.machines[id], state.now) === 'online',
  );

/** The Start, Pause, Resume or Stop that this phone last sent for the mission, if any. */
export const useLastCommand = (mission) =>
  useAppState((state) => {
    const command = state.commands[mission.machineId];
    return command?.missionId === mission.id ? command : null;
  });
