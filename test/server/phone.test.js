import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { isRead } from '@swathline/domain/alerts.js';
import { connectionOf } from '@swathline/domain/connection.js';
import { pushTokensFor } from '../../functions/services/push.js';
import { createAppStore } from '../../src/store/index.js';
import { only, openLink } from '../chaos/link.js';
import { makeFarm } from '../emulator/farm.js';
import { makeAccount } from '../emulator/people.js';
import { openPhone } from '../emulator/phone.js';
import { plotTask } from '../emulator/plots.js';
import { until } from '../emulator/until.js';
import { makeDevice } from '../standins/device.js';
import { handKit } from './handKit.js';

const never = () => new Promise(() => {});

async function setUp(t, device = makeDevice()) {
  const [farm, link] = await Promise.all([makeFarm(), openLink()]);
  const kit = await handKit(farm);
  const mission = await farm.draftMission(kit);
  await kit.report();
  const phone = await openPhone(farm.manager, { base: link.url, device });
  t.after(() => Promise.all([phone.close(), link.close(), farm.close()]));
  const raise = async (event, count = 1) => {
    await kit.post({ events: [kit.event(event)] });
    const isIt = (alert) => alert.type === event.type && alert.count === count;
    return phone.shows('the alert', ({ alerts }) => Object.values(alerts).find(isIt));
  };
  return { farm, link, kit, mission, phone, device, raise };
}

describe('on a phone', { concurrency: true }, () => {
  test('a cold start with no network and no token opens the cached fleet, and queues no Start', async (t) => {
    const { kit, mission, phone, device } = await setUp(t);
    await until('the cache', async () => (await device.cache.load()).missions);
    const call = t.mock.fn(never);
    const { store, actions, start } = createAppStore({
      ...device,
      auth: { watchUser: () => () => {}, renewAccess: never },
      api: { openLiveStream: never, call },
    });
    t.after(start());

    await until('the cached fleet', () => store.getState().loaded);
    const { user, machines, missions, updatedAt, now } = store.getState();
    assert.equal(user.role, 'manager');
    assert.deepEqual(missions, phone.state().missions);
    assert.ok(updatedAt > 0);
    assert.equal(connectionOf(machines[kit.id], now), 'offline');
    const { status } = await actions.sendCommand(kit.id, 'start', { missionId: mission.id });
    assert.deepEqual([status, call.mock.callCount()], ['rejected', 0]);
  });

  test('a cache that never answers does not block the app', async (t) => {
    const cache = {
      loadFleet: never,
      load: never,
      save: never,
      loadRoute: never,
      saveRoute: never,
      clear: never,
    };
    const { phone, mission } = await setUp(t, { ...makeDevice(), cache });
    assert.equal((await phone.actions.loadRoute(mission)).boundary.length, 1);
  });

  test('the next user sees nothing of the last, who gets their own units back', async (t) => {
    const { farm, phone, device } = await setUp(t);
    await phone.actions.setPrefs({ units: 'imperial' });
    await phone.actions.signOut();
    await phone.shows('the sign-in', ({ session }) => session === 'signedOut');
    assert.deepEqual([await device.cache.load(), phone.state().machines], [{}, {}]);

    for (const [login, units] of [
      [await makeAccount(), 'metric'],
      [farm.manager, 'imperial'],
    ]) {
      const next = await openPhone(login, { device });
      assert.equal(next.state().prefs.units, units);
      await next.close();
    }
  });

  test('a mission leaves the list at once, and comes back if the cloud delete fails', async (t) => {
    const { link, mission, phone } = await setUp(t);
    link.fate = only(['deleteMission'], 'up', { lost: 'reset' });
    const deleting = phone.actions.deleteMission(mission.id);
    assert.deepEqual(phone.state().missions, {});
    await assert.rejects(deleting, /could not be reached/);
    assert.deepEqual(phone.state().missions, { [mission.id]: mission });

    link.heal();
    await phone.actions.deleteMission(mission.id);
    await phone.actions.refresh();
    assert.deepEqual(phone.state().missions, {});
  });

  for (const [fault, lost] of [
    ['fails', 'reset'],
    ['hangs', 'silently'],
  ]) {
    test(`a history of several pages arrives whole, though a page ${fault} on the way`, async (t) => {
      const { farm, link, kit } = await setUp(t);
      farm.planner.entries.push(
        ...Array.from({ length: 210 }, () => plotTask({ machineId: kit.id })),
      );
      await farm.manager.call('importTasks', { machineId: kit.id });
      let requests = 0;
      link.fate = ({ name, direction }) =>
        name === 'listChanges' && direction === 'up' && (requests += 1) === 5 ? { lost } : null;
      const phone = await openPhone(farm.manager, { base: link.url });
      t.after(phone.close);
      assert.equal(Object.keys(phone.state().missions).length, 211);
    });
  }

  test("read marks are one person's, follow them to another phone, and lapse when the alert recurs", async (t) => {
    const { farm, phone, raise } = await setUp(t);
    const alert = await raise({ type: 'obstacle' });
    await phone.actions.markAlertRead(alert.id);
    for (const [person, read] of [
      [farm.manager, true],
      [await farm.addPerson('viewer'), false],
    ]) {
      const other = await openPhone(person);
      t.after(other.close);
      assert.equal(isRead(alert, other.state().reads), read);
    }
    const again = await raise({ type: 'obstacle', ts: alert.lastAt }, 2);
    assert.equal(isRead(again, phone.state().reads), false);
    await phone.actions.markAllAlertsRead();
    assert.equal(isRead(again, phone.state().reads), true);
  });

  test('a toggle silences banner and push but not the list, and signing out forgets the device', async (t) => {
    const token = randomUUID();
    const push = {
      permission: async () => 'granted',
      register: async () => token,
      onAlert: () => () => {},
    };
    const { farm, kit, phone, raise } = await setUp(t, { ...makeDevice(), push });
    const tokens = (type) => pushTokensFor(farm.orgId, { type, machineId: kit.id });
    await until('the token', async () => (await tokens('obstacle')).length);
    await phone.actions.setPrefs({ enabled: { obstacle: false } });
    await until('the toggle', async () => !(await tokens('obstacle')).length);

    await raise({ type: 'obstacle' });
    assert.equal(phone.state().banner, null);
    const fault = await raise({ type: 'fault' });
    assert.deepEqual([phone.state().banner, await tokens('fault')], [fault, [token]]);
    await phone.actions.signOut();
    assert.deepEqual(await tokens('fault'), []);
  });
});
