import { Refusal } from '@swathline/domain/refusal.js';
import { nameOf } from '../text.js';
import { implementFor } from './implement.js';
import { childrenOf } from './parseXml.js';
import { partfieldName, readPartfield } from './partfield.js';
import { patternsFor } from './patterns.js';

// Attribute G of a task (TSK).
const COMPLETED = '4';
const CANCELLED = '6';

const joined = (names, separator) => nameOf([...new Set(names)].filter(Boolean).join(separator));

function productsOf(task, find) {
  const ids = [
    ...childrenOf(task, 'PAN').map(({ A }) => A),
    ...childrenOf(task, 'TZN').flatMap((zone) => childrenOf(zone, 'PDV').map(({ C }) => C)),
  ];
  const names = ids.map((id) => find('PDT', id)?.B);
  return joined(names, ', ');
}

const missingFile = (name) => ({
  key: name,
  name,
  read() {
    throw new Refusal(
      'This part of the export is missing. Send the whole TASKDATA folder, zipped.',
    );
  },
});

/** The tasks in a set of task data or, if it has none, one for each of its fields. */
export function findIsoXmlTasks(taskData) {
  const byId = new Map(
    taskData.children.map((element) => [`${element.tag} ${element.A}`.toUpperCase(), element]),
  );
  const find = (tag, id) => (id ? byId.get(`${tag} ${id}`.toUpperCase()) : undefined);
  // Many tasks can share one field.
  const fields = new Map();

  function read(task, partfield) {
    if (task.G === CANCELLED) throw new Refusal('The task is marked as cancelled in the planner.');
    if (!partfield) {
      throw new Refusal('The task has no field in this export. Give it one, and export again.');
    }
    if (!fields.has(partfield)) fields.set(partfield, readPartfield(partfield));
    const patterns = patternsFor(task, partfield);
    const implement = implementFor(task, find);
    const customer = find('CTR', task.C) ?? find('CTR', partfield.E);
    return {
      field: fields.get(partfield),
      patterns,
      implement,
      widthM: implement?.widthM ?? patterns.find(({ widthM }) => widthM > 0)?.widthM,
      customer: joined([customer?.C, customer?.B], ' '),
      product: productsOf(task, find),
      notes: task.G === COMPLETED ? ['The planner marks this task as already completed.'] : [],
    };
  }

  const tasks = childrenOf(taskData, 'TSK');
  const pairs =
    tasks.length > 0
      ? tasks.map((task) => [task, find('PFD', task.E)])
      : childrenOf(taskData, 'PFD').map((partfield) => [{ A: partfield.A }, partfield]);
  const found = pairs.map(([task, partfield]) => {
    const names = [nameOf(task.B), partfield && partfieldName(partfield), nameOf(task.A)];
    // Every export numbers its tasks from 1, so an id alone does not tell two tasks apart.
    return { key: names.join('|'), name: names.find(Boolean), read: () => read(task, partfield) };
  });
  return [...found, ...taskData.missing.map(missingFile)];
}
