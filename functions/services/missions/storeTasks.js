import { whyNotEditable } from '@swathline/domain/missionStates.js';
import { offerPlan } from '../../models/mailboxes.js';
import { changeMission, createDraft } from '../../models/missions.js';
import { transact } from '../../models/transaction.js';
import { assertFound } from '../guards.js';
import { FARM_FULL } from './room.js';
import { openingFields, plannedFields } from './taskFields.js';

/** An implement that the farm already has is its managers' to edit, so it is left alone. */
async function addImplements(tx, farm, items) {
  const named = items.filter(({ implementId }) => implementId);
  const unique = [...new Map(named.map((item) => [item.implementId, item.task.implement]))];
  const stored = await tx.read(...unique.map(([id]) => farm.implement(id)));
  unique.forEach(([id, { name, defaultWidthM }], index) => {
    if (stored[index]) return;
    tx.create(farm.implement(id), { name, defaultWidthM, retired: false, updatedAt: Date.now() });
  });
}

/**
 * Stores some of one machine's tasks, with `room` for that many new missions. A task seen before
 * changes its mission only if its geometry differs and the mission has not begun.
 */
export function storeTasks(farm, machineId, items, { source, room }) {
  return transact(async (tx) => {
    const [machine, mailbox, ...stored] = await tx.read(
      farm.machine(machineId),
      farm.mailbox(machineId),
      ...items.map(({ id }) => farm.mission(id)),
    );
    assertFound(machine, 'machine');
    await addImplements(tx, farm, items);

    const outcome = { created: [], updated: [], skipped: [] };
    items.forEach((item, index) => {
      const before = stored[index];
      if (!before && outcome.created.length >= room) {
        outcome.skipped.push({ name: item.task.name, reason: FARM_FULL });
      } else if (!before) {
        const fields = { ...openingFields(item), ...plannedFields(tx, farm, item), source };
        outcome.created.push(createDraft(tx, farm, item.id, fields));
      } else if (
        !before.deleted &&
        before.sourceHash !== item.sourceHash &&
        !whyNotEditable(before, machine)
      ) {
        const unsaved = { state: 'draft', hash: null, savedBy: null };
        const opening = before.configured ? {} : openingFields(item);
        const fields = { ...opening, ...plannedFields(tx, farm, item, before), ...unsaved };
        offerPlan(tx, farm, mailbox, item.id, null);
        outcome.updated.push(changeMission(tx, farm, before, fields));
      }
    });
    return outcome;
  });
}
