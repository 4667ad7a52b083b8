import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState.jsx';
import ErrorState from '../../components/ErrorState.jsx';
import IconAction from '../../components/IconAction.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import Notice from '../../components/Notice.jsx';
import Screen from '../../components/Screen.jsx';
import TextBox from '../../components/TextBox.jsx';
import { GAP, PADDING } from '../../constants/layout.js';
import { useActions, useAppState } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import FleetList from './FleetList.jsx';
import FleetMap from './FleetMap.jsx';
import OfficeView from './OfficeView.jsx';
import PauseAll from './PauseAll.jsx';
import { usePauseAll } from './usePauseAll.js';
import { useShownIds } from './useShownIds.js';

export default function FleetScreen({ navigation }) {
  const refresh = useAsyncAction(useActions().refresh);
  const loaded = useAppState((state) => state.loaded);
  const offline = useAppState((state) => state.link === 'offline');
  const empty = useAppState((state) => state.machineIds.length === 0);
  const wide = useIsWide();
  const [query, setQuery] = useState('');
  const [mapShown, setMapShown] = useState(false);
  const ids = useShownIds(query);
  const pauseAll = usePauseAll();

  if (!loaded) {
    return (
      <Screen>
        {offline ? (
          <ErrorState
            title="The fleet could not be loaded"
            message="Nothing is saved on this phone yet. Check its connection."
            onRetry={refresh.run}
          />
        ) : (
          <LoadingState label="Loading the fleet…" />
        )}
      </Screen>
    );
  }

  const failure = refresh.error && (
    <Notice tone="warning" message={refresh.error} onDismiss={refresh.reset} />
  );

  if (empty) {
    return (
      <Screen>
        {failure}
        <EmptyState
          icon="leaf"
          title="No machines linked to your account yet"
          message="A farm manager pairs machines and gives access to them, under Settings."
          action={{ label: 'Refresh', icon: 'refresh', busy: refresh.busy, onPress: refresh.run }}
        />
      </Screen>
    );
  }

  const map = <FleetMap ids={ids} navigation={navigation} />;
  const browser = (
    <>
      <View style={styles.top}>
        <View style={styles.tools}>
          <TextBox
            label="Search machines"
            placeholder="Search"
            icon="search"
            inputMode="search"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          {wide ? null : (
            <IconAction
              icon={mapShown ? 'list' : 'map-outline'}
              label={mapShown ? 'Show list' : 'Show map'}
              onPress={() => setMapShown(!mapShown)}
            />
          )}
          <IconAction
            icon="refresh"
            label="Refresh"
            disabled={refresh.busy}
            onPress={refresh.run}
          />
        </View>
        {failure}
      </View>
      {mapShown && !wide ? (
        map
      ) : (
        <FleetList ids={ids} refresh={refresh} onClearSearch={() => setQuery('')} />
      )}
    </>
  );

  return (
    <Screen scroll={false} footer={pauseAll.offered && <PauseAll {...pauseAll} />}>
      {wide ? <OfficeView list={browser} map={map} /> : browser}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: PADDING, paddingTop: GAP, paddingBottom: 8, gap: 8 },
  tools: { flexDirection: 'row', alignItems: 'center', marginRight: -GAP },
  search: { flex: 1, marginRight: 4 },
});
