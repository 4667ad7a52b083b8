import { cutOffProblem } from '@swathline/domain/cutOff.js';
import { isEditable } from '@swathline/domain/missionStates.js';
import { list } from '../models/database.js';
import { machineDocs } from '../models/machines.js';
import { markDeleted } from '../models/missions.js';
import { missionsOfMachine } from '../models/queries.js';
import { transact } from '../models/transaction.js';
import { assertFound, refuseIf } from './guards.js';
import { raiseAlerts } from './uplink/alerts.js';
import { failCurrentMission } from './uplink/mission.js';
import { sealOpenPiece } from './uplink/trail.js';
import { beginVisit } from './uplink/visit.js';

export function assertMayCutOff(machine, live) {
  assertFound(machine, 'machine');
  refuseIf(cutOffProblem({ ...live, ...machine }, Date.now()));
}

export function setMachineName({ farm }, { machineId, name }) {
  return transact(async (tx) => {
    assertFound((await tx.read(farm.machine(machineId)))[0], 'machine');
    tx.update(farm.machine(machineId), { name });
  });
}

/** Removes a machine and the missions that it never began. Its finished work stays on record. */
export function removeMachine({ farm }, { machineId }) {
  return transact(async (tx) => {
    const visit = await beginVisit(tx, farm, machineId);
    assertMayCutOff(visit.machine, visit.live);
    await failCurrentMission(visit, 'The machine was unpaired while out of contact');
    await sealOpenPiece(visit);
    await raiseAlerts(visit, visit.events);
    for (const mission of await list(missionsOfMachine(farm, machineId))) {
      if (isEditable(mission.state)) markDeleted(tx, farm, mission);
    }
    for (const ref of machineDocs(farm, machineId)) tx.remove(ref);
  });
}
