import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, test } from 'node:test';
import { makeFarm } from '../emulator/farm.js';
import { curlExamples } from './pageExamples.js';

const farm = await makeFarm();
after(farm.close);

const [pair, post, listen, download, ...others] = curlExamples('kit-protocol.md');
const { code, machineId } = await farm.manager.call('createPairingCode', { name: 'Tractor 1' });
const paired = JSON.parse(await pair({ CODE: code.toLowerCase().replace('-', ' ') }));
const SECRET = paired.secret;

test('the kit page has no curl example but the four that are run here', () => {
  assert.deepEqual(others, []);
});

test('the pairing example pairs a machine, and its code works only once', async () => {
  assert.deepEqual(Object.keys(paired), ['machineId', 'secret', 'serverTime']);
  assert.equal(paired.machineId, machineId);
  await assert.rejects(pair({ CODE: code }), { stderr: /401/, stdout: /^\{"error":/ });
});

test('the uplink example is stored whole', async () => {
  const { serverTime, ...reply } = JSON.parse(await post({ SECRET }));
  assert.ok(serverTime >= paired.serverTime);
  assert.deepEqual(reply, {
    intervalMs: 5000,
    commands: [],
    received: { points: [{ boot: 1, from: 1, to: 1 }], events: [] },
    dropped: [],
    load: [],
    drop: [],
  });
});

test('the downlink example names a saved plan, and the plan example fetches it', async () => {
  const { id, hash } = await farm.readyMission({ id: machineId });
  const event = JSON.parse((await listen({ SECRET })).match(/^data: (.*)$/m)[1]);
  assert.deepEqual(Object.keys(event), ['serverTime', 'commands', 'load', 'leaseMs']);
  assert.deepEqual(event.load, [{ missionId: id, hash }]);

  const text = await download({ SECRET, MISSION: id, HASH: hash });
  assert.equal(createHash('sha256').update(text).digest('hex').slice(0, 16), hash);
  const { missionId, config, boundary, route } = JSON.parse(text);
  assert.deepEqual(
    [missionId, config.widthM, boundary.type, route.type],
    [id, 6, 'MultiPolygon', 'MultiLineString'],
  );
});
