import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, describe, test } from 'node:test';
import { decodePoints } from '@swathline/domain/trail/pointCodec.js';
import { farmAt } from '../../functions/models/paths.js';
import { caughtUp, commandFor, makeFarm } from '../emulator/farm.js';
import { endpointUrl, postJson } from '../emulator/people.js';
import { fromYard, polygonOf } from '../emulator/plots.js';
import { until } from '../emulator/until.js';
import { assertNear, drawn, loggedDrive, NEEDS_FIELD_DATA } from '../unit/trail/measures.js';

// prettier-ignore
const HECTARE = { field: { id: 'hectare', name: 'Hectare' }, geojson: polygonOf([[0, 0], [167, 0], [167, 60], [0, 60]]) };

let farm;

const reportOf = async ({ id }) =>
  JSON.parse((await farm.manager.call('getReport', { missionId: id })).reportJson);
const send = (machine, kind, mission) =>
  farm.manager.call('sendCommand', commandFor(machine, kind, mission));
const copy = (mission, machine, remaining) =>
  farm.manager.call('copyMission', { missionId: mission.id, machineId: machine.id, remaining });

async function trailOf({ id }) {
  const trail = await farm.manager.call('getTrail', { missionId: id });
  return { ...trail, open: decodePoints(trail.open) };
}

async function startOnNewMachine(task = HECTARE) {
  const machine = await farm.addMachine();
  return {
    machine,
    mission: await farm.startMission(machine, await farm.readyMission(machine, task)),
  };
}

function finish(machine) {
  machine.fault('finishesNow');
  return caughtUp(machine);
}

async function runToTheEnd(machine, draft, config) {
  const mission = await farm.startMission(machine, await farm.saveMission(machine, draft, config));
  await finish(machine);
  return reportOf(mission);
}

describe('records of work', { concurrency: 3 }, () => {
  before(async () => {
    farm = await makeFarm();
  });
  after(() => farm.close());

  for (const name of ['cci-a', 'cci-b']) {
    test(
      `the logged job ${name}, replayed by a kit, measures within 0.5 %`,
      NEEDS_FIELD_DATA,
      async () => {
        const { track, field, widthM, coveredHa, unclippedHa } = await loggedDrive(name);
        const machine = await farm.addMachine({ position: [track[0].lon, track[0].lat] });
        machine.track = track;
        const draft = await farm.draftMission(machine, {
          field: { id: name, name },
          geojson: field,
        });

        const { summary } = await runToTheEnd(machine, draft, { widthM });
        assertNear(summary.netAreaHa, coveredHa, 0.005 * coveredHa);
        assertNear(drawn(await trailOf(draft)).paintedHa, unclippedHa, 0.005 * unclippedHa);
      },
    );
  }

  test('a report comes once the mission has ended, with who did what and what came of it', async () => {
    const { machine, mission } = await startOnNewMachine();
    await assert.rejects(reportOf(mission), /once it has ended/);
    machine.fault('obstacle');
    await once(machine, 'point');
    await caughtUp(machine);
    machine.fault('rejects');
    await send(machine, 'resume', mission);
    machine.fault('rejects', false);
    await send(machine, 'resume', mission);
    machine.energyPct -= 4;
    await finish(machine);

    const { summary, timeline } = await reportOf(mission);
    assert.deepEqual(
      timeline.map(({ command, status, type }) => type ?? `${command} ${status}`),
      ['start acked', 'obstacle', 'resume rejected', 'resume acked', 'mission_done'],
    );
    assert.match(timeline[0].by, /^manager/);
    assert.ok(timeline[2].reason);
    assertNear(summary.netAreaHa, mission.totalAreaHa, 0.01);
    assertNear(summary.netAreaHa + summary.missedHa, mission.fieldAreaHa, 0.001);
    assertNear(summary.energyUsedPct, 4, 0.2);
    assert.ok(summary.pausedMs > 0);
    const { records } = await farm.manager.call('listChanges', { kind: 'missions' });
    assert.deepEqual(records.find(({ id }) => id === mission.id).summary, summary);
  });

  test('points that arrive after a report was written renew it', async () => {
    const { machine, mission } = await startOnNewMachine();
    await send(machine, 'stop', mission);
    await caughtUp(machine);
    const early = await reportOf(mission);

    const points = [40, 90, 140].map((east, index) => {
      const [lon, lat] = fromYard([east, 30]);
      const readings = { headingDeg: 90, speedKmh: 8, crossTrackCm: 0, working: true };
      return {
        boot: machine.boot,
        seq: 9000 + index,
        ts: machine.mission.endedAt,
        missionId: mission.id,
        lon,
        lat,
        ...readings,
      };
    });
    await postJson(endpointUrl('kitUplink'), { v: 1, points }, machine.secret);
    assertNear((await reportOf(mission)).summary.netAreaHa, early.summary.netAreaHa + 0.06, 0.001);
  });

  test('a job stopped near 40 % and continued on another machine is worked once, all over', async () => {
    const { machine, mission } = await startOnNewMachine();
    const pauseOnTheWay = () =>
      machine.nextState().mission.areaDoneHa > 0.35 && machine.moving && machine.fault('obstacle');
    machine.on('post', pauseOnTheWay).timeScale = 60;
    await until('the machine to pause', () => !machine.moving);
    await send(machine, 'estop', mission);
    await caughtUp(machine);
    const first = (await reportOf(mission)).summary;

    const other = await farm.addMachine({ name: 'Tractor 2' });
    const rest = await copy(mission, other, true);
    assert.deepEqual(
      [rest.state, rest.source, rest.machineId, rest.earlierIds],
      ['draft', 'local', other.id, [mission.id]],
    );
    const second = (await runToTheEnd(other, rest)).summary;

    const trails = await Promise.all([mission, rest].map(trailOf));
    const { paintedHa } = drawn(...trails);
    assertNear(second.missedHa, mission.fieldAreaHa - paintedHa, 0.01);
    assert.ok(paintedHa >= 0.99 * mission.totalAreaHa);
    assert.ok(first.netAreaHa + second.netAreaHa - paintedHa < 0.02 * paintedHa);
  });

  test('a completed mission can be run again with its route and settings, but not continued', async () => {
    const { machine, mission } = await startOnNewMachine();
    await assert.rejects(copy(mission, machine, false), /has ended/);
    await finish(machine);
    await assert.rejects(copy(mission, machine, true), /stopped or failed/);

    const again = await copy(mission, machine, false);
    const routeOf = async ({ id }) =>
      (await farm.manager.call('getRoute', { missionId: id })).pathGeoJson;
    assert.deepEqual(
      [again.state, again.source, again.summary, again.config],
      ['draft', 'local', null, mission.config],
    );
    assert.equal(await routeOf(again), await routeOf(mission));
    assert.deepEqual((await trailOf(again)).pieces, []);
  });

  test('a deleted mission leaves no route, trail or report behind, and its copy still runs', async () => {
    const { machine, mission } = await startOnNewMachine();
    await finish(machine);
    await reportOf(mission);
    const again = await copy(mission, machine, false);
    const kept = () => farmAt(farm.orgId).mission(mission.id).listCollections();
    assert.notDeepEqual(await kept(), []);

    await farm.manager.call('deleteMission', { id: mission.id });
    assert.deepEqual(await kept(), []);
    await assert.rejects(trailOf(mission), { code: 'not-found' });
    await assert.rejects(reportOf(mission), { code: 'not-found' });
    assertNear((await runToTheEnd(machine, again)).summary.netAreaHa, again.totalAreaHa, 0.01);
  });
});
