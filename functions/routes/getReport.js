import { idSchema } from '@swathline/domain/ids.js';
import { object } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { HEAVY } from '../middleware/options.js';
import { readReport } from '../services/missions/report.js';

const input = object({ missionId: idSchema.required() });

export const getReport = callable({ role: 'viewer', input, ...HEAVY }, readReport);
