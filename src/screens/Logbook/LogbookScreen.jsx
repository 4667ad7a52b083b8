import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState.jsx';
import ExportButton from '../../components/ExportButton.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import Screen from '../../components/Screen.jsx';
import { COLUMN, GAP, PADDING } from '../../constants/layout.js';
import { useAppState } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useFormat.js';
import { logbookFile } from '../../utils/exportFiles.js';
import { entriesOf, filtered, NO_FILTER } from './logbook.js';
import LogbookEntry from './LogbookEntry.jsx';
import LogbookFilters from './LogbookFilters.jsx';
import LogbookTotals from './LogbookTotals.jsx';
import { useMissingSummaries } from './useMissingSummaries.js';

const keyOf = ({ id }) => id;
const renderEntry = ({ item }) => (
  <View style={styles.row}>
    <LogbookEntry mission={item} />
  </View>
);

export default function LogbookScreen() {
  const format = useFormat();
  const missions = useAppState((state) => state.missions);
  // Totals over half of the history would look complete and be wrong.
  const loading = useAppState((state) => !state.historyLoaded && state.link !== 'offline');
  const [filter, setFilter] = useState(NO_FILTER);
  const entries = useMemo(() => entriesOf(missions), [missions]);
  const shown = useMemo(() => filtered(entries, filter), [entries, filter]);
  const { measuring } = useMissingSummaries(shown);

  if (loading || entries.length === 0) {
    return (
      <Screen>
        {loading ? (
          <LoadingState label="Loading the logbook…" />
        ) : (
          <EmptyState
            icon="book-outline"
            title="No work recorded yet"
            message="Run a mission. When it ends, it is entered here with its report."
          />
        )}
      </Screen>
    );
  }

  const exportButton = (
    <ExportButton
      large
      kind="primary"
      label="Export CSV"
      disabled={measuring || shown.length === 0}
      makeFile={() => logbookFile(shown, format)}
    />
  );

  return (
    <Screen scroll={false} footer={exportButton}>
      <FlashList
        data={shown}
        keyExtractor={keyOf}
        renderItem={renderEntry}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={[styles.row, styles.header]}>
            <LogbookFilters entries={entries} filter={filter} onChange={setFilter} />
            <LogbookTotals entries={shown} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="funnel-outline"
            title="No missions match these filters"
            action={{
              kind: 'secondary',
              label: 'Clear filters',
              onPress: () => setFilter(NO_FILTER),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { ...COLUMN, paddingHorizontal: PADDING, paddingBottom: GAP },
  header: { paddingTop: GAP, gap: GAP },
});
