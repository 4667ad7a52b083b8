import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { list } from '../../functions/models/database.js';
import { farmAt } from '../../functions/models/paths.js';
import { checkForSilence } from '../../functions/services/watchdog.js';
import { makeFarm } from '../emulator/farm.js';
import { openPhone } from '../emulator/phone.js';
import { handKit, recordsOf } from './handKit.js';

let farm;
before(async () => (farm = await makeFarm()));
after(() => farm.close());

const alertTypes = async (kit) =>
  (await recordsOf(farm, 'alerts', kit)).map(({ type, count }) => `${type} ×${count}`);
const missionOf = async (kit) => (await recordsOf(farm, 'missions', kit))[0];

describe('from what a kit posts', { concurrency: true }, () => {
  test('a mission follows the machine through pause and resume, and a fault fails it for good', async () => {
    const kit = await handKit(farm);
    await kit.run();
    const after = async (state, reason) => {
      await kit.report({ mission: { ...kit.reports.mission, state, reason } });
      const mission = await missionOf(kit);
      return [mission.state, mission.pauseReason, mission.lastError];
    };
    assert.deepEqual(await after('paused', 'A deer'), ['paused', 'A deer', null]);
    assert.deepEqual(await after('running'), ['running', null, null]);
    assert.deepEqual(await after('failed', 'No oil'), ['failed', null, 'No oil']);
    assert.deepEqual(await after('running'), ['failed', null, 'No oil']);
    assert.deepEqual(await alertTypes(kit), ['mission_failed ×1']);
  });

  test('a kit that has forgotten its mission frees the machine', async () => {
    const kit = await handKit(farm);
    await kit.run();
    await kit.report({ mission: null });
    assert.equal((await missionOf(kit)).state, 'failed');
    await kit.run();
  });

  test('a post that arrives late moves neither the marker nor the state, and looks no newer than it is', async (t) => {
    const kit = await handKit(farm);
    const longAgo = Date.now() - 40_000;
    const old = { state: { ...kit.state(), ts: longAgo - 1000 }, points: [kit.point(10)] };
    const newer = kit.point(20);
    await kit.post({ state: { ...kit.state({ energyPct: 70 }), ts: longAgo }, points: [newer] });
    await kit.post(old);

    const phone = await openPhone(farm.manager);
    t.after(phone.close);
    const { lon, energyPct, lastSeenAt } = phone.state().machines[kit.id];
    assert.deepEqual([lon, energyPct, lastSeenAt], [newer.lon, 70, longAgo]);
  });

  test("a kit cannot report on, or add a trail to, another machine's mission", async () => {
    const [kit, meddler] = await Promise.all([handKit(farm), handKit(farm)]);
    const { id } = await kit.run();
    const mission = { id, state: 'completed', areaDoneHa: 1 };
    await meddler.report({ mission }, { points: [meddler.point(10, { missionId: id })] });
    assert.equal((await missionOf(kit)).state, 'running');
    assert.deepEqual(await list(farmAt(farm.orgId).pieces(id)), []);
  });

  test('low fuel and leaving the field each raise one alert per episode', async () => {
    const kit = await handKit(farm);
    await kit.run();
    for (const [energyPct, x] of [
      [15, 10],
      [14, -4],
      [15.2, -6],
      [13, -20],
    ]) {
      await kit.report({ energyPct }, { points: [kit.point(x)] });
    }
    assert.deepEqual(await alertTypes(kit), ['geofence ×1', 'low_energy ×1']);
  });

  test('a working machine that has been silent for a minute raises one alert, and an idle one none', async () => {
    const [working, idle] = await Promise.all([handKit(farm), handKit(farm)]);
    await working.run();
    const paths = farmAt(farm.orgId);
    assert.ok((await checkForSilence(paths, working.id)) > Date.now());
    for (const { id, rememberedAs } of [working, idle]) {
      await rememberedAs({ lastSeenAt: Date.now() - 60_000 });
      await checkForSilence(paths, id);
      await checkForSilence(paths, id);
    }
    assert.deepEqual(await alertTypes(working), ['connection_lost ×1']);
    assert.deepEqual(await alertTypes(idle), []);
  });
});
