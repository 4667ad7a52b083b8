import { COMMAND_TIMEOUT_MS, movesMachine } from '@swathline/domain/commands.js';
import { deliverCommand, prepareEmergencyStop } from '../services/commands.js';

const NOT_SENT = { status: 'rejected', reason: 'This phone is offline. Nothing was sent.' };

export function commandActions({ get, setIn, services, time }) {
  async function send(map, request) {
    const { machineId, kind, missionId } = request;
    const id = services.newId();
    const moves = movesMachine(kind);
    const deadline = moves ? time.earliest() + COMMAND_TIMEOUT_MS : null;
    // On its way before anything is drawn. A stop is tried even if the phone seems to be offline.
    const delivery =
      moves && get().link !== 'live'
        ? NOT_SENT
        : deliverCommand(services.api, { ...request, id, deadline });

    const pending = { id, kind, missionId, status: 'pending', reason: null, sentAt: time.now() };
    setIn(map, machineId, pending);
    const command = { ...pending, ...(await delivery) };
    if (get()[map][machineId] === pending) setIn(map, machineId, command);
    return command;
  }

  const currentMission = (machineId) => get().machines[machineId]?.currentMissionId ?? null;

  return {
    /** Start and Resume take the `hash` and `stopCount` that the operator was looking at. */
    sendCommand: (
      machineId,
      kind,
      { missionId = currentMission(machineId), hash, stopCount } = {},
    ) => send('commands', { machineId, kind, missionId, hash, stopCount }),
    prepareEmergencyStop: () => prepareEmergencyStop(services.api),
    emergencyStop: (machineId) =>
      send('emergencyStops', { machineId, kind: 'estop', missionId: currentMission(machineId) }),
    dismissCommand: (machineId) => setIn('commands', machineId, null),
    dismissEmergencyStop: (machineId) => setIn('emergencyStops', machineId, null),
  };
}
