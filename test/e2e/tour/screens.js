import { checklistOf, machineAt, missionAt } from '../support/addresses.js';
import { button, card, onMap, text } from '../support/steps.js';

const words = (shown) => (page) => text(page, shown);
const layer = (kind) => (page) => onMap(page, kind);
const tap = (name) => (page) => button(page, name).first().click();
const dialog = (page) => page.getByRole('dialog');

async function getPairingCode(page) {
  await tap('Pair a machine')(page);
  await page.getByRole('textbox', { name: 'Machine name' }).fill('East Tractor');
  await tap('Get a code')(page);
}

export const SIGN_IN = { name: 'sign-in', at: '/', shows: words('Forgot password?') };

/**
 * Every signed-in screen of the show farm, and its main states. Each is `at` an address, may need an
 * `act` with something to `undo`, and is complete once it `shows` a certain part.
 */
// prettier-ignore
export const screensOf = ({ machines, missions }) => [
  { name: 'fleet', at: '/', shows: words('North Tractor') },
  { name: 'fleet-map', at: '/', act: tap('Show map'), shows: layer('machine'), phoneOnly: true },
  { name: 'machine', at: machineAt(machines.running), shows: layer('swath') },
  { name: 'system', at: machineAt(machines.running, 'systems/gnss'), shows: words('Satellites') },
  { name: 'cameras', at: machineAt(machines.running, 'cameras'), shows: words('Live') },
  { name: 'missions', at: machineAt(machines.ready, 'missions'), act: tap('Import'), shows: words(/already known/) },
  { name: 'configure', at: missionAt(missions.ready, 'configure'), shows: layer('route') },
  { name: 'pre-start', at: checklistOf(missions.ready), shows: words('Confirm the area is clear') },
  { name: 'live-mission', at: missionAt(missions.running, 'live'), shows: layer('swath') },
  { name: 'obstacle', at: missionAt(missions.paused, 'live'), shows: words('Live') },
  { name: 'resume', at: missionAt(missions.paused, 'live'), act: tap('Resume'), shows: words('Live') },
  { name: 'report', at: missionAt(missions.stopped, 'report'), shows: layer('covered') },
  { name: 'continue', at: missionAt(missions.stopped, 'report'), act: tap('Continue remaining'), shows: dialog },
  { name: 'delete', at: machineAt(machines.completed, 'missions'), act: tap(/^Delete /), shows: dialog },
  { name: 'logbook', at: '/logbook', shows: words('Net area') },
  { name: 'alerts', at: '/alerts', shows: words('Mark all read') },
  { name: 'settings', at: '/settings', shows: words('Cloud planner') },
  { name: 'team', at: '/settings/team', shows: words('Viewer') },
  { name: 'member', at: '/settings/team', act: (page) => card(page, 'Operator').click(), shows: words('Role') },
  { name: 'machines', at: '/settings/machines', shows: words('Renew secret') },
  { name: 'pairing', at: '/settings/machines', act: getPairingCode, shows: words(/^Works once/) },
  { name: 'implements', at: '/settings/implements', shows: words('Seed drill') },
  { name: 'connection-lost', at: missionAt(missions.running, 'live'), act: () => machines.running.fault('silent'), undo: () => machines.running.fault('silent', false), shows: words('Stale') },
];
