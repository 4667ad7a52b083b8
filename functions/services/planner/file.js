import { LIMITS } from '@swathline/domain/limits.js';
import { Refusal } from '@swathline/domain/refusal.js';
import { findGeoJsonTasks } from './geojson.js';
import { openTaskData, openZippedTaskData } from './isoxml/taskData.js';
import { findIsoXmlTasks } from './isoxml/tasks.js';
import { SIZE_LIMIT } from './message.js';
import { nameOf, textOf } from './text.js';

function parseJson(bytes) {
  try {
    return JSON.parse(textOf(bytes));
  } catch (error) {
    throw new Refusal(`The file's JSON is damaged (${nameOf(error.message)}). Export it again.`);
  }
}

/**
 * The tasks in a file, whose kind is told by its content. Each is `{ key, name, read }`, and only
 * `read()` checks it, so that one bad task spoils no other. `beside` is as in `openTaskData`.
 */
export function findFileTasks(bytes, beside = () => null) {
  if (bytes.length > LIMITS.plannerBytes) throw new Refusal(`The file is over ${SIZE_LIMIT}.`);
  const opening = textOf(bytes.subarray(0, 1024)).trimStart();
  if (opening.startsWith('PK')) return openZippedTaskData(bytes).flatMap(findIsoXmlTasks);
  if (opening.startsWith('<')) return findIsoXmlTasks(openTaskData(bytes, 'The file', beside));
  if (opening.startsWith('{')) return findGeoJsonTasks(parseJson(bytes));
  throw new Refusal(
    `The file is ${opening ? 'of an unknown kind' : 'empty'}. Export it as ISOXML or GeoJSON.`,
  );
}
