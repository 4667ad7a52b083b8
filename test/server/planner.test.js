import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { planRoute } from '@swathline/domain/planning/planRoute.js';
import { makeFarm } from '../emulator/farm.js';
import { plotTask } from '../emulator/plots.js';
import {
  at,
  carrying,
  FIELD,
  longRoute,
  lsg,
  pfd,
  pln,
  polygon,
  POND,
  taskData,
  tsk,
  withRoute,
  zipOf,
} from '../unit/tasks/samples.js';
import { curlExamples } from './pageExamples.js';

/** A farm with one machine, which has a stand-in behind it only if it must `drive`. */
async function setUp(t, { drive = false } = {}) {
  const farm = await makeFarm();
  t.after(farm.close);
  const machine = await (drive ? farm.addMachine() : farm.addKit());
  const { call } = farm.manager;
  return {
    ...farm,
    machine,
    call,
    runImport: () => call('importTasks', { machineId: machine.id }),
    async listed() {
      const { records } = await call('listChanges', { kind: 'missions' });
      return records.filter(({ deleted }) => !deleted);
    },
    async geometryOf({ id }) {
      const { boundaryGeoJson, pathGeoJson, guidance } = await call('getRoute', { missionId: id });
      return {
        boundary: JSON.parse(boundaryGeoJson).coordinates,
        route: JSON.parse(pathGeoJson)?.coordinates,
        guidance,
      };
    },
  };
}

const countsOf = ({ created, updated, known }) =>
  `${created} new, ${updated} updated, ${known} known`;
const ROUTE = [at('0 10, 200 10'), at('200 13, 0 13')];
const CHANGED_ROUTE = [at('0 50, 200 50')];

describe('Import', { concurrency: 3 }, () => {
  for (const [fault, message] of Object.entries({
    slow: /took too long/,
    down: /could not be reached/,
    failing: /status 503/,
    wrong: /not a task list/,
    looping: /same page/,
    redirecting: /status 302/,
    oversized: /limit of 20 MB/,
  })) {
    test(`a planner that is ${fault} on its last page leaves the list as it was`, async (t) => {
      const { planner, machine, draftMission, runImport, listed } = await setUp(t);
      const before = await draftMission(machine);
      Object.assign(planner, { entries: [plotTask(), plotTask()], pageSize: 1, fault });
      await assert.rejects(runImport(), { code: 'unavailable', message });
      assert.deepEqual(await listed(), [before]);
      assert.ok(planner.requests.every((url) => url.startsWith('/tasks?')));
    });
  }

  test('a planner that refuses the key says so', async (t) => {
    const { planner, runImport } = await setUp(t);
    planner.key = 'another key';
    await assert.rejects(runImport(), /refused this farm's key/);
  });

  test('every page is imported, and one bad task is named while the others arrive', async (t) => {
    const { planner, runImport, listed } = await setUp(t);
    const bowTie = plotTask({ name: 'Bow tie', geojson: polygon(at('0 0, 90 90, 90 0, 0 90')) });
    const entries = [plotTask(), bowTie, plotTask(), plotTask(), plotTask({ machineId: 'other' })];
    Object.assign(planner, { entries, pageSize: 2 });
    const { skipped } = await runImport();
    assert.deepEqual(
      skipped.map(({ name }) => name),
      ['Bow tie'],
    );
    assert.match(skipped[0].reason, /crosses itself/);
    assert.deepEqual(
      (await listed()).map(({ state, source }) => `${state} ${source}`),
      Array(3).fill('draft cloud_task'),
    );
  });

  test('two operators importing at once make each mission once', async (t) => {
    const { planner, runImport, listed } = await setUp(t);
    const zip = zipOf({ 'TASKDATA/TASKDATA.XML': taskData(pfd(), tsk()) });
    planner.entries.push(carrying(zip, 'spring'), carrying(zip, 'autumn'));
    const results = await Promise.all([runImport(), runImport()]);
    assert.deepEqual(results.map(countsOf).sort(), [
      '0 new, 0 updated, 2 known',
      '2 new, 0 updated, 0 known',
    ]);
    assert.equal((await listed()).length, 2);
  });

  test("importing again keeps an operator's settings", async (t) => {
    const { planner, machine, readyMission, runImport, listed } = await setUp(t);
    const saved = await readyMission(machine, { config: { speedKmh: 5, widthM: 4 } });
    planner.entries[0].speedKmh = 11;
    assert.equal(countsOf(await runImport()), '0 new, 0 updated, 1 known');
    assert.deepEqual(await listed(), [saved]);
  });

  test('a deleted mission never comes back, even with a new route', async (t) => {
    const { planner, machine, call, draftMission, runImport, listed } = await setUp(t);
    await call('deleteMission', { id: (await draftMission(machine)).id });
    await runImport();
    planner.entries[0].geojson = withRoute(ROUTE);
    await runImport();
    assert.deepEqual(await listed(), []);
  });

  test('a changed route sends a ready mission back to draft, with its settings', async (t) => {
    const { planner, machine, readyMission, runImport, listed, geometryOf } = await setUp(t);
    const ready = await readyMission(machine, {
      geojson: withRoute(ROUTE),
      config: { speedKmh: 5 },
    });
    planner.entries[0].geojson = withRoute(CHANGED_ROUTE);
    assert.equal(countsOf(await runImport()), '0 new, 1 updated, 0 known');
    const [{ state, hash, config }] = await listed();
    assert.deepEqual([state, hash, config], ['draft', null, ready.config]);
    assert.deepEqual((await geometryOf(ready)).route, CHANGED_ROUTE);
  });

  test('a changed route leaves a running mission alone', async (t) => {
    const { planner, machine, runImport, listed, geometryOf, ...farm } = await setUp(t, {
      drive: true,
    });
    const ready = await farm.readyMission(machine, { geojson: withRoute(ROUTE) });
    await farm.startMission(machine, ready);
    planner.entries[0].geojson = withRoute(CHANGED_ROUTE);
    await runImport();
    const [{ state, hash }] = await listed();
    assert.deepEqual(
      [state, hash, (await geometryOf(ready)).route],
      ['running', ready.hash, ROUTE],
    );
  });

  test('the passes that Configure previews are the ones that the machine downloads', async (t) => {
    const { machine, draftMission, saveMission, geometryOf } = await setUp(t, { drive: true });
    const field = pfd(pln(1, lsg(1, FIELD), lsg(2, POND)) + lsg(5, at('0 0, 90 40')));
    const draft = await draftMission(machine, {
      geojson: null,
      ...carrying(taskData(field, tsk())),
    });
    const config = { ...draft.config, widthM: 4.572 };
    const preview = planRoute({ ...(await geometryOf(draft)), routeBy: draft.routeBy }, config);
    const { passes, totalAreaHa } = await saveMission(machine, draft, config);
    const [{ route }] = machine.plans.values();
    assert.deepEqual({ route: route.coordinates, passes, totalAreaHa }, preview);
  });
});

test('a route of 200,000 points is stored, saved and fetched whole', async (t) => {
  const { machine, readyMission, geometryOf } = await setUp(t);
  const { route, geojson } = longRoute(500);
  const stored = await geometryOf(await readyMission(machine, { geojson }));
  assert.ok(JSON.stringify(stored.route) === JSON.stringify(route));
});

test('a signed webhook makes a mission appear once, and names a task for an unknown machine', async (t) => {
  const { planner, machine, webhookUrl, listed } = await setUp(t);
  const entries = [
    plotTask({ machineId: machine.id }),
    plotTask({ name: 'Stray', machineId: 'x/y' }),
  ];
  const { body } = await planner.sendWebhook(webhookUrl, entries);
  assert.deepEqual([countsOf(body), body.skipped[0].name], ['1 new, 0 updated, 0 known', 'Stray']);
  await planner.sendWebhook(webhookUrl, entries);
  assert.deepEqual(
    (await listed()).map(({ source }) => source),
    ['planner_mission'],
  );
});

test('a webhook with a wrong signature, an old or future time or no task list changes nothing', async (t) => {
  const { planner, machine, webhookUrl, listed } = await setUp(t);
  const entries = [plotTask({ machineId: machine.id })];
  for (const [tasks, how, status, error] of [
    [entries, { signWith: 'another key' }, 401, /signature/],
    [entries, { sentAt: Date.now() - 6 * 60_000 }, 401, /timestamp/],
    [entries, { sentAt: Date.now() + 6 * 60_000 }, 401, /timestamp/],
    ['none', {}, 400, /must be JSON of the form/],
    [[...entries, ' '.repeat(20e6)], {}, 400, /limit of 20 MB/],
  ]) {
    const reply = await planner.sendWebhook(webhookUrl, tasks, how);
    assert.match(reply.body.error, error);
    assert.equal(reply.status, status);
  }
  assert.deepEqual(await listed(), []);
});

test("the protocol page's examples run as written", async (t) => {
  const { planner, machine, orgId, listed } = await setUp(t);
  planner.entries.push(plotTask());
  const env = {
    FARM: orgId,
    MACHINE: machine.id,
    PLANNER_URL: planner.url,
    PLANNER_KEY: planner.key,
  };
  const [list, sent] = await Promise.all(
    curlExamples('planner-protocol.md').map((run) => run(env).then(JSON.parse)),
  );
  assert.deepEqual([list.v, list.tasks.length, list.cursor], [1, 1, null]);
  assert.deepEqual(sent, { created: 1, updated: 0, known: 0, skipped: [] });
  const [{ name, fieldName, config }] = await listed();
  assert.deepEqual(
    [name, fieldName, config.widthM, config.speedKmh],
    ['Drill winter wheat', 'Mill Field', 4, 9],
  );
});
