import { idSchema } from '@swathline/domain/ids.js';
import { number, object } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { readTrail } from '../services/missions/fetch.js';

const input = object({ missionId: idSchema.required(), after: number().integer().default(0) });

export const getTrail = callable({ role: 'viewer', input }, readTrail);
