import { screen } from '@testing-library/react-native';
import MachineScreen from '../../../src/screens/Machine/MachineScreen.jsx';
import SystemScreen from '../../../src/screens/Machine/SystemScreen.jsx';
import { button, tap } from './support/controls.js';
import { aMachine, aSystem, atWork, NOW } from './support/records.js';
import { renderScreen } from './support/renderScreen.jsx';

const params = { machineId: 'tractor' };
const show = (state) => renderScreen(MachineScreen, { params, state });

test('each of the six tiles says how its system is, and opens it', async () => {
  const systems = {
    engine: aSystem({ level: 'warning' }),
    safety: aSystem({ level: 'fault' }),
    hitch: undefined,
  };
  const { navigation } = await show({ machines: [aMachine({ systems })] });
  expect(screen.getAllByRole('button', { name: /: OK$/ })).toHaveLength(3);
  expect(button('Engine: Warning')).toBeVisible();
  expect(button('Hitch: Unknown')).toBeVisible();
  await tap('Safety: Fault');
  expect(navigation.navigate).toHaveBeenCalledWith('System', { ...params, system: 'safety' });
});

test('the current mission leads to Live mission', async () => {
  const { navigation } = await show(atWork());
  expect(screen.getByLabelText('Heading: 90° E')).toBeVisible();
  await tap(/Drill barley/);
  expect(navigation.navigate).toHaveBeenCalledWith('Live', { missionId: 'drilling' });
});

test('a machine that has never reported shows no invented figure', async () => {
  const unheard = { lastSeenAt: null, positionAt: null, lat: null, lon: null, energyPct: null };
  await show({ machines: [aMachine(unheard)] });
  expect(screen.getByLabelText('Fuel or battery: —')).toBeVisible();
  expect(screen.getByText('No position yet')).toBeVisible();
  expect(button('Emergency Stop')).toBeEnabled();
});

test('losing access to a machine takes its data and controls away', async () => {
  const { setState } = await show(atWork());
  setState({ machines: {}, machineIds: [], missions: {} });
  expect(screen.getByText('This machine is not available')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Emergency Stop' })).toBeNull();
});

test('GNSS detail shows its values, and turns unknown after 30 s without an update', async () => {
  const { setState } = await renderScreen(SystemScreen, { params: { ...params, system: 'gnss' } });
  for (const text of ['OK', 'Satellites', '24', 'Correction age', '1 s', 'just now']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  setState({ now: NOW + 30_000 });
  for (const text of ['Unknown', '30 s ago', 'Last known values']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(button('Emergency Stop')).toBeEnabled();
});
