import { LIMITS } from '@swathline/domain/limits.js';
import { Refusal } from '@swathline/domain/refusal.js';
import { findFileTasks } from './file.js';
import { findGeoJsonTasks } from './geojson.js';
import { buildTask } from './task.js';
import { nameOf } from './text.js';

const LONGEST_ID = 500;

const titleOf = (entry) =>
  nameOf(entry?.name) ?? nameOf(entry?.file?.name) ?? nameOf(entry?.id) ?? 'Unnamed task';

function reasonOf(error) {
  if (error instanceof Refusal) return error.message;
  console.error('A planner task could not be read.', error);
  return 'It could not be read. Export it again.';
}

/** Checks what a file holds, task by task. What the entry itself states outranks the file. */
export function checkTasks(found, entry) {
  if (found.length === 0) throw new Refusal('The file holds no task and no field.');
  if (found.length > LIMITS.missionsPerFarm) {
    const limit = LIMITS.missionsPerFarm.toLocaleString('en');
    throw new Refusal(`The file holds more than the limit of ${limit} missions.`);
  }
  const title = titleOf(entry);
  const result = { tasks: [], skipped: [] };
  const repeats = new Map();
  for (const [index, { key, name: ownName, read }] of found.entries()) {
    const name =
      found.length === 1
        ? (nameOf(entry.name) ?? ownName ?? title)
        : (ownName ?? `${title} (${index + 1})`);
    repeats.set(key, (repeats.get(key) ?? 0) + 1);
    try {
      const task = buildTask(name, read(), found.length === 1 ? entry : { ...entry, field: null });
      result.tasks.push({ key: JSON.stringify([entry.id, key, repeats.get(key)]), ...task });
    } catch (error) {
      result.skipped.push({ name, reason: reasonOf(error) });
    }
  }
  return result;
}

function findTasks(entry) {
  if (typeof entry?.id !== 'string' || !entry.id.trim() || entry.id.length > LONGEST_ID) {
    throw new Refusal('The planner sent it without a usable id.');
  }
  if (entry.geojson) return findGeoJsonTasks(entry.geojson);
  if (typeof entry.file?.base64 !== 'string') {
    throw new Refusal('The planner sent it with neither GeoJSON nor a file.');
  }
  return findFileTasks(Buffer.from(entry.file.base64, 'base64'));
}

/** `{ tasks, skipped }` for one entry of the planner protocol. A bad entry is skipped, not thrown. */
export function readTasks(entry) {
  try {
    return checkTasks(findTasks(entry), entry);
  } catch (error) {
    return { tasks: [], skipped: [{ name: titleOf(entry), reason: reasonOf(error) }] };
  }
}
