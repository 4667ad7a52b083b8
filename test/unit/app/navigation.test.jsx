import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import AppFrame from '../../../src/components/AppFrame.jsx';
import { AppContext } from '../../../src/hooks/useApp.js';
import AppStack from '../../../src/navigation/AppStack.jsx';
import { NO_USER } from '../../../src/store/state.js';
import { button, tap } from './support/controls.js';
import { anAlert, atWork, NOW } from './support/records.js';
import { fakeApp } from './support/renderScreen.jsx';

const title = (name) => screen.findByRole('heading', { name });

async function open(path, state) {
  Linking.getInitialURL.mockResolvedValue(`swathline://${path}`);
  const app = fakeApp({ state });
  render(
    <AppContext value={app}>
      <AppFrame>
        <AppStack />
      </AppFrame>
    </AppContext>,
  );
  await screen.findAllByRole('heading');
  return app;
}

test('Back from an address leads through its machine, brought up to date, to Fleet', async () => {
  const { setState } = await open('machines/tractor/systems/gnss');
  expect(await title('GNSS')).toBeVisible();
  setState({ now: NOW + 30_000 });
  await tap('Back');
  expect(button('GNSS: Unknown')).toBeVisible();
  await tap('Back');
  expect(await title('Fleet')).toBeVisible();
});

test.each([
  ['manager', 'Implements'],
  ['operator', 'Settings'],
])("a %s who opens a manager's address lands on %s", async (role, name) => {
  await open('settings/implements', { role });
  expect(await title(name)).toBeVisible();
});

test('an alert shows over any screen and opens its machine', async () => {
  const { setState } = await open('settings');
  setState({ banner: anAlert() });
  await tap(/Obstacle ahead/);
  expect(await title('Machine')).toBeVisible();
});

test('signing out in mid-mission leaves only the sign-in screen', async () => {
  const { setState } = await open('missions/drilling/live', atWork());
  expect(screen.getByText('Tractor 1 · Drill barley')).toBeVisible();
  setState({ ...NO_USER, session: 'signedOut' });
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(screen.queryByText(/Tractor 1/, { includeHiddenElements: true })).toBeNull();
});
