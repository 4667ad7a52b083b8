import { screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import MissionsScreen from '../../../src/screens/Missions/MissionsScreen.jsx';
import { button, tap } from './support/controls.js';
import { choose, failing, fire } from './support/forms.js';
import { aMission, atWork } from './support/records.js';
import { renderScreen } from './support/renderScreen.jsx';

// Its CommonJS build, which Jest loads, cannot be compiled to worklets. The browser tests swipe.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable');

const show = (state, actions) =>
  renderScreen(MissionsScreen, { params: { machineId: 'tractor' }, state, actions });
const swipe = () => fire(screen.UNSAFE_getByType(Swipeable), 'swipeableWillOpen');
const listed = () => screen.queryAllByText(/^job /).map(({ props }) => props.children.slice(4));
const missions = ['failed', 'draft', 'completed', 'paused', 'ready', 'stopped'].map((state) =>
  aMission({ id: state, name: `job ${state}`, state }),
);

test("the filters sort this machine's missions by state, with work under way first", async () => {
  await show({
    missions: [...missions, aMission({ name: 'job elsewhere', machineId: 'other' })],
  });
  expect(listed()).toEqual(['paused', 'ready', 'draft', 'completed', 'failed', 'stopped']);
  for (const [filter, states] of Object.entries({
    Ready: ['draft', 'ready'],
    Running: ['paused'],
    Finished: ['completed', 'stopped'],
    Failed: ['failed'],
  })) {
    await choose(filter);
    expect(listed().sort()).toEqual(states);
  }
});

test('a tap opens Configure, Live mission or the report, by state', async () => {
  const { navigation } = await show({ missions });
  for (const [missionId, name] of Object.entries({
    draft: 'Configure',
    paused: 'Live',
    failed: 'Report',
  })) {
    await fire(screen.getByText(`job ${missionId}`), 'press');
    expect(navigation.navigate).toHaveBeenLastCalledWith(name, { missionId });
  }
});

test('Import says how many tasks are new and known, and why each other was skipped', async () => {
  const skipped = [
    { name: 'Top Field', reason: 'It has no boundary.' },
    { name: 'Low Field', reason: 'It crosses itself.' },
  ];
  await show(
    { missions: [] },
    { importTasks: async () => ({ created: 2, updated: 0, known: 3, skipped }) },
  );
  expect(screen.getByText('No missions yet. Import tasks planned in the cloud.')).toBeOnTheScreen();
  await tap('Import');
  expect(screen.getByText('2 new, 3 already known, 2 skipped')).toBeOnTheScreen();
  expect(screen.getByText('It has no boundary.')).toBeOnTheScreen();
  await tap('Show all 2');
  expect(screen.getByText('It crosses itself.')).toBeOnTheScreen();
});

test('a failed import gives the reason and leaves the list whole', async () => {
  await show({}, { importTasks: failing('The planner could not be reached.') });
  await tap('Import');
  expect(screen.getByText('The planner could not be reached.')).toBeOnTheScreen();
  expect(screen.getByText('Drill barley')).toBeOnTheScreen();
});

test('a swipe deletes only once confirmed', async () => {
  const { actions } = await show();
  await swipe();
  expect(actions.deleteMission).not.toHaveBeenCalled();
  await tap('Delete');
  expect(actions.deleteMission).toHaveBeenCalledWith('drilling');
});

test('a delete by the button that fails in the cloud says so', async () => {
  await show({}, { deleteMission: failing('The server did not answer.') });
  await tap('Delete Drill barley');
  await tap('Delete');
  expect(screen.getByText('The server did not answer.')).toBeOnTheScreen();
});

test('a running mission cannot be swiped away', async () => {
  await show(atWork());
  await swipe();
  expect(screen.getByText(/A running mission cannot be deleted/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('an offline phone can neither import nor delete', async () => {
  await show({ link: 'offline' });
  expect(button('Import')).toBeDisabled();
  await tap('Delete Drill barley');
  expect(screen.getByText('Reconnect to delete a mission.')).toBeOnTheScreen();
});

test('a viewer sees the missions but no Import or Delete', async () => {
  await show({ role: 'viewer' });
  expect(screen.getByText('Drill barley')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Import$|Delete)/ })).toBeNull();
});
