import { isRead } from '@swathline/domain/alerts.js';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { ALERT_TYPE_LABELS, SEVERITY_LABELS } from '../../constants/labels.js';
import { COLUMN, GAP, PADDING, TARGET } from '../../constants/layout.js';
import { useAppState } from '../../hooks/useApp.js';
import { formatMoment } from '../../utils/format.js';
import Card from '../Card.jsx';
import Icon from '../Icon.jsx';
import IconAction from '../IconAction.jsx';
import IconDisc from '../IconDisc.jsx';
import MutedText from '../MutedText.jsx';
import StatusBadge from '../StatusBadge.jsx';

export default function AlertRow({ alert, canMark, onOpen, onMarkRead }) {
  const { colors } = useTheme();
  const unread = useAppState((state) => !isRead(alert, state.reads));
  const time = useAppState((state) => formatMoment(alert.lastAt, state.now));
  const severity = SEVERITY_LABELS[alert.severity];
  const when = alert.count > 1 ? `${time} · ${alert.count} times` : time;
  const spoken = [unread && 'Unread', severity.label, alert.machineName, alert.text, when];

  return (
    <View style={styles.row}>
      <Card aria-label={spoken.filter(Boolean).join(', ')} onPress={onOpen} style={styles.card}>
        <IconDisc
          icon={ALERT_TYPE_LABELS[alert.type].icon}
          tone={unread ? severity.tone : 'unknown'}
        />
        <View style={styles.words}>
          <View style={styles.title}>
            {unread && <Icon name="ellipse" size={10} color={colors.primary} />}
            <Text variant={unread ? 'titleSmall' : 'bodyLarge'} style={styles.name}>
              {alert.machineName}
            </Text>
          </View>
          <Text variant="bodyLarge" style={!unread && { color: colors.onSurfaceVariant }}>
            {alert.text}
          </Text>
          <View style={styles.facts}>
            <StatusBadge {...severity} />
            <MutedText>{when}</MutedText>
          </View>
        </View>
      </Card>
      {unread && (
        <View style={styles.mark}>
          <IconAction
            icon="checkmark"
            label="Mark as read"
            disabled={!canMark}
            onPress={onMarkRead}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...COLUMN, paddingHorizontal: PADDING, paddingTop: 2, paddingBottom: GAP - 2 },
  card: { flexDirection: 'row' },
  words: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: TARGET - PADDING },
  name: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, marginTop: 6 },
  mark: { position: 'absolute', top: 4, right: PADDING + 2 },
});
