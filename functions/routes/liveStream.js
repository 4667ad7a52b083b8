import { number, object } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { STREAMING } from '../middleware/options.js';
import { streamToApp } from '../services/stream/streamToApp.js';

const input = object({ syncedAt: number().default(0) });

export const liveStream = callable({ role: null, input, ...STREAMING }, streamToApp);
