import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';
import FleetActions from '../../../src/screens/Fleet/FleetActions.jsx';
import FleetScreen from '../../../src/screens/Fleet/FleetScreen.jsx';
import { button, tap } from './support/controls.js';
import { aMachine, aMission, anAlert, atWork, NOW } from './support/records.js';
import { renderScreen } from './support/renderScreen.jsx';

const NAMES = ['Baler', 'Drill', 'Sprayer'];
const THREE_AT_WORK = {
  machines: NAMES.map((id) => aMachine({ id, name: id, currentMissionId: `job-${id}` })),
  missions: NAMES.map((id) =>
    aMission({ id: `job-${id}`, machineId: id, name: 'Spring work', state: 'running' }),
  ),
};

const show = (state, actions) => renderScreen(FleetScreen, { state, actions });
const cards = () => screen.queryAllByTestId('machine-card');
const cardNames = () => cards().map((card) => NAMES.find((name) => within(card).queryByText(name)));

test('a new account sees the empty fleet and can refresh it', async () => {
  const { actions } = await show({ machines: [] });
  expect(screen.getByText('No machines linked to your account yet')).toBeVisible();
  await tap('Refresh');
  expect(actions.refresh).toHaveBeenCalledTimes(1);
});

test('a fleet that has not loaded is never called empty', async () => {
  const { setState } = await show({ machines: [], loaded: false, link: 'connecting' });
  expect(screen.getByText('Loading the fleet…')).toBeVisible();
  setState({ link: 'offline' });
  expect(screen.getByText('The fleet could not be loaded')).toBeVisible();
});

test('a card shows connection, fuel, mission state and progress, and opens the machine', async () => {
  const { navigation } = await show(atWork());
  expect(cards()[0]).toHaveTextContent(/Tractor 1.*Online.*80%.*Running.*Drill barley.*25%/);
  fireEvent.press(cards()[0]);
  expect(navigation.navigate).toHaveBeenCalledWith('Machine', { machineId: 'tractor' });
});

test('pulling the list refreshes it, and a failure is shown', async () => {
  await show({}, { refresh: () => Promise.reject(new Error('The server cannot be reached.')) });
  await act(async () => fireEvent(screen.getByTestId('fleet-list'), 'refresh'));
  expect(screen.getByText('The server cannot be reached.')).toBeVisible();
});

test('offline, the saved fleet shows with its last update and cannot be paused', async () => {
  await show({ ...atWork({ machine: { fromCache: true } }), link: 'offline' });
  expect(screen.getByText(/^Last updated \d/)).toBeVisible();
  expect(cards()[0]).toHaveTextContent(/Offline/);
  expect(button('Pause all')).toBeDisabled();
});

test('machines that need a person come first, the most urgent on top, with the reason', async () => {
  const [baler, drill, sprayer] = THREE_AT_WORK.machines;
  const machines = [baler, { ...drill, energyPct: 12 }, { ...sprayer, lastSeenAt: NOW - 70_000 }];
  await show({ ...THREE_AT_WORK, machines });
  expect(cardNames()).toEqual(['Sprayer', 'Drill', 'Baler']);
  expect(cards()[0]).toHaveTextContent(/Connection lost during a mission/);
  expect(screen.getByLabelText('Need a person: 2')).toBeVisible();
});

test('search narrows the list, and the toggle swaps it for the map', async () => {
  await show(THREE_AT_WORK);
  fireEvent.changeText(screen.getByLabelText('Search machines'), ' SPRAY');
  expect(cardNames()).toEqual(['Sprayer']);
  await tap('Show map');
  expect(screen.getByTestId('map')).toBeVisible();
  expect(cards()).toEqual([]);
});

test('Pause all names the machine that stayed silent and the one that refused', async () => {
  const answers = {
    Baler: { status: 'acked' },
    Drill: { status: 'timeout' },
    Sprayer: { status: 'rejected', reason: 'Crossing a road' },
  };
  await show(THREE_AT_WORK, { sendCommand: async (id, kind) => kind === 'pause' && answers[id] });
  await tap('Pause all');
  expect(screen.getByText('1 of 3 machines paused')).toBeVisible();
  expect(screen.getByLabelText('Baler: Acknowledged')).toBeVisible();
  expect(screen.getByLabelText('Drill: No response from machine')).toBeVisible();
  expect(screen.getByLabelText('Sprayer: Rejected: Crossing a road')).toBeVisible();
});

test('Pause all does not keep a machine that can hear waiting behind a silent one', async () => {
  const [baler, ...others] = THREE_AT_WORK.machines;
  const machines = [{ ...baler, lastSeenAt: NOW - 70_000 }, ...others];
  const sendCommand = jest.fn(() => new Promise(() => {}));
  await show({ ...THREE_AT_WORK, machines }, { sendCommand });
  await tap('Pause all');
  expect(sendCommand.mock.calls.map(([id]) => id)).toEqual(['Drill', 'Sprayer', 'Baler']);
});

test("one machine's point redraws its own card at most", async () => {
  const onRender = jest.fn();
  const Watched = (props) => (
    <Profiler id="fleet" onRender={onRender}>
      <FleetScreen {...props} />
    </Profiler>
  );
  const { change } = await renderScreen(Watched, { state: THREE_AT_WORK });
  const before = cards().map(({ props }) => props);

  onRender.mockClear();
  change('machines', 'Drill', { lat: 52.002, lastSeenAt: NOW + 1 });
  expect(onRender).not.toHaveBeenCalled();

  change('machines', 'Drill', { areaDoneHa: 5 });
  expect(cards().map(({ props }, index) => props !== before[index])).toEqual([false, true, false]);
});

test('from tablet width the list, the map and the alerts show together', async () => {
  const phone = Dimensions.get('window');
  Dimensions.set({ window: { ...phone, width: 820 } });
  await show({ alerts: [anAlert()] });
  expect(cards()).toHaveLength(1);
  expect(screen.getByTestId('map')).toBeVisible();
  expect(screen.getByText('Obstacle ahead')).toBeVisible();
  screen.unmount();
  Dimensions.set({ window: phone });
});

test('the bell counts only unread alerts', async () => {
  const alerts = [anAlert(), anAlert({ id: 'seen' })];
  await renderScreen(FleetActions, {
    state: { alerts, reads: { allAt: 0, marks: { seen: NOW } } },
  });
  expect(button('Alerts, 1 unread')).toBeVisible();
});
