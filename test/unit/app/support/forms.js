import { act, fireEvent, screen } from '@testing-library/react-native';

export const fire = (...event) => act(async () => fireEvent(...event));

export const type = (label, text) => fire(screen.getByLabelText(label), 'changeText', text);

export const choose = (name, role = 'radio') => fire(screen.getByRole(role, { name }), 'press');

/** Sets a switch or a picker. */
export const setTo = (label, value) => fire(screen.getByLabelText(label), 'valueChange', value);

export const failing = (message) => jest.fn(() => Promise.reject(new Error(message)));
