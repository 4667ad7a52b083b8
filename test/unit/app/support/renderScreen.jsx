import { NavigationContext } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import AppFrame from '../../../../src/components/AppFrame.jsx';
import { AppContext } from '../../../../src/hooks/useApp.js';
import { aState } from './records.js';

/** `given`, with a mock made for any other name on its first use. */
const withMocks = (given, implementation) =>
  new Proxy({ ...given }, { get: (mocks, name) => (mocks[name] ??= jest.fn(implementation)) });

/** An app whose store holds `aState(state)` and whose actions and services are mocks. */
export function fakeApp({ state, actions, services } = {}) {
  const store = createStore(() => aState(state));
  const setState = (patch) => act(() => store.setState(patch));
  return {
    store,
    now: () => store.getState().now,
    actions: withMocks({ followTrail: () => () => {}, ...actions }, async () => {}),
    services: {
      MapView: (props) => <View testID="map" {...props} />,
      CameraFrame: (props) => <View testID="camera" {...props} />,
      shareFile: jest.fn(async () => {}),
      crashReports: withMocks(),
      location: { watch: () => () => {} },
      singleSignOn: null,
      push: null,
      ...services,
    },
    setState,
    /** Changes one record as the live stream would, as in `change('machines', id, { lat })`. */
    change: (table, id, changes) =>
      setState((now) => ({ [table]: { ...now[table], [id]: { ...now[table][id], ...changes } } })),
  };
}

/** Renders a screen with route `params`, or any component with `props`, inside a fake app. */
export async function renderScreen(Component, { params, props, ...options } = {}) {
  const app = fakeApp(options);
  const navigation = withMocks({ isFocused: () => true, addListener: () => () => {} });
  const wrapper = ({ children }) => (
    <AppContext value={app}>
      <NavigationContext value={navigation}>
        <AppFrame>{children}</AppFrame>
      </NavigationContext>
    </AppContext>
  );

  render(<Component {...(props ?? { navigation, route: { params } })} />, { wrapper });
  // Lists finish drawing a frame later.
  const drawn = jest.fn();
  requestAnimationFrame(drawn);
  await waitFor(() => expect(drawn).toHaveBeenCalled(), { interval: 1 });
  await act(async () => {});
  return { ...app, navigation };
}
