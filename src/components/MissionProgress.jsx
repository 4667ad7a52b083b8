import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MISSION_STATE_LABELS } from '../constants/labels.js';
import { formatPercent } from '../utils/format.js';
import MissionBadge from './MissionBadge.jsx';
import ProgressBar from './ProgressBar.jsx';

export default function MissionProgress({ name, state, percent }) {
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <MissionBadge state={state} />
        <Text variant="bodyMedium" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="titleMedium">{formatPercent(percent)}</Text>
      </View>
      <ProgressBar percent={percent} tone={MISSION_STATE_LABELS[state].tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
