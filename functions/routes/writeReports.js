import { everyMinute } from '../middleware/endpoint.js';
import { HEAVY } from '../middleware/options.js';
import { settleMissions } from '../services/missions/report.js';

export const writeReports = everyMinute(HEAVY, settleMissions);
