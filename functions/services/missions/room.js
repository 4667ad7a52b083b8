import { LIMITS } from '@swathline/domain/limits.js';
import { count } from '../../models/database.js';
import { keptMissions } from '../../models/queries.js';

const limit = LIMITS.missionsPerFarm.toLocaleString('en');

export const FARM_FULL = `A farm can hold at most ${limit} missions. Delete old ones first.`;

export const roomForMissions = async (farm) =>
  LIMITS.missionsPerFarm - (await count(keptMissions(farm)));
