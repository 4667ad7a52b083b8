import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import LiveMissionScreen from '../../../src/screens/Live/LiveMissionScreen.jsx';
import { formatMoment } from '../../../src/utils/format.js';
import { button, holdEmergencyStop, tap } from './support/controls.js';
import { aSystem, atWork, NOW } from './support/records.js';
import { renderScreen } from './support/renderScreen.jsx';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.reject(new Error('Not allowed'))),
  deactivateKeepAwake: jest.fn(() => Promise.reject(new Error('Not active'))),
}));

const CONNECTION_LOST = 'Connection lost — machine follows its onboard safety rules';
const CAMERA = {
  id: 'front',
  label: 'Front',
  streamUrl: 'https://kit.example/front.mjpg',
  snapshotUrl: 'https://kit.example/front.jpg',
  available: true,
};
const AT_OBSTACLE = {
  machine: { cameras: [CAMERA], stopCount: 1 },
  mission: { state: 'paused', pauseReason: 'Obstacle ahead' },
};

const show = ({ machine, mission, ...state } = {}, services) =>
  renderScreen(LiveMissionScreen, {
    params: { missionId: 'drilling' },
    state: { ...atWork({ machine, mission }), ...state },
    services,
  });

const pauseThat = (status) => ({ tractor: { kind: 'pause', missionId: 'drilling', status } });

test('progress, area, times, speed and cross-track error are all shown', async () => {
  await show({ machine: { crossTrackCm: -2.4 } });
  const finish = formatMoment(NOW + (7.5 / 4) * 3_600_000, NOW);
  expect(screen.getByText('25%')).toBeVisible();
  expect(screen.getByText('2.50 of 10.00 ha')).toBeVisible();
  expect(screen.getByLabelText('Elapsed: 40 min')).toBeVisible();
  expect(screen.getByLabelText(`Est. finish: ${finish}`)).toBeVisible();
  expect(screen.getByLabelText('Speed: 8.0 km/h')).toBeVisible();
  expect(screen.getByLabelText('Cross-track: 2.4 cm')).toBeVisible();
});

test('progress stops at 100%, and imperial units reach every figure', async () => {
  await show({ machine: { areaDoneHa: 10.2, crossTrackCm: 2.54 }, prefs: { units: 'imperial' } });
  expect(screen.getByText('100%')).toBeVisible();
  expect(screen.getByText(/of 24.71 ac/)).toBeVisible();
  expect(screen.getByLabelText('Speed: 5.0 mph')).toBeVisible();
  expect(screen.getByLabelText('Cross-track: 1.0 in')).toBeVisible();
});

test('Pause goes at one tap, and an unanswered one leaves the mission running', async () => {
  const { actions, setState } = await show();
  await tap('Pause');
  expect(actions.sendCommand).toHaveBeenCalledWith('tractor', 'pause', { missionId: 'drilling' });
  setState({ commands: pauseThat('timeout') });
  expect(screen.getByText('No response from machine')).toBeVisible();
  expect(screen.getByText(/may still have acted/)).toBeVisible();
  expect(screen.getByText('Running')).toBeVisible();
});

test("the machine's own report clears the warning about a lost answer", async () => {
  const { actions, change } = await show({ commands: pauseThat('timeout') });
  expect(actions.dismissCommand).not.toHaveBeenCalled();
  change('missions', 'drilling', { state: 'paused' });
  expect(actions.dismissCommand).toHaveBeenCalledWith('tractor');
});

test('Stop asks first, with Emergency Stop still in reach', async () => {
  const { actions } = await show({ mission: { state: 'starting' } });
  await tap('Stop');
  expect(actions.sendCommand).not.toHaveBeenCalled();
  expect(button('Emergency Stop')).toBeVisible();
  await tap('Stop mission');
  expect(actions.sendCommand).toHaveBeenCalledWith('tractor', 'stop', { missionId: 'drilling' });
});

test('Stop and Emergency Stop do not wait for a pending Pause', async () => {
  const { actions } = await show({ commands: pauseThat('pending') });
  expect(button('Stop')).toBeEnabled();
  await holdEmergencyStop();
  expect(actions.emergencyStop).toHaveBeenCalledWith('tractor');
});

test('at an obstacle the reason, place and camera show, and a hung camera holds up no stop', async () => {
  const { actions } = await show(AT_OBSTACLE);
  expect(screen.getByText('Obstacle ahead')).toBeVisible();
  expect(screen.getByText(/52.00100, 5.00100/)).toBeVisible();
  expect(screen.getByTestId('camera', { includeHiddenElements: true })).toBeOnTheScreen();
  await holdEmergencyStop();
  expect(actions.emergencyStop).toHaveBeenCalledWith('tractor');
});

test('a crashed map and camera leave the controls standing', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Broken = () => {
    throw new Error('Out of memory');
  };
  const { actions, services } = await show(AT_OBSTACLE, { MapView: Broken, CameraFrame: Broken });
  log.mockRestore();
  expect(services.crashReports.notify).toHaveBeenCalledTimes(2);
  expect(button('Stop')).toBeEnabled();
  await holdEmergencyStop();
  expect(actions.emergencyStop).toHaveBeenCalledWith('tractor');
});

test('Resume asks whether the area is clear, then sends what the operator saw', async () => {
  const { actions } = await show(AT_OBSTACLE);
  await tap('Resume');
  expect(screen.getByText('Is the area clear?')).toBeVisible();
  await tap('Yes, resume');
  expect(actions.sendCommand.mock.calls).toEqual([
    ['tractor', 'resume', { missionId: 'drilling', hash: 'plan-a', stopCount: 1 }],
  ]);
});

test('a stop from someone else withdraws the question', async () => {
  const { change } = await show(AT_OBSTACLE);
  await tap('Resume');
  change('machines', 'tractor', { stopCount: 2 });
  expect(screen.queryByText('Is the area clear?')).toBeNull();
});

test('Resume runs the blocking checks again', async () => {
  const systems = { gnss: aSystem({ values: { fix: 'rtk_float' } }) };
  await show({ machine: { systems }, mission: { state: 'paused' } });
  await tap('Resume');
  expect(screen.getByText(/GNSS: RTK float/)).toBeVisible();
  expect(button('Yes, resume')).toBeDisabled();
});

test.each([
  [11, 'Stale', '11 s ago'],
  [65, 'Offline', '1 min ago'],
])('after %d s of silence only Emergency Stop is left', async (seconds, word, age) => {
  const { setState } = await show();
  expect(screen.queryByText(CONNECTION_LOST)).toBeNull();
  setState({ now: NOW + seconds * 1000 });
  expect(screen.getByText(CONNECTION_LOST)).toBeVisible();
  expect(screen.getByText(word)).toBeVisible();
  expect(screen.getByText(`Position from ${age}`)).toBeVisible();
  expect(screen.getByLabelText('Speed: —')).toBeVisible();
  for (const name of ['Pause', 'Resume', 'Stop']) expect(button(name)).toBeDisabled();
  expect(button('Emergency Stop')).toBeEnabled();
});

test('an offline phone says so, and does not blame the machine', async () => {
  await show({ link: 'offline', now: NOW + 65_000 });
  expect(screen.getByText('This phone is offline')).toBeVisible();
  expect(screen.queryByText(CONNECTION_LOST)).toBeNull();
  expect(button('Pause')).toBeDisabled();
});

test('the fuel forecast speaks only when it knows that the tank will not last', async () => {
  const { change } = await show({ machine: { energyPct: 20 } });
  expect(screen.queryByText(/will not last/)).toBeNull();
  change('machines', 'tractor', { energyPctPerKm: 2 });
  expect(screen.getByText(/at 75% of the job/)).toBeVisible();
});

test('a viewer sees the work but no control', async () => {
  await show({ role: 'viewer' });
  expect(screen.getByText('25%')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Pause|Resume|Stop/ })).toBeNull();
});

test('an ended mission says why and leads on to its report', async () => {
  const { navigation } = await show({
    mission: { state: 'failed', endedAt: NOW, lastError: 'Hydraulic pressure lost' },
  });
  expect(screen.getByText('Hydraulic pressure lost')).toBeVisible();
  await tap('View report');
  expect(navigation.navigate).toHaveBeenCalledWith('Report', { missionId: 'drilling' });
});

test('the screen is kept awake while it is open, and a refusal does no harm', async () => {
  await show();
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);
  await act(async () => screen.unmount());
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});
