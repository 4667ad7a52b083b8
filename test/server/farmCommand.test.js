import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { accounts } from '../../functions/models/database.js';
import { makeFarm } from '../emulator/farm.js';
import { madeUpEmail, setPasswordByMail, signIn } from '../emulator/people.js';
import { plotTask } from '../emulator/plots.js';
import { startPlanner } from '../standins/planner.js';
import { runScript } from './runScript.js';

// Made first: it refuses to go on with no stack, where the command would look for a real project.
const farm = await makeFarm();
after(farm.close);

const create = (email) => runScript('farm', ['create', '--name', 'Mill Farm', '--email', email]);
const connect = ({ orgId = farm.orgId, url, key = randomUUID() }) =>
  runScript('farm', ['planner', '--farm', orgId, '--url', url], { PLANNER_KEY: key });

async function assertRefused(run, sentence) {
  const { status, stdout, stderr } = await run;
  assert.match(stderr, sentence);
  assert.deepEqual([status, stdout], [1, '']);
}

test('the first manager of a new farm sets a password by mail and can then run its team', async () => {
  const email = madeUpEmail('manager');
  const { status, stdout } = await create(email);
  assert.equal(status, 0);

  await accounts().generatePasswordResetLink(email);
  const manager = await signIn(await setPasswordByMail(email));
  const { role, orgId } = await accounts().verifyIdToken(manager.idToken);
  assert.equal(role, 'manager');
  assert.ok(stdout.startsWith(`Created farm ${orgId}.`));
  const team = await manager.call('listTeam');
  assert.deepEqual(
    team.map((member) => [member.email, member.joined]),
    [[email, true]],
  );
});

test('the manager of one farm cannot be made the manager of a second', () =>
  assertRefused(create(farm.manager.email), /already on the team of another farm/));

test('Import reads from the planner that was connected last, whose key is never printed', async (t) => {
  const planner = await startPlanner({ entries: [plotTask({ name: 'Roll the plot' })] });
  t.after(planner.close);
  const { status, stdout, stderr } = await connect(planner);
  assert.equal(status, 0);
  assert.ok(!(stdout + stderr).includes(planner.key));

  const { id } = await farm.addKit();
  const { missions } = await farm.manager.call('importTasks', { machineId: id });
  assert.deepEqual(
    missions.map(({ name }) => name),
    ['Roll the plot'],
  );
});

test('a planner is not connected without TLS, with a short key or to an unknown farm', async () => {
  const { url } = farm.planner;
  await assertRefused(connect({ url: 'http://planner.example' }), /must be https/);
  await assertRefused(connect({ url, key: 'short' }), /at least 16 characters/);
  await assertRefused(connect({ url, orgId: 'unknown' }), /farm no longer exists/);
});

test('with no action the command says how to use it', () =>
  assertRefused(runScript('farm', []), /^Usage:/));
