import { progressPct } from '@swathline/domain/progress.js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '../../components/Card.jsx';
import Icon from '../../components/Icon.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import MissionProgress from '../../components/MissionProgress.jsx';
import StatusBadge from '../../components/StatusBadge.jsx';
import { selfPauseReason } from '../../utils/machineFacts.js';

export default function CurrentMission({ machine, mission, onOpen }) {
  if (!mission) {
    return (
      <Card style={styles.idle}>
        <InfoRow icon="moon" tone="unknown" label="No mission under way" />
      </Card>
    );
  }

  const reason = selfPauseReason(mission);
  return (
    <Card testID="current-mission" accessibilityHint="Opens Live mission" onPress={onOpen}>
      <View style={styles.row}>
        <Text variant="titleMedium" numberOfLines={2} style={styles.name}>
          {mission.name}
        </Text>
        <Text variant="labelMedium">Watch live</Text>
        <Icon name="chevron-forward" />
      </View>
      {reason ? <StatusBadge tone="warning" label={reason} /> : null}
      <MissionProgress
        name={mission.fieldName}
        state={mission.state}
        percent={progressPct(mission, machine)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  idle: { paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flex: 1, marginRight: 8 },
});
