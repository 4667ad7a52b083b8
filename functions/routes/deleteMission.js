import { idSchema } from '@swathline/domain/ids.js';
import { object } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { removeMission } from '../services/missions/remove.js';

const input = object({ id: idSchema.required() });

export const deleteMission = callable({ role: 'operator', input }, removeMission);
