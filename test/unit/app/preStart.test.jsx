import { fireEvent, screen } from '@testing-library/react-native';
import PreStartScreen from '../../../src/screens/PreStart/PreStartScreen.jsx';
import { button, tap } from './support/controls.js';
import { aMachine, aMission, aSystem, atWork, NOW } from './support/records.js';
import { renderScreen } from './support/renderScreen.jsx';

const METRES_PER_DEGREE = 111_270;

const show = ({ machine, mission, ...state } = {}, services) =>
  renderScreen(PreStartScreen, {
    params: { missionId: 'drilling', hash: 'plan-a' },
    state: { machines: [aMachine(machine)], missions: [aMission(mission)], ...state },
    services,
  });

const confirmation = () => screen.queryByRole('checkbox', { name: /Everyone is clear/ });
const confirmClear = () => fireEvent.press(confirmation());
const startThat = (status, reason) => ({
  tractor: { kind: 'start', missionId: 'drilling', status, reason },
});

function standingAt(metres) {
  const { lon, lat } = aMachine();
  const watch = (onFix) => {
    onFix({ position: [lon, lat + metres / METRES_PER_DEGREE], accuracyM: 4, ageMs: 0 });
    return () => {};
  };
  return { location: { watch } };
}

test('Start sends the settings and the stop count that the operator was looking at', async () => {
  const { actions } = await show({ machine: { stopCount: 3 } });
  expect(screen.getByLabelText('Speed: 8 km/h')).toBeVisible();
  expect(screen.getByLabelText('Implement: Seed drill')).toBeVisible();
  confirmClear();
  await tap('Start');
  expect(actions.sendCommand.mock.calls).toEqual([
    ['tractor', 'start', { missionId: 'drilling', hash: 'plan-a', stopCount: 3 }],
  ]);
});

test.each([
  ['a float fix', 'GNSS', { systems: { gnss: aSystem({ values: { fix: 'rtk_float' } }) } }],
  ['a safety fault', 'Safety bumpers', { systems: { safety: aSystem({ level: 'fault' }) } }],
  ['fuel under 10%', 'Fuel or battery', { energyPct: 9.9 }],
  ['a latched emergency stop', 'Emergency stop', { estopLatched: true }],
  ['another mission', 'Machine free', { currentMissionId: 'rolling' }],
  ['a route still on its way', 'Route transfer', { plans: [] }],
  ['a stale machine', 'Connection', { lastSeenAt: NOW - 11_000 }],
])('%s blocks Start', async (_, item, machine) => {
  await show({ machine });
  confirmClear();
  expect(screen.getByLabelText(new RegExp(`^${item}: Blocks start`))).toBeVisible();
  expect(button('Start')).toBeDisabled();
});

test('GNSS that said RTK fixed and then went quiet blocks Start', async () => {
  const { setState, change } = await show();
  confirmClear();
  expect(button('Start')).toBeEnabled();

  const now = NOW + 31_000;
  const { systems } = aMachine({ systems: { safety: aSystem({ updatedAt: now }) } });
  change('machines', 'tractor', { lastSeenAt: now, systems });
  setState({ now });
  expect(screen.getByLabelText('GNSS: Blocks start. No recent report')).toBeVisible();
  expect(screen.getByText('1 check must pass first')).toBeVisible();
  expect(button('Start')).toBeDisabled();
});

test('a camera warning is shown but does not block', async () => {
  const camera = aSystem({ level: 'warning', message: 'Rear lens is dirty' });
  await show({ machine: { systems: { camera } } });
  confirmClear();
  expect(screen.getByLabelText('Cameras: Warning. Rear lens is dirty')).toBeVisible();
  expect(button('Start')).toBeEnabled();
});

test('an offline phone cannot start anything', async () => {
  await show({ link: 'offline' });
  confirmClear();
  expect(button('Start')).toBeDisabled();
});

test('without a location the operator confirms by hand, anew after a try or a stop', async () => {
  const { change } = await show();
  expect(button('Start')).toBeDisabled();
  confirmClear();
  await tap('Start');
  expect(confirmation()).not.toBeChecked();

  confirmClear();
  change('machines', 'tractor', { stopCount: 1 });
  expect(button('Start')).toBeDisabled();
});

test('an operator standing 50 m away needs no confirmation', async () => {
  await show({}, standingAt(50));
  expect(screen.getByText('You are 50 m away')).toBeVisible();
  expect(confirmation()).toBeNull();
  expect(button('Start')).toBeEnabled();
});

test.each([5, 2000])('an operator standing %d m away must confirm by hand', async (metres) => {
  await show({}, standingAt(metres));
  expect(button('Start')).toBeDisabled();
  confirmClear();
  expect(button('Start')).toBeEnabled();
});

test("a colleague's save must be reviewed before anything starts", async () => {
  const { change, navigation } = await show({ machine: { plans: ['plan-a', 'plan-b'] } });
  confirmClear();
  change('missions', 'drilling', { hash: 'plan-b', savedBy: 'Night operator' });
  expect(screen.getByText('Night operator has changed this mission')).toBeVisible();
  expect(button('Start')).toBeDisabled();
  await tap('Review settings');
  expect(navigation.popTo).toHaveBeenCalledWith('Configure', { missionId: 'drilling' });
});

test('a narrow implement and a tank that will not last are both pointed out', async () => {
  await show({ mission: { config: { widthM: 4 } }, machine: { energyPct: 20, energyPctPerKm: 2 } });
  expect(screen.getByText(/1 m gap/)).toBeVisible();
  expect(screen.getByText(/after about 1 h 15 min of work, at 40% of the job/)).toBeVisible();
});

test('Live mission opens only once the machine has acknowledged', async () => {
  const { navigation, setState, change } = await show({ commands: startThat('pending') });
  expect(navigation.reset).not.toHaveBeenCalled();
  setState({ commands: startThat('acked') });
  change('missions', 'drilling', { state: 'starting' });
  const [[{ routes }]] = navigation.reset.mock.calls;
  expect(routes.map(({ name }) => name)).toEqual(['Fleet', 'Machine', 'Live']);
});

test("a rejected Start shows the machine's reason", async () => {
  await show({ commands: startThat('rejected', 'The cab door is open.') });
  expect(screen.getByText('The cab door is open.')).toBeVisible();
});

test('the slower of two operators is told who started the mission', async () => {
  const { navigation } = await show({
    ...atWork({ machine: { startedBy: 'Night operator' } }),
    commands: startThat('rejected'),
  });
  expect(screen.getByText('Night operator has already started this mission')).toBeVisible();
  expect(navigation.reset).not.toHaveBeenCalled();
});

test('a viewer can read the checks but has no controls', async () => {
  await show({ role: 'viewer' });
  expect(screen.getByLabelText('GNSS: Passed. RTK fixed')).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
});
