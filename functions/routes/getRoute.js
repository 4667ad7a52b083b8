import { idSchema } from '@swathline/domain/ids.js';
import { object } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { HEAVY } from '../middleware/options.js';
import { readRoute } from '../services/missions/fetch.js';

const input = object({ missionId: idSchema.required() });

export const getRoute = callable({ role: 'viewer', input, ...HEAVY }, readRoute);
