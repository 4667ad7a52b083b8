import { act, fireEvent, screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import AlertBanner from '../../../src/components/alerts/AlertBanner.jsx';
import AlertsScreen from '../../../src/screens/Alerts/AlertsScreen.jsx';
import SettingsScreen from '../../../src/screens/Settings/SettingsScreen.jsx';
import SetupScreen from '../../../src/screens/Setup/SetupScreen.jsx';
import SignInScreen from '../../../src/screens/SignIn/SignInScreen.jsx';
import { readSettings } from '../../../src/services/settings.js';
import { button, tap } from './support/controls.js';
import { choose, failing, setTo, type } from './support/forms.js';
import { anAlert, NOW } from './support/records.js';
import { renderScreen } from './support/renderScreen.jsx';

const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

describe('Setup', () => {
  const filled = { apiKey: 'key', projectId: 'farm', functionsUrl: 'https://farm.example/' };

  test('a build names each setting that is missing or malformed', async () => {
    const props = readSettings({ ...filled, functionsUrl: 'farm.example', clientId: 'app' });
    await renderScreen(SetupScreen, { props });
    expect(screen.getAllByText(/^EXPO_PUBLIC_/).map((name) => name.props.children)).toEqual([
      'EXPO_PUBLIC_FUNCTIONS_URL',
      'EXPO_PUBLIC_SIGN_ON_ISSUER',
      'EXPO_PUBLIC_SIGN_ON_PROVIDER_ID',
    ]);
    sees('Not valid');
  });

  test('single sign-on and crash reports can be left out', () => {
    expect(readSettings(filled).settings).toEqual({
      firebase: { apiKey: 'key', projectId: 'farm' },
      functionsUrl: 'https://farm.example',
      signOn: null,
      bugsnagKey: null,
    });
  });
});

describe('Sign-in', () => {
  test('a refused password shows "Sign-in failed", and Retry sends what is typed now', async () => {
    const signIn = failing('The password is wrong.');
    await renderScreen(SignInScreen, { actions: { signIn } });
    await tap('Sign in');
    sees('Enter an e-mail address');
    expect(screen.queryByText('Use single sign-on')).toBeNull();

    await type('E-mail', ' Me@Farm.example ');
    await type('Password', 'a');
    await tap('Sign in');
    sees('Sign-in failed');
    await type('Password', 'b');
    await tap('Retry');
    expect(signIn.mock.calls).toEqual([
      ['me@farm.example', 'a'],
      ['me@farm.example', 'b'],
    ]);
  });

  test('closing the single sign-on page is no failure, and a refusal can be retried', async () => {
    const proof = { idToken: 'token', nonce: 'once' };
    const authorize = jest.fn(async () => proof);
    authorize.mockResolvedValueOnce(null).mockRejectedValueOnce(new Error('Refused.'));
    const services = { singleSignOn: { authorize } };
    const { actions } = await renderScreen(SignInScreen, { services });
    await tap('Use single sign-on');
    expect(screen.queryByText('Sign-in failed')).toBeNull();
    await tap('Use single sign-on');
    sees('Sign-in failed');
    await tap('Retry');
    expect(actions.signInWithProvider.mock.calls).toEqual([[proof]]);
  });

  test('a password reset goes to the address that was already typed', async () => {
    const { actions } = await renderScreen(SignInScreen);
    await type('E-mail', 'me@farm.example');
    await tap('Forgot password?');
    await tap('Send link');
    expect(actions.sendPasswordReset).toHaveBeenCalledWith('me@farm.example');
    sees('Check your e-mail');
  });
});

describe('Alerts', () => {
  const alerts = [
    anAlert({ id: 'seen', text: 'Job finished', severity: 'info', lastAt: NOW - 60_000 }),
    anAlert({ id: 'again', text: 'RTK lost', count: 4 }),
  ];
  const reads = { allAt: 0, marks: { seen: NOW, again: NOW - 1 } };
  const show = (state, actions) =>
    renderScreen(AlertsScreen, { state: { alerts, reads, ...state }, actions });
  const rows = () => screen.getAllByRole('button', { name: /Tractor 1/ });

  test('the newest comes first with its count, and a tap reads it and opens the machine', async () => {
    const { actions, navigation } = await show();
    sees('1 unread');
    expect(rows()[0]).toHaveAccessibleName(/^Unread, Warning, Tractor 1, RTK lost, .* 4 times$/);
    expect(rows()[1]).toHaveAccessibleName(/^Info, Tractor 1, Job finished/);
    await tap(/RTK lost/);
    expect(actions.markAlertRead).toHaveBeenCalledWith('again');
    expect(navigation.navigate).toHaveBeenCalledWith('Machine', { machineId: 'tractor' });
  });

  test('a read mark that fails says so, and none is queued while offline', async () => {
    const { actions, setState } = await show({}, { markAllAlertsRead: failing('No signal.') });
    await tap('Mark as read');
    expect(actions.markAlertRead).toHaveBeenCalledWith('again');
    await tap('Mark all read');
    sees('No signal.');
    setState({ link: 'offline' });
    expect(button('Mark all read')).toBeDisabled();
    expect(button('Mark as read')).toBeDisabled();
  });

  test('of 10,000 alerts only a screenful is drawn', async () => {
    await show({ alerts: Array.from({ length: 10_000 }, (_, n) => anAlert({ id: `a${n}` })) });
    sees('10000 unread');
    expect(screen.getAllByText('Obstacle ahead').length).toBeLessThan(30);
  });

  test('an empty list does not claim "No alerts" before it knows', async () => {
    const { setState } = await show({ alerts: [], historyLoaded: false });
    sees('Loading alerts…');
    setState({ link: 'offline' });
    sees('No alerts saved on this phone');
    setState({ link: 'live', historyLoaded: true });
    sees('No alerts');
  });

  test('a banner vibrates once though the screen changes, and opens its alert', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
    const [banner, onOpen] = [anAlert(), jest.fn()];
    const { actions } = await renderScreen(AlertBanner, { props: { onOpen }, state: { banner } });
    screen.rerender(<AlertBanner key="next screen" onOpen={onOpen} />);
    await tap(/Obstacle ahead/);
    expect(vibrate).toHaveBeenCalledTimes(1);
    expect(onOpen).toHaveBeenCalledWith(banner);
    expect(actions.dismissBanner).toHaveBeenCalled();
  });
});

describe('Settings', () => {
  test('an alert type, the units and the theme can each be changed', async () => {
    const { actions, store } = await renderScreen(SettingsScreen);
    await setTo('Obstacle', false);
    await choose('Imperial');
    await choose('Night');
    expect(actions.setPrefs.mock.calls.flat()).toEqual([
      { enabled: { ...store.getState().prefs.enabled, obstacle: false } },
      { units: 'imperial' },
      { theme: 'dark' },
    ]);
  });

  test('a hint says when notifications are denied or not set up', async () => {
    const { setState } = await renderScreen(SettingsScreen, { state: { push: 'denied' } });
    sees('Notifications are turned off');
    setState({ push: 'none' });
    sees('Push notifications are not set up');
    setState({ push: 'granted' });
    expect(screen.queryByText(/notifications are/i)).toBeNull();
  });

  test('only a manager is led to the team and the equipment', async () => {
    const app = await renderScreen(SettingsScreen, { state: { role: 'manager' } });
    await tap('Team');
    expect(app.navigation.navigate).toHaveBeenCalledWith('Team');
    app.setState(({ user }) => ({ user: { ...user, role: 'operator' } }));
    expect(screen.queryByText(/^(Team|Machines|Implements)$/)).toBeNull();
  });

  test('a person can rename themselves, and is asked before signing out', async () => {
    const { actions } = await renderScreen(SettingsScreen);
    await tap('Change your name');
    await type('Display name', ' Night operator ');
    await tap('Save');
    expect(actions.setDisplayName).toHaveBeenCalledWith('Night operator');

    await tap('Sign out');
    expect(actions.signOut).not.toHaveBeenCalled();
    await act(async () => fireEvent.press(screen.getAllByText('Sign out').at(-1)));
    expect(actions.signOut).toHaveBeenCalled();
  });
});
