import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState.jsx';
import { PADDING } from '../../constants/layout.js';
import FleetTotals from './FleetTotals.jsx';
import MachineCard from './MachineCard.jsx';

// Holding the scroll position would hide a machine that has just moved to the top.
const UNANCHORED = { disabled: true };

const keyOf = (id) => id;
const renderCard = ({ item }) => <MachineCard machineId={item} />;

export default function FleetList({ ids, refresh, onClearSearch }) {
  return (
    <FlashList
      testID="fleet-list"
      data={ids}
      keyExtractor={keyOf}
      renderItem={renderCard}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={FleetTotals}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No machine matches"
          action={{ label: 'Clear search', kind: 'secondary', onPress: onClearSearch }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: PADDING, paddingVertical: 4 } });
