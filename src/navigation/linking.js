import { getStateFromPath } from '@react-navigation/native';
import { ROUTES } from './routes.jsx';

const paths = Object.entries(ROUTES).map(([name, { path }]) => [name, path]);

function withBackStack(route) {
  if (route.name === 'Fleet') return [route];
  const name = ROUTES[route.name]?.parent ?? 'Fleet';
  const params = name === 'Machine' ? { machineId: route.params.machineId } : undefined;
  return [...withBackStack({ name, params }), route];
}

export const linking = {
  prefixes: ['swathline://'],
  config: { screens: { SignIn: 'sign-in', ...Object.fromEntries(paths) } },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    return state && { routes: withBackStack(state.routes[0]) };
  },
};
