import { everyMinute } from '../middleware/endpoint.js';
import { watchForSilence } from '../services/watchdog.js';

export const watchConnections = everyMinute({ timeoutSeconds: 120 }, watchForSilence);
