import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { drawTrail } from '@swathline/domain/trail/drawing.js';
import { read } from '../../functions/models/database.js';
import { farmAt } from '../../functions/models/paths.js';
import { numbersDrawn } from '../chaos/agreement.js';
import { only, openLink } from '../chaos/link.js';
import { caughtUp, commandFor, makeFarm } from '../emulator/farm.js';
import { openPhone } from '../emulator/phone.js';
import { storedPoints } from '../emulator/storedPoints.js';
import { until } from '../emulator/until.js';
import { makeDevice } from '../standins/device.js';
import { handKit, recordsOf } from './handKit.js';

const LOST = { lost: 'silently' };

/** On a shared farm, every case's phone would watch every case's machine. */
async function ownFarm(t) {
  const farm = await makeFarm();
  t.after(farm.close);
  return farm;
}

/** A machine with a mission, and a phone whose link the test can spoil. */
async function setUp(t, { running = true, config, ...options } = {}) {
  const farm = await ownFarm(t);
  const [machine, link] = await Promise.all([farm.addMachine(options), openLink()]);
  const mission = await farm.readyMission(machine, { config });
  if (running) await farm.startMission(machine, mission);
  const device = makeDevice();
  const phone = await openPhone(farm.manager, { base: link.url, device });
  t.after(() => Promise.all([phone.close(), link.close()]));
  const stateBecomes = (state) =>
    phone.shows(state, ({ missions }) => missions[mission.id].state === state);
  return { farm, machine, link, mission, phone, device, stateBecomes };
}

// A few at a time, so that no command spends its 8 s waiting behind the others' set-up.
describe('on a bad link', { concurrency: 4 }, () => {
  test('the first Emergency Stop request is lost on both paths; one hold still stops the machine', async (t) => {
    const { machine, link, phone, stateBecomes } = await setUp(t);
    const untried = new Set(['sendCommand', 'emergencyStop']);
    link.fate = ({ name }) => (untried.delete(name) ? LOST : null);
    assert.equal((await phone.tap(machine.id, 'estop')).status, 'acked');
    assert.equal(untried.size, 0);
    assert.ok(machine.estopLatched);
    await stateBecomes('stopped');
  });

  test('Emergency Stop does not wait for a Pause that is still pending', async (t) => {
    const { machine, link, phone } = await setUp(t);
    link.fate = only(['sendCommand'], 'up', LOST);
    phone.tap(machine.id, 'pause');
    assert.equal((await phone.tap(machine.id, 'estop')).status, 'acked');
    assert.equal(phone.state().commands[machine.id].status, 'pending');
  });

  test('resetting the emergency stop on the machine moves nothing', async (t) => {
    const { farm, machine, mission, phone, stateBecomes } = await setUp(t);
    await phone.tap(machine.id, 'pause');
    const earlierResume = commandFor(machine, 'resume', mission);
    await phone.tap(machine.id, 'estop');
    machine.fault('resetLatch');
    await caughtUp(machine);
    assert.equal((await farm.manager.call('sendCommand', earlierResume)).status, 'rejected');
    assert.equal(machine.moving, false);
    await stateBecomes('stopped');
  });

  test('a Start held up in the network for 20 s does nothing', async (t) => {
    const { farm, machine, link, mission, phone } = await setUp(t, { running: false });
    link.fate = only(['sendCommand'], 'up', { delayMs: 20_000 });
    const shown = await phone.tap(machine.id, 'start', mission.id);
    assert.deepEqual([shown.status, shown.reason], ['timeout', 'No response from machine']);
    const record = farmAt(farm.orgId).commands(machine.id).doc(shown.id);
    const { reason } = await until('the Start to arrive', async () => (await read(record))[0]);
    assert.match(reason, /took too long/);
    assert.equal(machine.mission, null);
    assert.equal(phone.state().machines[machine.id].currentMissionId, null);
  });

  test('GNSS last said RTK fixed and then went quiet; Start is blocked', async (t) => {
    const farm = await ownFarm(t);
    const kit = await handKit(farm);
    const mission = await farm.readyMission(kit);
    await kit.post({ state: { ...kit.state(), ts: Date.now() - 31_000 } });
    await kit.report({ plans: [mission.hash], systems: { safety: { level: 'ok' } } });
    const start = commandFor({ id: kit.id, stopCount: 0 }, 'start', mission);
    const refused = { status: 'rejected', reason: 'GNSS: No recent report.' };
    assert.deepEqual(await farm.manager.call('sendCommand', start), refused);

    await kit.report({ systems: { gnss: { level: 'ok', values: { fix: 'rtk_fixed' } } } });
    assert.deepEqual(
      await farm.manager.call('sendCommand', start),
      refused,
      'nor if it is replayed',
    );
  });

  test('RTK flaps under trees for two minutes; one alert, with a count', async (t) => {
    const farm = await ownFarm(t);
    const kit = await handKit(farm);
    const flaps = Array.from({ length: 13 }, (_, n) =>
      kit.event({ ts: Date.now() - 120_000 + n * 10_000 }),
    );
    for (let sent = 3; sent < 16; sent += 3) await kit.post({ events: flaps.slice(0, sent) });
    const alerts = await recordsOf(farm, 'alerts', kit);
    assert.deepEqual(
      alerts.map(({ count }) => count),
      [13],
    );
  });

  test('a job that ends ten minutes into a dead zone fills in its trail and keeps its true end time', async (t) => {
    const farm = await ownFarm(t);
    const kit = await handKit(farm);
    const startedAt = Date.now() - 660_000;
    const endedAt = startedAt + 600_000;
    const mission = await kit.run(startedAt);
    const points = Array.from({ length: 601 }, (_, s) =>
      kit.point(10 + s / 5, { ts: startedAt + s * 1000 }),
    );
    const done = { ...kit.reports.mission, state: 'completed', areaDoneHa: 0.072, endedAt };
    await kit.report({ mission: done }, { points: [kit.point(0, { missionId: null })] });
    await kit.post({ points: points.slice(250) });
    await kit.post({ points: points.slice(0, 400) });

    assert.equal((await storedPoints(farm.orgId, mission)).length, 601);
    const { mission: ended } = await farm.manager.call('getReport', { missionId: mission.id });
    assert.deepEqual([ended.state, ended.endedAt], ['completed', endedAt]);
    assert.equal(ended.summary.netAreaHa.toFixed(3), '0.072');
    const [alert] = await recordsOf(farm, 'alerts', kit);
    assert.deepEqual([alert.type, alert.createdAt], ['mission_done', endedAt]);
  });

  test('the app is killed mid-mission and reopened; area and swath are the same', async (t) => {
    const { farm, machine, mission, phone, device } = await setUp(t, {
      timeScale: 70,
      config: { speedKmh: 1 },
    });
    const trailOn = (app) => app.state().trails[mission.id];
    const pictureOn = (app) => ({
      areaDoneHa: app.state().machines[machine.id].areaDoneHa,
      ...drawTrail(trailOn(app)),
    });
    t.after(phone.actions.followTrail(mission.id));
    await until('the trail', () => trailOn(phone));
    await until('a sealed piece', () => pictureOn(phone).sealed.some(({ swath }) => swath.length));
    machine.timeScale = 1;
    await caughtUp(machine);
    machine.fault('silent');

    const reopened = await openPhone(farm.manager, { device });
    t.after(reopened.actions.followTrail(mission.id));
    t.after(reopened.close);
    await until('both apps to draw every stored point', async () => {
      const { length } = await storedPoints(farm.orgId, mission);
      return [phone, reopened]
        .map(trailOn)
        .every((trail) => trail && numbersDrawn(trail).length === length);
    });
    assert.ok(pictureOn(phone).areaDoneHa > 0);
    assert.deepEqual(pictureOn(reopened), pictureOn(phone));
  });

  test("a colleague's save in between never puts other settings on the machine", async (t) => {
    const { farm, machine, mission } = await setUp(t, { running: false });
    const colleagues = await farm.saveMission(machine, mission, { speedKmh: 12 });
    const answer = await farm.manager.call('sendCommand', commandFor(machine, 'start', mission));
    assert.match(answer.reason, /has changed this mission/);
    assert.equal(machine.mission, null);

    await farm.startMission(machine, colleagues);
    assert.equal(machine.plan.config.speedKmh, 12);
    await assert.rejects(farm.saveMission(machine, mission), /cannot be changed/);
  });

  test('of two operators who start at once one wins, and the other is told who', async (t) => {
    const { farm, machine, mission } = await setUp(t, { running: false });
    const missions = [mission, await farm.readyMission(machine)];
    const people = [farm.manager, await farm.addPerson('operator')];
    const answers = await Promise.all(
      people.map(({ call }, n) => call('sendCommand', commandFor(machine, 'start', missions[n]))),
    );
    const winner = answers.findIndex(({ status }) => status === 'acked');
    assert.ok(answers[1 - winner].reason.includes(people[winner].email));
    assert.equal(machine.mission.id, missions[winner].id);
  });

  test('an unanswered Start holds the mission until the machine reports idle after the deadline', async (t) => {
    const { farm, machine, mission, phone } = await setUp(t, { running: false });
    const reserved = ({ machines }) => machines[machine.id].currentMissionId;
    machine.fault('silent');
    assert.equal((await phone.tap(machine.id, 'start', mission.id)).status, 'timeout');
    assert.equal(reserved(phone.state()), mission.id);
    await assert.rejects(farm.manager.call('deleteMission', mission), /cannot be deleted/);
    machine.fault('silent', false);
    await phone.shows('the machine free', (state) => !reserved(state));
    assert.equal(phone.state().missions[mission.id].state, 'ready');
  });

  test("a rejected command shows the machine's reason and changes nothing", async (t) => {
    const { machine, mission, phone } = await setUp(t);
    machine.fault('rejects');
    const { status, reason } = await phone.tap(machine.id, 'pause');
    assert.deepEqual([status, reason], ['rejected', 'The cab switch is set to manual.']);
    assert.equal(phone.state().missions[mission.id].state, 'running');
  });

  test('everyone sees an unconfirmed Emergency Stop, and a machine that returns unlatched raises the alarm', async (t) => {
    const { farm, machine, phone } = await setUp(t);
    const warning = ({ machines }) => machines[machine.id].unconfirmedStop;
    machine.fault('silent');
    assert.equal((await phone.tap(machine.id, 'estop')).status, 'timeout');
    assert.equal(warning(phone.state()).by, farm.manager.email);
    await sleep(warning(phone.state()).sentAt + 8000 - Date.now());

    machine.fault('silent', false);
    const alert = await until(
      'an alert',
      async () => (await recordsOf(farm, 'alerts', machine))[0],
    );
    assert.equal(alert.severity, 'critical');
    assert.ok(machine.moving, 'the old stop was not kept for later');
    await phone.tap(machine.id, 'estop');
    await phone.shows('the warning gone', (state) => !warning(state));
  });
});
