import { postJson } from '../emulator/people.js';
import { YARD } from '../emulator/plots.js';
import { Machine } from '../standins/machine/index.js';

/** A machine stand-in that knows only `base` and `code`, as a kit maker's own would. */
export async function pairStandIn({ base, code, ...options }) {
  const { body } = await postJson(`${base}/kitPair`, { v: 1, code, model: 'Fieldhand 180' });
  if (body.error) throw new Error(body.error);
  return new Machine({ base, secret: body.secret, position: YARD, ...options });
}
