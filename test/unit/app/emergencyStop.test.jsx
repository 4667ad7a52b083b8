import { act, fireEvent, screen } from '@testing-library/react-native';
import Screen from '../../../src/components/Screen.jsx';
import { button, holdEmergencyStop, stopGesture, tap } from './support/controls.js';
import { aMachine, NOW } from './support/records.js';
import { renderScreen } from './support/renderScreen.jsx';

const UNANSWERED = { tractor: { kind: 'estop', status: 'timeout', sentAt: NOW } };

const show = (state) => renderScreen(Screen, { props: { stopMachineId: 'tractor' }, state });
const gestureStep = (name) => act(async () => stopGesture().handlers[name]({}));

test('a hold of one second sends Emergency Stop, however much the thumb wanders', async () => {
  const { actions } = await show();
  expect(stopGesture().config).toMatchObject({ minDurationMs: 1000, maxDist: 150 });
  await holdEmergencyStop();
  expect(actions.emergencyStop.mock.calls).toEqual([['tractor']]);
});

test('a brush against the button sends nothing', async () => {
  const { actions } = await show();
  await gestureStep('onBegin');
  await gestureStep('onFinalize');
  fireEvent(button('Emergency Stop'), 'click', { nativeEvent: { pointerType: 'touch' } });
  expect(actions.emergencyStop).not.toHaveBeenCalled();
});

test('when the screen changes to another machine mid-hold, only the first is stopped', async () => {
  const { actions } = await show({ machines: [aMachine(), aMachine({ id: 'sprayer' })] });
  await gestureStep('onBegin');
  await act(async () => screen.rerender(<Screen stopMachineId="sprayer" />));
  await gestureStep('onStart');
  await gestureStep('onFinalize');
  expect(actions.emergencyStop.mock.calls).toEqual([['tractor']]);

  await holdEmergencyStop();
  expect(actions.emergencyStop).toHaveBeenLastCalledWith('sprayer');
});

test.each([
  ['a screen reader', 'accessibilityAction', { actionName: 'activate' }],
  ['a keyboard', 'click', { detail: 0, pointerType: '' }],
])('%s can send Emergency Stop without holding', async (_, event, nativeEvent) => {
  const { actions } = await show();
  fireEvent(button('Emergency Stop'), event, { nativeEvent });
  expect(actions.emergencyStop).toHaveBeenCalledWith('tractor');
});

test('Emergency Stop is sent even when both the phone and the machine seem offline', async () => {
  const { actions } = await show({ link: 'offline', now: NOW + 600_000 });
  await holdEmergencyStop();
  expect(actions.emergencyStop).toHaveBeenCalledWith('tractor');
});

test('an unanswered Emergency Stop points to the physical stop and can be sent again', async () => {
  const { actions } = await show({ emergencyStops: UNANSWERED });
  expect(screen.getByText('No response from machine')).toBeVisible();
  expect(screen.getByText(/Use the physical stop/)).toBeVisible();
  await tap('Send again');
  expect(actions.emergencyStop).toHaveBeenCalledWith('tractor');
});

test('the warning stands until the machine reports a latch after the stop was sent', async () => {
  const machines = [aMachine({ estopLatched: true, lastSeenAt: NOW - 600_000 })];
  const { actions, change } = await show({ machines, emergencyStops: UNANSWERED });
  expect(button('Send again')).toBeVisible();
  change('machines', 'tractor', { lastSeenAt: NOW + 9000 });
  expect(screen.getByText('Emergency Stop is latched')).toBeVisible();
  expect(actions.dismissEmergencyStop.mock.calls).toEqual([['tractor']]);
});

test("a viewer sees a colleague's unconfirmed stop, but has no button at all", async () => {
  const unconfirmedStop = { sentAt: NOW - 3000, by: 'Night operator' };
  await show({ role: 'viewer', machines: [aMachine({ unconfirmedStop })] });
  expect(screen.getByText(/Night operator sent it .* Use the physical stop/)).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
});
