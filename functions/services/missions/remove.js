import { mayUseMachine } from '@swathline/domain/access.js';
import { whyNotDeletable } from '@swathline/domain/missionStates.js';
import { offerPlan } from '../../models/mailboxes.js';
import { eraseMission, markDeleted } from '../../models/missions.js';
import { transact } from '../../models/transaction.js';
import { missionView } from '../../models/views.js';
import { assertFound, refuseIf } from '../guards.js';

/** Deletes a mission with its route, trail and report. Asking again does no harm. */
export async function removeMission({ farm, member }, { id }) {
  const deleted = await transact(async (tx) => {
    const [mission] = await tx.read(farm.mission(id));
    assertFound(mission && mayUseMachine(member, mission.machineId), 'mission');
    const { machineId } = mission;
    const [machine, mailbox] = await tx.read(farm.machine(machineId), farm.mailbox(machineId));
    refuseIf(whyNotDeletable(mission, machine));
    if (mailbox) offerPlan(tx, farm, mailbox, id, null);
    return markDeleted(tx, farm, mission);
  });
  await eraseMission(farm, deleted);
  return missionView(deleted);
}
