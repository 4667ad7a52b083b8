import { useNavigation } from '@react-navigation/native';
import { useAppState } from '../hooks/useApp.js';
import EmptyState from './EmptyState.jsx';
import LoadingState from './LoadingState.jsx';
import Screen from './Screen.jsx';

const KINDS = {
  machine: {
    table: 'machines',
    complete: 'loaded',
    gone: 'It was unpaired, or you no longer have access to it.',
  },
  mission: {
    table: 'missions',
    complete: 'historyLoaded',
    gone: 'It was deleted, or you no longer have access to its machine.',
  },
};

/** Renders its children only while the store holds the machine or mission with this id. */
export default function RecordGate({ kind, id, children }) {
  const { table, complete, gone } = KINDS[kind];
  const navigation = useNavigation();
  const status = useAppState((state) => {
    if (Object.hasOwn(state[table], id)) return 'present';
    if (state.link === 'offline') return 'offline';
    return state.link === 'live' && state[complete] ? 'gone' : 'loading';
  });

  if (status === 'present') return children;

  return (
    <Screen>
      {status === 'loading' ? (
        <LoadingState label={`Loading the ${kind}…`} />
      ) : (
        <EmptyState
          tone="unknown"
          title={`This ${kind} is not available`}
          message={status === 'gone' ? gone : 'It is not saved on this phone. Reconnect to see it.'}
          action={{ label: 'Back to Fleet', onPress: () => navigation.popToTop() }}
        />
      )}
    </Screen>
  );
}
