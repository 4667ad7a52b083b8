import { commandInput } from '../middleware/commandInput.js';
import { callable } from '../middleware/endpoint.js';
import { STOP_PATH } from '../middleware/options.js';
import { relayCommand } from '../services/commands.js';

export const sendCommand = callable(
  { role: 'operator', input: commandInput, ...STOP_PATH },
  relayCommand,
);
