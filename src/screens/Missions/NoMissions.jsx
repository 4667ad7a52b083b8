import { ScrollView, StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import { useAppState } from '../../hooks/useApp.js';

export default function NoMissions({ filter, onShowAll }) {
  const loading = useAppState((state) => state.link !== 'offline' && !state.historyLoaded);
  const noPlanner = useAppState((state) => state.farm?.plannerConnected === false);

  if (loading) return <LoadingState label="Loading missions…" />;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.fill}>
      {filter === 'all' ? (
        <EmptyState
          icon="map"
          title="No missions yet. Import tasks planned in the cloud."
          message={noPlanner && 'Whoever set up Swathline has to connect a planner first.'}
        />
      ) : (
        <EmptyState
          icon="funnel"
          title={`No ${filter} missions`}
          action={{ kind: 'secondary', label: 'Show all', onPress: onShowAll }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
