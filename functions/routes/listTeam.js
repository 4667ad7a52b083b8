import { callable } from '../middleware/endpoint.js';
import { readTeam } from '../services/team.js';

export const listTeam = callable({ role: 'manager' }, readTeam);
