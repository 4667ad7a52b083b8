import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import * as functions from '../../functions/index.js';
import { makeFarm } from '../emulator/farm.js';
import { endpointUrl, madeUpEmail, makeAccount, signIn } from '../emulator/people.js';
import { handKit } from './handKit.js';

const MANAGERS = ['manager'];
const OPERATORS = ['operator', ...MANAGERS];
const VIEWERS = ['viewer', ...OPERATORS];
const NEIGHBOUR = "another farm's manager";
const UNASSIGNED = 'an operator of another machine';
const OTHER_KIT = "another machine's kit";
const SIGNED_IN = [...VIEWERS, NEIGHBOUR, UNASSIGNED, 'stranger', 'removed member'];
const REFUSED = [401, 403, 404];

let farm, neighbour, kit, ended, ready, colleague, bearers;

const ofMachine = (more) => ({ machineId: kit.id, ...more });
const ofEnded = () => ({ missionId: ended.id });

/**
 * Who may use each endpoint, and a request about this farm that works for them. Where outsiders
 * may call it, the answer is about their own farm or nothing: the test checks that too.
 */
const ROWS = {
  liveStream: [SIGNED_IN, () => ({})],
  registerPushToken: [SIGNED_IN, () => ({ token: randomUUID() })],
  listChanges: [[...VIEWERS, NEIGHBOUR, UNASSIGNED], () => ({ kind: 'missions' })],
  getRoute: [VIEWERS, ofEnded],
  getTrail: [VIEWERS, ofEnded],
  getReport: [VIEWERS, ofEnded],
  importTasks: [OPERATORS, ofMachine],
  saveMission: [OPERATORS, () => ({ missionId: ready.id, config: ready.config })],
  copyMission: [OPERATORS, () => ofMachine(ofEnded())],
  deleteMission: [OPERATORS, async () => ({ id: (await farm.draftMission(kit)).id })],
  sendCommand: [OPERATORS, () => ofMachine({ id: randomUUID(), kind: 'estop' })],
  emergencyStop: [OPERATORS, () => ofMachine({ id: randomUUID() })],
  listTeam: [[...MANAGERS, NEIGHBOUR], () => ({})],
  addMember: [[...MANAGERS, NEIGHBOUR], () => ({ email: madeUpEmail('new'), role: 'viewer' })],
  updateMember: [MANAGERS, () => ({ id: colleague.uid, role: 'operator' })],
  removeMember: [MANAGERS, async () => ({ id: (await farm.addPerson('viewer')).uid })],
  createPairingCode: [MANAGERS, ofMachine],
  renameMachine: [MANAGERS, () => ofMachine({ name: 'Renamed' })],
  unpairMachine: [MANAGERS, async () => ({ machineId: (await farm.addKit()).id })],
  saveImplement: [
    MANAGERS,
    () => ({ id: ready.config.implementId, name: 'Discs', defaultWidthM: 6 }),
  ],
  kitUplink: [['kit', OTHER_KIT], () => ({ v: 1, ...ofMachine() })],
  kitDownlink: [['kit', OTHER_KIT], ofMachine, 'GET'],
  kitPlan: [['kit'], () => ({ missionId: ready.id, hash: ready.hash }), 'GET'],
  // These take a code or a signature, which no sign-in or secret can stand in for.
  kitPair: [[], () => ({ v: 1, code: 'AAAAA-AAAAA', model: 'Guess' })],
  plannerWebhook: [[], () => ({ v: 1, tasks: [] })],
  watchConnections: 'scheduled',
  writeReports: 'scheduled',
};

before(async () => {
  [farm, neighbour] = await Promise.all([makeFarm(), makeFarm()]);
  kit = await handKit(farm);
  ended = await kit.run();
  await kit.report({ mission: { ...kit.reports.mission, state: 'stopped' } });
  ready = await farm.readyMission(kit);
  colleague = await farm.addPerson('viewer');
  const [otherKit, removed] = await Promise.all([farm.addKit(), farm.addPerson('manager')]);
  await farm.manager.call('removeMember', { id: removed.uid });

  bearers = {
    nobody: null,
    stranger: (await signIn(await makeAccount())).idToken,
    viewer: (await farm.addPerson('viewer')).idToken,
    operator: (await farm.addPerson('operator')).idToken,
    manager: farm.manager.idToken,
    [UNASSIGNED]: (await farm.addPerson('operator', { machineIds: [otherKit.id] })).idToken,
    [NEIGHBOUR]: neighbour.manager.idToken,
    'removed member': removed.idToken,
    kit: kit.secret,
    [OTHER_KIT]: otherKit.secret,
    "another machine's kit posing as this one": otherKit.secret.replace(otherKit.id, kit.id),
  };
});
after(() => Promise.all([farm.close(), neighbour.close()]));

/** The status and text of an answer, or of a stream's opening. */
async function ask(name, data, bearer, method = 'POST') {
  const query = new URLSearchParams(method === 'GET' ? data : { farm: farm.orgId });
  const body = functions[name].__endpoint.callableTrigger ? { data } : data;
  const response = await fetch(`${endpointUrl(name)}?${query}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(name === 'liveStream' && { Accept: 'text/event-stream' }),
      ...(bearer && { Authorization: `Bearer ${bearer}` }),
    },
    body: method === 'POST' ? JSON.stringify(body) : undefined,
  });
  let text = '';
  for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
    text += chunk;
    if (/"fleet"|"commands"/.test(text)) break;
  }
  return { status: text.includes('UNAUTHENTICATED') ? 401 : response.status, text };
}

test('every exported function has a row', () => {
  assert.deepEqual(Object.keys(ROWS).sort(), Object.keys(functions).sort());
});

for (const [name, row] of Object.entries(ROWS)) {
  if (row === 'scheduled') {
    test(`only the scheduler runs ${name}`, () => {
      const { scheduleTrigger, httpsTrigger, callableTrigger } = functions[name].__endpoint;
      assert.ok(scheduleTrigger && !httpsTrigger && !callableTrigger);
    });
    continue;
  }

  const [allowed, request, method] = row;
  test(`${name} serves only: ${allowed.join(', ') || 'its own proof'}`, async () => {
    for (const [who, bearer] of Object.entries(bearers)) {
      const { status, text } = await ask(name, await request(), bearer, method);
      const expected = allowed.includes(who) ? [200] : REFUSED;
      assert.ok(expected.includes(status), `${who} got ${status}: ${text}`);

      const secrets = [kit.secret, farm.planner.key, 'secretHash'];
      const ours = [...VIEWERS, 'kit'].includes(who) ? [] : [kit.id, ready.id, colleague.email];
      for (const word of [...secrets, ...ours])
        assert.ok(!text.includes(word), `${who} saw ${word}`);
    }
  });
}
