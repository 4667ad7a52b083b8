import { idTokenOf, memberBehind, signedIn } from '../middleware/caller.js';
import { stopInput } from '../middleware/commandInput.js';
import { http } from '../middleware/endpoint.js';
import { validBody } from '../middleware/input.js';
import { STOP_PATH } from '../middleware/options.js';
import { relayCommand } from '../services/commands.js';

/** The second way up for an Emergency Stop, on instances that share nothing with `sendCommand`. */
export const emergencyStop = http({ method: 'POST', cors: true, ...STOP_PATH }, async (request) => {
  const token = signedIn(await idTokenOf(request));
  const stop = validBody(stopInput, request);
  return relayCommand(await memberBehind(token, 'operator', stop), { ...stop, kind: 'estop' });
});
