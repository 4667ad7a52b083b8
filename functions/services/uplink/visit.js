import { machineDocs } from '../../models/machines.js';

/**
 * Reads a machine's documents for the steps of one change to share. The steps alter `live` in
 * place, and collect in `events` whatever should become an alert.
 */
export async function beginVisit(tx, farm, machineId, neededLater = []) {
  const [machine, live, mailbox] = await tx.read(...machineDocs(farm, machineId), ...neededLater);
  return {
    tx,
    farm,
    machine,
    live,
    mailbox,
    now: Date.now(),
    events: [],
    changeMachine(fields) {
      Object.assign(machine, fields);
      tx.update(farm.machine(machineId), fields);
    },
    /** A kit has a say over its own machine's missions only. */
    async ownMission(id) {
      const [mission] = await tx.read(farm.mission(id));
      return mission?.machineId === machineId && !mission.deleted ? mission : null;
    },
  };
}
