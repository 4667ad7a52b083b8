import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { isRead } from '@swathline/domain/alerts.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { COLUMN, GAP, PADDING } from '../../constants/layout.js';
import { useActions, useAppState } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useUnreadCount } from '../../hooks/useUnreadCount.js';
import ActionButton from '../ActionButton.jsx';
import EmptyState from '../EmptyState.jsx';
import LoadingState from '../LoadingState.jsx';
import Notice from '../Notice.jsx';
import AlertRow from './AlertRow.jsx';

// Someone reading further down keeps their place; at the top, a new alert comes into view.
const KEEP_PLACE = { autoscrollToTopThreshold: 100 };

export default function AlertList() {
  const navigation = useNavigation();
  const { markAlertRead, markAllAlertsRead } = useActions();
  const byId = useAppState((state) => state.alerts);
  const reads = useAppState((state) => state.reads);
  const offline = useAppState((state) => state.link === 'offline');
  const complete = useAppState((state) => state.historyLoaded);
  const marking = useAsyncAction((id) => (id ? markAlertRead(id) : markAllAlertsRead()));
  const alerts = useMemo(() => Object.values(byId).sort((a, b) => b.lastAt - a.lastAt), [byId]);
  const unread = useUnreadCount();

  function open(alert) {
    if (!offline && !isRead(alert, reads)) marking.run(alert.id);
    navigation.navigate('Machine', { machineId: alert.machineId });
  }

  if (alerts.length === 0) {
    if (!offline && !complete) return <LoadingState label="Loading alerts…" />;
    return offline ? (
      <EmptyState
        icon="cloud-offline"
        tone="unknown"
        title="No alerts saved on this phone"
        message="Any that were raised since will appear when the connection is back."
      />
    ) : (
      <EmptyState
        icon="notifications"
        title="No alerts"
        message="Obstacles, faults and finished missions will appear here."
      />
    );
  }

  return (
    <View style={styles.list}>
      <View style={styles.head}>
        <View style={styles.summary}>
          <Text variant="titleSmall">{unread > 0 ? `${unread} unread` : 'All read'}</Text>
          <ActionButton
            kind="quiet"
            icon="checkmark-done"
            label="Mark all read"
            disabled={offline || unread === 0}
            onPress={marking.run}
          />
        </View>
        {marking.error && (
          <Notice
            tone="fault"
            title="Not marked as read"
            message={marking.error}
            onDismiss={marking.reset}
            style={styles.notice}
          />
        )}
      </View>
      <FlashList
        data={alerts}
        keyExtractor={(alert) => alert.id}
        maintainVisibleContentPosition={KEEP_PLACE}
        renderItem={({ item }) => (
          <AlertRow
            alert={item}
            canMark={!offline}
            onOpen={() => open(item)}
            onMarkRead={() => marking.run(item.id)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  head: { ...COLUMN, paddingHorizontal: PADDING },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 4,
  },
  notice: { marginBottom: GAP },
});
