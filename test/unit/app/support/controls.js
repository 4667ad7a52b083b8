import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export const button = (name) => screen.getByRole('button', { name });

export const tap = (name) => act(async () => fireEvent.press(button(name)));

export const stopGesture = () => getByGestureTestId('emergency-stop');

export const holdEmergencyStop = () =>
  act(async () => fireGestureHandler(stopGesture(), [{ state: State.ACTIVE }]));
