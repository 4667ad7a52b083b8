import { usePreventRemove } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import ConfigureScreen from '../../../src/screens/Configure/ConfigureScreen.jsx';
import { button, tap } from './support/controls.js';
import { choose, failing, fire } from './support/forms.js';
import { aMachine, aMission, anImplement, atWork } from './support/records.js';
import { renderScreen } from './support/renderScreen.jsx';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  usePreventRemove: jest.fn(),
}));

// 275 m by 111 m.
// prettier-ignore
const geometry = {
  boundary: [[[[5, 52], [5.004, 52], [5.004, 52.001], [5, 52.001], [5, 52]]]],
  route: [[[5, 52.0005], [5.004, 52.0005]]],
  guidance: null,
};

async function show({ mission, ...state } = {}, actions) {
  const saveMission = jest.fn(async (before, config) => {
    const saved = { ...before, config, state: 'ready', hash: 'plan-b' };
    app.store.setState({ missions: { [saved.id]: saved } });
    return saved;
  });
  const app = await renderScreen(ConfigureScreen, {
    params: { missionId: 'drilling' },
    state: { missions: [aMission(mission)], ...state },
    actions: { loadRoute: async () => geometry, saveMission, ...actions },
  });
  return { ...app, saved: () => saveMission.mock.lastCall?.[1] };
}

const input = (name) => screen.getByLabelText(`Working ${name}`);
const type = (name, text) => fire(input(name), 'changeText', text);
const map = () => screen.getByTestId('map');
const opened = (hash) => ['PreStart', { missionId: 'drilling', hash }];

test('a speed of 15 shows its error and saves nothing, and 7,5 then saves', async () => {
  const { saved } = await show({ mission: { state: 'draft' } });
  await type('speed', '15');
  await tap('Save');
  expect(screen.getByText('Speed must be between 0.5 km/h and 12 km/h')).toBeOnTheScreen();
  expect(saved()).toBeUndefined();
  await type('speed', ' 7,5 ');
  await tap('Save');
  expect(saved().speedKmh).toBe(7.5);
  expect(button('Saved')).toBeDisabled();
});

test('in imperial units the limits convert and an untouched value never drifts', async () => {
  const { saved } = await show({ prefs: { units: 'imperial' } });
  expect(input('speed')).toHaveDisplayValue('4.97');
  await type('width', '140');
  await tap('Save');
  expect(screen.getByText('Width must be between 1.65 ft and 131.23 ft')).toBeOnTheScreen();
  await type('width', '20');
  await tap('Save');
  expect(saved()).toMatchObject({ speedKmh: 8, widthM: 6.096 });
});

test('passes made by the app say so, and are redrawn as the width slides', async () => {
  await show({
    mission: { routeBy: 'app', plannedWidthM: null, config: { headlandTurns: false } },
  });
  expect(screen.getByText('Made by the app')).toBeOnTheScreen();
  await fire(input('width slider'), 'valueChange', 10);
  expect(input('width')).toHaveDisplayValue('10');
  expect(await screen.findByLabelText('Passes: 11')).toBeOnTheScreen();
  expect(screen.getByLabelText('Area: 3.02 ha')).toBeOnTheScreen();
  expect(screen.getByLabelText('Est. duration: 22 min')).toBeOnTheScreen();
  expect(map().props.scene.sheets.plan[0].lines).toHaveLength(11);
});

test("a narrower implement sets the width, and shows the gap on a planner's route", async () => {
  await show({
    implements: [anImplement(), anImplement({ id: 'hoe', name: 'Hoe', defaultWidthM: 3 })],
  });
  await fire(screen.getByLabelText('Implement'), 'valueChange', 'hoe');
  expect(screen.getByText('2 m gap between passes')).toBeOnTheScreen();
});

test('a task with no width needs one, but a farm with no implement can still save', async () => {
  const config = { widthM: null, implementId: null };
  const { saved } = await show({ implements: [], mission: { state: 'draft', config } });
  await tap('Start');
  expect(screen.getByText('Width must be between 0.5 m and 40 m')).toBeOnTheScreen();
  await type('width', '6');
  await tap('Save');
  expect(saved()).toMatchObject({ widthM: 6, implementId: null });
});

test('a start point is tapped on the map and must lie in the field', async () => {
  const { saved } = await show();
  await fire(map(), 'press', [5.01, 52.0005]);
  await tap('Save');
  expect(screen.getByText(/must lie inside the field boundary/)).toBeOnTheScreen();
  await fire(map(), 'press', [5.001, 52.0005]);
  await tap('Save');
  expect(saved()).toMatchObject({ startMode: 'chosen', startLon: 5.001, startLat: 52.0005 });
});

test('Start opens the checklist at once, but saves any edits first', async () => {
  const { navigation, saved } = await show();
  await tap('Start');
  expect(navigation.navigate).toHaveBeenLastCalledWith(...opened('plan-a'));
  await choose('Slow down');
  await tap('Start');
  expect(saved().obstacleAction).toBe('slow');
  expect(navigation.navigate).toHaveBeenLastCalledWith(...opened('plan-b'));
});

test('Start sends the plan again to a machine that no longer holds it', async () => {
  const { navigation } = await show({ machines: [aMachine({ plans: [] })] });
  await tap('Start');
  expect(navigation.navigate).toHaveBeenCalledWith(...opened('plan-b'));
});

test('edits survive a failed save and going offline', async () => {
  const { navigation, setState } = await show(
    {},
    { saveMission: failing('The server did not answer.') },
  );
  await type('speed', '6');
  await tap('Start');
  expect(screen.getByText('The server did not answer.')).toBeOnTheScreen();
  expect(navigation.navigate).not.toHaveBeenCalled();
  await act(async () => setState({ link: 'offline' }));
  expect(input('speed')).toHaveDisplayValue('6');
  expect(button('Save')).toBeDisabled();
  expect(button('Start')).toBeDisabled();
});

test("a colleague's save shows at once, but never replaces edits made here", async () => {
  const { change } = await show();
  const saveSpeed = (speedKmh) =>
    change('missions', 'drilling', aMission({ config: { speedKmh } }));
  saveSpeed(9);
  expect(input('speed')).toHaveDisplayValue('9');
  await type('speed', '6');
  saveSpeed(10);
  expect(input('speed')).toHaveDisplayValue('6');
});

test('leaving with unsaved edits asks first', async () => {
  const { navigation } = await show();
  expect(usePreventRemove.mock.lastCall[0]).toBe(false);
  await type('speed', '6');
  const [prevented, onLeave] = usePreventRemove.mock.lastCall;
  expect(prevented).toBe(true);
  act(() => onLeave({ data: { action: 'back' } }));
  await tap('Discard');
  expect(navigation.dispatch).toHaveBeenCalledWith('back');
});

test.each([
  ['a viewer', { role: 'viewer' }],
  ['anyone, once the mission has started,', atWork()],
])('%s sees the settings but cannot change them', async (_, state) => {
  await show(state);
  expect(screen.getByText('8.0 km/h')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Save|Start/ })).toBeNull();
  expect(map().props.onPress).toBeUndefined();
});
