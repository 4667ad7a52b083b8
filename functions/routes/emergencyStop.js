import { assertAssigned } from '../middleware/caller.js';
import { stopInput } from '../middleware/commandInput.js';
import { http } from '../middleware/endpoint.js';
import { validBody } from '../middleware/input.js';
import { STOP_PATH } from '../middleware/options.js';
import { checkAhead, operatorBehind } from '../middleware/stopCaller.js';
import { relayCommand } from '../services/commands.js';

/**
 * The second way up for an Emergency Stop, on instances that share nothing with `sendCommand`.
 * `{ holding: true }` stops nothing: it says that a thumb has just come down on the button.
 */
export const emergencyStop = http({ method: 'POST', cors: true, ...STOP_PATH }, async (request) => {
  if (request.body?.holding) return checkAhead(request).then(() => ({}));
  const caller = await operatorBehind(request);
  const stop = validBody(stopInput, request);
  assertAssigned(caller.member, stop);
  return relayCommand(caller, { ...stop, kind: 'estop' });
});
