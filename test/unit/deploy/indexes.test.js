// The emulator answers any query, indexed or not, so only this test would notice a missing index.

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { farmAt, readMarks } from '../../../functions/models/paths.js';
import * as queries from '../../../functions/models/queries.js';
import { isIndexed } from './isIndexed.js';

const ROOT = join(import.meta.dirname, '../../..');
const read = (path) => readFileSync(join(ROOT, path), 'utf8');
const declared = JSON.parse(read('firestore.indexes.json'));

const farm = farmAt('farm');
const mission = { id: 'mission', machineId: 'machine' };
const streamed = [farm.missions, farm.alerts, farm.implements, readMarks('user')];

/** Each way in which a query is called. */
const CALLS = {
  changedSince: streamed.map((collection) => [collection, 0]),
  newestSince: streamed.map((collection) => [collection, 0]),
  teamOf: [[farm]],
  tokensOf: [['user']],
  keptMissions: [[farm]],
  missionsOfMachine: [[farm, 'machine']],
  alertsOfMission: [[farm, mission]],
  commandsOfMission: [[farm, mission]],
  outlinesAfter: [[farm, mission, 0]],
  machinesAtWork: [[]],
  unsettledMissions: [[]],
};

for (const [name, query] of Object.entries(queries)) {
  test(`a deployed database has an index for ${name}`, () => {
    assert.ok(CALLS[name], `Add ${name} to CALLS.`);
    for (const args of CALLS[name]) assert.ok(isIndexed(query(...args), declared));
  });
}

test('nothing that ships filters or sorts in the database except queries.js', () => {
  const querying = ['functions', 'src']
    .flatMap((top) => readdirSync(join(ROOT, top), { recursive: true }).map((to) => join(top, to)))
    .filter((path) => /\.jsx?$/.test(path) && !path.includes('node_modules'))
    .filter((path) => /\b(where|orderBy|collectionGroup)\(/.test(read(path)));
  assert.deepEqual(querying, [join('functions', 'models', 'queries.js')]);
});

const UNINDEXED = {
  'filters by an exempt field': farm.missions.where('name', '==', 'Harrow'),
  'filters by a part of an exempt field': farm.alerts.where('eraseAt.day', '==', 1),
  'sorts the other way than its index': farm.pieces('mission').orderBy('n', 'desc'),
  'spans all farms': farm.doc.firestore.collectionGroup('implements').where('retired', '==', true),
  'keeps to one farm, where the index spans all': farm.machines.where('run.state', '==', 'paused'),
  'filters by one field and sorts by another': queries.keptMissions(farm).orderBy('updatedAt'),
};

for (const [what, query] of Object.entries(UNINDEXED)) {
  test(`a new query is caught if it ${what}`, () => assert.ok(!isIndexed(query, declared)));
}

test('a query on two fields passes once its composite index is declared', () => {
  const fields = ['deleted', 'updatedAt'].map((fieldPath) => ({ fieldPath, order: 'ASCENDING' }));
  const indexes = [{ collectionGroup: 'missions', queryScope: 'COLLECTION', fields }];
  const query = queries.changedSince(queries.keptMissions(farm), 0);
  assert.ok(!isIndexed(query, declared));
  assert.ok(isIndexed(query, { ...declared, indexes }));
});
