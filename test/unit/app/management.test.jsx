import { usePreventRemove } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import ImplementsScreen from '../../../src/screens/Equipment/ImplementsScreen.jsx';
import MachinesScreen from '../../../src/screens/Equipment/MachinesScreen.jsx';
import MemberScreen from '../../../src/screens/Team/MemberScreen.jsx';
import TeamScreen from '../../../src/screens/Team/TeamScreen.jsx';
import { button, tap } from './support/controls.js';
import { choose, failing, setTo, type } from './support/forms.js';
import { aMachine, NOW } from './support/records.js';
import { renderScreen } from './support/renderScreen.jsx';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  usePreventRemove: jest.fn(),
}));

const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const show = (Screen, { state, ...options } = {}) =>
  renderScreen(Screen, { ...options, state: { role: 'manager', ...state } });

describe('Team', () => {
  const hand = {
    id: 'hand',
    email: 'hand@farm.example',
    displayName: null,
    role: 'operator',
    machineIds: ['tractor'],
    until: NOW - 1,
    joined: false,
  };
  const showHand = (actions) =>
    show(MemberScreen, {
      params: { memberId: 'hand' },
      actions: { listTeam: async () => [hand], ...actions },
    });

  test('a team that fails to load can be tried again, and shows who cannot get in', async () => {
    const listTeam = jest.fn(async () => [hand]).mockRejectedValueOnce(new Error('No signal.'));
    const { setState } = await show(TeamScreen, { actions: { listTeam } });
    sees('No signal.');
    await tap('Try again');
    expect(await screen.findByText('Invited')).toBeOnTheScreen();
    sees('Access ended');
    setState({ link: 'offline' });
    expect(button('Add a person')).toBeDisabled();
  });

  test('a seasonal hand gets one machine until the end of a day that is still to come', async () => {
    const addMember = jest.fn(async () => ({ mailed: true }));
    await show(MemberScreen, { actions: { addMember } });
    await type('E-mail', 'Hand@farm.example');
    await choose('Only some');
    await setTo('Ends on a set day', true);
    await setTo('Month', String(2027 * 12 + 3));
    await setTo('Last day', '1');
    await tap('Add to team');
    sees('Choose at least one machine');
    sees('This day has passed');
    expect(usePreventRemove.mock.lastCall[0]).toBe(true);

    await choose('Tractor 1', 'checkbox');
    await setTo('Last day', '30');
    await tap('Add to team');
    const until = new Date(2027, 4, 1).getTime() - 1;
    expect(addMember.mock.calls).toEqual([
      [{ email: hand.email, role: 'operator', machineIds: ['tractor'], until }],
    ]);
    sees(/has been sent a link/);
    expect(usePreventRemove.mock.lastCall[0]).toBe(false);
  });

  test('someone who is made a manager loses their limits', async () => {
    const { actions, navigation } = await showHand();
    await choose('Manager');
    await tap('Save');
    expect(actions.updateMember.mock.calls).toEqual([
      [{ id: 'hand', role: 'manager', machineIds: null, until: null }],
    ]);
    expect(navigation.popTo.mock.calls).toEqual([['Team']]);
  });

  test('an invitation can be sent again, and a refused removal gives its reason', async () => {
    const { actions, navigation } = await showHand({ removeMember: failing('Not this one.') });
    await tap('Send the e-mail again');
    expect(actions.sendPasswordReset).toHaveBeenCalledWith(hand.email);
    await tap('Remove from team');
    await tap('Remove');
    sees('Not this one.');
    expect(navigation.popTo).not.toHaveBeenCalled();
  });
});

describe('Machines', () => {
  const codeFor = (machineId) =>
    jest.fn(async () => ({ code: 'ABCDE-12345', expiresAt: NOW + 600_000, machineId }));

  test("a code counts down until the kit has paired, and then gives the machine's id", async () => {
    const createPairingCode = codeFor('new-id');
    const app = await show(MachinesScreen, { actions: { createPairingCode } });
    await tap('Pair a machine');
    await type('Machine name', 'Sprayer');
    await tap('Get a code');
    expect(createPairingCode).toHaveBeenCalledWith({ name: 'Sprayer' });
    app.setState({ now: NOW + 55_000 });
    sees('ABCDE-12345');
    sees(/expires in 9:05/);
    app.change('machines', 'new-id', { pairedAt: NOW + 56_000 });
    sees('Sprayer is paired');
    sees('new-id');
  });

  test('a renewal is not done by the earlier pairing, and its code runs out', async () => {
    const createPairingCode = codeFor('tractor');
    const state = { machines: [aMachine({ pairedAt: NOW - 1 })] };
    const { setState } = await show(MachinesScreen, { state, actions: { createPairingCode } });
    await tap('Renew secret');
    await tap('Get a code');
    expect(createPairingCode).toHaveBeenCalledWith({ machineId: 'tractor' });
    sees('Waiting for Tractor 1…');
    setState({ now: NOW + 600_000 });
    sees('The code has expired');
  });

  test('a machine that is online and working cannot be unpaired', async () => {
    await show(MachinesScreen, {
      state: { machines: [aMachine({ currentMissionId: 'drilling' })] },
    });
    await tap('Unpair');
    sees('Tractor 1 is working. Stop its mission first.');
    expect(screen.queryByText('Unpair machine')).toBeNull();
  });

  test('unpairing a silent machine first warns that its mission will fail', async () => {
    const machines = [aMachine({ currentMissionId: 'drilling', lastSeenAt: NOW - 90_000 })];
    const { actions } = await show(MachinesScreen, { state: { machines } });
    await tap('Unpair');
    sees('Its mission will end as failed');
    expect(actions.unpairMachine).not.toHaveBeenCalled();
    await tap('Unpair machine');
    expect(actions.unpairMachine).toHaveBeenCalledWith('tractor');
  });
});

describe('Implements', () => {
  const showInFeet = () => show(ImplementsScreen, { state: { prefs: { units: 'imperial' } } });

  test('a width typed in feet is checked in feet and stored in metres', async () => {
    const { actions } = await showInFeet();
    await tap('Add an implement');
    await type('Name', 'Roller');
    await type('Working width', '140');
    await tap('Save');
    sees('Width must be between 1.65 ft and 131.23 ft');
    await type('Working width', '12,5');
    await tap('Save');
    expect(actions.saveImplement.mock.calls).toEqual([
      [{ name: 'Roller', defaultWidthM: expect.closeTo(3.81), retired: false }],
    ]);
  });

  test('retiring an implement leaves its width exactly as it was', async () => {
    const { actions } = await showInFeet();
    await tap(/Seed drill/);
    await setTo('Retired', true);
    await tap('Save');
    expect(actions.saveImplement.mock.calls).toEqual([
      [{ id: 'drill', name: 'Seed drill', defaultWidthM: 5, retired: true }],
    ]);
  });
});
