import { ID_PATTERN } from '@swathline/domain/ids.js';
import { Refusal } from '@swathline/domain/refusal.js';
import { read } from '../../models/database.js';
import { farmAt, plannerDoc } from '../../models/paths.js';
import { missionView } from '../../models/views.js';
import { assertFound, refuseIf } from '../guards.js';
import { fetchEntries } from '../planner/client.js';
import { readTasks } from '../planner/readTasks.js';
import { readWebhook } from '../planner/webhook.js';
import { roomForMissions } from './room.js';
import { storeTasks } from './storeTasks.js';
import { identify } from './taskFields.js';

const TASKS_PER_COMMIT = 200;

const nothingYet = () => ({ created: 0, updated: 0, known: 0, skipped: [], missions: [] });

/** Adds a machine's planner entries to the farm, and what became of them to `result`. */
async function importEntries(farm, machine, entries, source, result) {
  const byId = new Map();
  for (const { tasks, skipped } of entries.map((entry) => readTasks(entry))) {
    result.skipped.push(...skipped);
    for (const item of tasks.map((task) => identify(task, machine))) {
      const reason = 'The planner sent another task with the same id.';
      if (!byId.has(item.id)) byId.set(item.id, item);
      else if (byId.get(item.id).sourceHash !== item.sourceHash) {
        result.skipped.push({ name: item.task.name, reason });
      }
    }
  }

  const items = [...byId.values()];
  let room = await roomForMissions(farm);
  for (let from = 0; from < items.length; from += TASKS_PER_COMMIT) {
    const some = items.slice(from, from + TASKS_PER_COMMIT);
    const { created, updated, skipped } = await storeTasks(farm, machine.id, some, {
      source,
      room,
    });
    room -= created.length;
    result.created += created.length;
    result.updated += updated.length;
    result.known += some.length - created.length - updated.length - skipped.length;
    result.skipped.push(...skipped);
    result.missions.push(...[...created, ...updated].map(missionView));
  }
  return result;
}

/** Fetches a machine's tasks. Nothing is stored unless the planner's whole answer arrives. */
export async function importFromPlanner({ farm }, { machineId }) {
  const [machine, planner] = await read(farm.machine(machineId), plannerDoc(farm.id));
  assertFound(machine, 'machine');
  refuseIf(!planner && 'No planner is connected to this farm. Ask whoever set up Swathline.');
  const entries = await fetchEntries(planner, machineId);
  return importEntries(farm, machine, entries, 'cloud_task', nothingYet());
}

export async function importFromWebhook(orgId, request) {
  const [planner] = await read(plannerDoc(orgId));
  if (!planner) throw new Refusal('No planner is connected to this farm.', 'unauthenticated');
  const entries = readWebhook(request, planner.key, Date.now());

  const farm = farmAt(orgId);
  const result = nothingYet();
  for (const id of new Set(entries.map((entry) => entry?.machineId))) {
    const own = entries.filter((entry) => entry?.machineId === id);
    const valid = typeof id === 'string' && ID_PATTERN.test(id);
    const [machine] = valid ? await read(farm.machine(id)) : [];
    if (machine) {
      await importEntries(farm, machine, own, 'planner_mission', result);
    } else {
      const reason = 'It is for a machine that this farm does not have.';
      result.skipped.push(...own.map((entry) => ({ name: entry?.name ?? entry?.id, reason })));
    }
  }
  const { missions, ...counts } = result;
  return counts;
}
