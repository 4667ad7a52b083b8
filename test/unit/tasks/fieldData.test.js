import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { planRoute } from '@swathline/domain/planning/planRoute.js';
import { assertInsideField } from '@swathline/domain/planning/verifyPasses.js';
import { readTasks } from '../../../functions/services/planner/readTasks.js';
import { fileEntry } from '../../standins/plannerFiles.js';
import { NEEDS_FIELD_DATA } from '../trail/measures.js';
import { sweptHa } from './swept.js';

/** Each file of a folder, with its reference values and what it imports. */
function imported(folder) {
  const path = (name) => join(process.env.FIELD_DATA, folder, name);
  return JSON.parse(readFileSync(path('index.json'))).map((reference) => ({
    reference,
    ...readTasks(fileEntry(path(reference.file))),
  }));
}

const matches = (field, areaHa, holes) =>
  Math.abs(field.areaHa / areaHa - 1) < 0.0005 && field.holes === holes;

test(
  'every registered field imports within 0.05 % and with all its holes',
  NEEDS_FIELD_DATA,
  () => {
    for (const { reference, tasks } of imported('fields')) {
      const [{ field }] = tasks;
      assert.ok(matches(field, reference.areaHa, reference.holes), reference.name);
      assert.equal(field.boundary.flat().length, reference.parts + reference.holes);
    }
  },
);

test(
  "every task of the makers' exports imports true, unless its field has no boundary",
  NEEDS_FIELD_DATA,
  () => {
    for (const { reference, tasks, skipped } of imported('isoxml')) {
      assert.equal(tasks.length + skipped.length, reference.tasks || reference.partfields);
      assert.equal(skipped.length, reference.name === 'cnh-all-patterns' ? 4 : 0);
      for (const { reason } of skipped) assert.match(reason, /has no boundary/);
      for (const { name, field } of tasks) {
        assert.ok(
          reference.fields.some(({ boundaryHa, holes }) => matches(field, boundaryHa, holes)),
          name,
        );
      }
    }
  },
);

test(
  'at 3 m, passes cover 97 % of every real field over 5 ha and never leave it',
  NEEDS_FIELD_DATA,
  () => {
    const tasks = ['fields', 'isoxml'].flatMap(imported).flatMap((file) => file.tasks);
    const large = tasks.filter(({ field }) => field.areaHa > 5);
    for (const { name, field, guidance } of new Map(
      large.map((task) => [task.field.id, task]),
    ).values()) {
      const { boundary, areaHa } = field;
      const { route } = planRoute(
        { boundary, guidance, routeBy: 'app' },
        { widthM: 3, headlandTurns: true },
      );
      assertInsideField(boundary, route, 3);
      const { inside, outside } = sweptHa(boundary, route, 3);
      assert.ok(inside >= 0.97 * areaHa && outside === 0, name);
    }
  },
);

test("a real planner's 134 passes arrive whole", NEEDS_FIELD_DATA, () => {
  const [{ tasks }] = imported('routes');
  const [{ passes, route, widthM, totalAreaHa }] = tasks;
  assert.deepEqual(
    [passes, route.flat().length, widthM, totalAreaHa.toFixed(1)],
    [134, 268, 3, '17.1'],
  );
});
