import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import * as functions from '../../functions/index.js';
import { list } from '../../functions/models/database.js';
import { farmAt } from '../../functions/models/paths.js';
import { commandFor, makeFarm } from '../emulator/farm.js';
import { storedPoints } from '../emulator/storedPoints.js';
import { until } from '../emulator/until.js';
import { handKit, recordsOf } from './handKit.js';

let farm;
before(async () => (farm = await makeFarm()));
after(() => farm.close());

test('a request of the wrong shape, with a slash in an id or too large is refused and changes nothing', async () => {
  const kit = await handKit(farm);
  await farm.readyMission(kit);
  const { machines, missions } = farmAt(farm.orgId);
  const stored = () => Promise.all([list(machines), list(missions)]);
  const untouched = await stored();
  const ids = (id) => ({ id, machineId: id, missionId: id, syncedAt: 'never', kind: 'stop' });
  const requests = ['text', [], ids(`${kit.id}/commands/x`), ids('__x__'), ids({ a: 1 }), ids([])];
  const callables = Object.keys(functions).filter(
    (name) => functions[name].__endpoint.callableTrigger,
  );

  for (const name of callables.filter((one) => one !== 'listTeam')) {
    for (const request of requests) {
      await assert.rejects(farm.manager.call(name, request), { code: 'invalid-argument' }, name);
    }
    await assert.rejects(farm.manager.call(name, { name: 'x'.repeat(300_000) }), /256 kB/);
  }
  assert.deepEqual(await stored(), untouched);
});

test('a stop is obeyed whatever nonsense comes as its deadline, count or hash', async () => {
  const machine = await farm.addMachine();
  const stop = { ...commandFor(machine, 'pause'), deadline: 'soon', stopCount: null, hash: {} };
  assert.equal((await farm.manager.call('sendCommand', stop)).status, 'acked');
});

test('a post of another version, of the wrong shape or over 256 kB is refused by name', async () => {
  const kit = await handKit(farm);
  for (const [post, status, error] of [
    [{ v: 2 }, 400, /version 1/],
    [{ points: 'many' }, 400, /points must be of type array/],
    [{ padding: 'x'.repeat(256_000) }, 413, /256 kB/],
  ]) {
    const reply = await kit.post(post);
    assert.equal(reply.status, status);
    assert.match(reply.body.error, error);
  }
});

test('bad points are dropped and named, while acks, events and good points count', async () => {
  const kit = await handKit(farm);
  const mission = await kit.run();
  const pause = commandFor(kit, 'pause', mission);
  const answer = farm.manager.call('sendCommand', pause);
  await until('the Pause', async () => (await kit.post()).body.commands.length);

  const flaws = [
    {},
    { lat: 'north' },
    { lat: 91 },
    { lat: 0, lon: 0 },
    { ts: Date.now() + 60_000 },
    {},
  ];
  const { body } = await kit.post({
    points: [...flaws.map((flaw, x) => kit.point(10 + x, flaw)), null],
    events: [kit.event()],
    acks: [{ id: pause.id, status: 'acked' }],
  });
  assert.deepEqual(
    body.dropped.map(({ index, reason }) => `${index}: ${reason}`),
    [
      '1: lat must be of type number',
      '2: lat must be between -90 and 90',
      '3: a position of 0,0 is no fix',
      '4: ts is in the future',
      '6: an item must be an object',
    ],
  );
  assert.deepEqual(
    (await storedPoints(farm.orgId, mission)).map(({ seq }) => seq),
    [1, 6],
  );
  assert.equal((await answer).status, 'acked');
  assert.equal((await recordsOf(farm, 'alerts', kit)).length, 1);
});

test('a kit that posts too often is told the limit, and still gets an Emergency Stop', async () => {
  const kit = await handKit(farm);
  await farm.manager.call('sendCommand', commandFor(kit, 'estop'));
  // However slow this computer is, the kit has used up the present second's posts.
  const { body } = await until('a refusal', async () => {
    await kit.rememberedAs({ rate: { second: Math.floor(Date.now() / 1000), posts: 10 } });
    const reply = await kit.postOnce();
    return reply.status === 429 && reply;
  });
  assert.match(body.error, /10 posts a second/);
  assert.deepEqual(
    body.commands.map(({ kind }) => kind),
    ['estop'],
  );
});
