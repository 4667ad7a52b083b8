import { nameSchema } from '@swathline/domain/access.js';
import { idSchema } from '@swathline/domain/ids.js';
import { lazy, object } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { makePairingCode } from '../services/pairing.js';

const input = lazy(({ machineId }) =>
  object(machineId ? { machineId: idSchema } : { name: nameSchema }),
);

export const createPairingCode = callable({ role: 'manager', input }, makePairingCode);
