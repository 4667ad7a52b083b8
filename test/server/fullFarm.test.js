import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '@swathline/domain/limits.js';
import { database } from '../../functions/models/database.js';
import { farmAt } from '../../functions/models/paths.js';
import { makeFarm } from '../emulator/farm.js';
import { startStack } from '../emulator/stack.js';

// A stack of its own: so many missions slow the emulator's queries for every farm, even once deleted.
const stack = await startStack();
after(stack.stop);

function fill(collection, count) {
  const batch = database().batch();
  for (let n = 0; n < count; n += 1) batch.set(collection.doc(), { deleted: false });
  return batch.commit();
}

test('a full farm takes no more machines or missions, and says why', async (t) => {
  const farm = await makeFarm();
  t.after(farm.close);
  const kit = await farm.addKit();
  const { machines, missions } = farmAt(farm.orgId);
  await fill(machines, LIMITS.machinesPerFarm - 1);
  await fill(missions, LIMITS.missionsPerFarm - 1);

  await assert.rejects(farm.addKit(), /at most 500 machines/);
  await farm.draftMission(kit);
  await assert.rejects(farm.draftMission(kit), /at most 20,000 missions/);
});
