import { isEditable } from '@swathline/domain/missionStates.js';
import { progressPct } from '@swathline/domain/progress.js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '../../components/Card.jsx';
import Icon from '../../components/Icon.jsx';
import MissionBadge from '../../components/MissionBadge.jsx';
import MissionProgress from '../../components/MissionProgress.jsx';
import MutedText from '../../components/MutedText.jsx';
import { MISSION_SOURCE_LABELS } from '../../constants/labels.js';
import { TARGET } from '../../constants/layout.js';
import { useAppState } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useFormat.js';
import { formatDate } from '../../utils/format.js';

function Fact({ icon, parts }) {
  const text = parts.filter(Boolean).join(' · ');
  if (!text) return null;
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} />
      <MutedText numberOfLines={2} style={styles.words}>
        {text}
      </MutedText>
    </View>
  );
}

function Progress({ mission }) {
  const percent = useAppState((state) => progressPct(mission, state.machines[mission.machineId]));
  const ended = mission.endedAt && formatDate(mission.endedAt);
  return <MissionProgress name={ended} state={mission.state} percent={percent} />;
}

export default function MissionCard({ mission, onPress }) {
  const format = useFormat();
  const { name, state, source, config, fieldName, totalAreaHa, lastError } = mission;
  const implement = useAppState((all) => all.implements[config.implementId]?.name);
  const width = config.widthM ? format.width(config.widthM) : 'Width not set';

  return (
    <Card onPress={onPress} style={styles.card}>
      <Text variant="titleMedium" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <View style={styles.facts}>
        <Fact
          icon="map-outline"
          parts={[fieldName !== name && fieldName, format.area(totalAreaHa)]}
        />
        <Fact icon="construct-outline" parts={[implement, width, format.speed(config.speedKmh)]} />
        <Fact icon="alert-circle-outline" parts={[lastError]} />
      </View>
      {isEditable(state) ? (
        <View style={styles.line}>
          <MissionBadge state={state} />
          <MutedText style={styles.words}>{MISSION_SOURCE_LABELS[source].label}</MutedText>
          <Icon name="chevron-forward" />
        </View>
      ) : (
        <Progress mission={mission} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  // Leaves room for the row's delete button.
  name: { marginRight: TARGET - 12 },
  facts: { gap: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
});
