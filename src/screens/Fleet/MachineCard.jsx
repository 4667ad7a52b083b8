import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';
import Age from '../../components/Age.jsx';
import Card from '../../components/Card.jsx';
import ConnectionBadge from '../../components/ConnectionBadge.jsx';
import Icon from '../../components/Icon.jsx';
import MissionProgress from '../../components/MissionProgress.jsx';
import MutedText from '../../components/MutedText.jsx';
import StatusBadge from '../../components/StatusBadge.jsx';
import { GAP } from '../../constants/layout.js';
import { useAppState } from '../../hooks/useApp.js';
import { cardFacts } from './cardFacts.js';

function MachineCard({ machineId }) {
  const navigation = useNavigation();
  const facts = useAppState(useShallow((state) => cardFacts(state, machineId)));

  if (!facts) return null;

  return (
    <Card
      testID="machine-card"
      onPress={() => navigation.navigate('Machine', { machineId })}
      style={styles.card}
    >
      <View>
        <View style={styles.row}>
          <Text variant="titleMedium" numberOfLines={2} style={styles.fill}>
            {facts.name}
          </Text>
          <ConnectionBadge machineId={machineId} />
        </View>
        <View style={[styles.row, styles.second]}>
          <MutedText numberOfLines={1} style={styles.fill}>
            {facts.online ? (
              facts.model
            ) : (
              <>
                Last heard: <Age at={facts.silentSince} />
              </>
            )}
          </MutedText>
          <Icon name={facts.energyIcon} />
          <Text variant="labelMedium">
            <MutedText>Energy </MutedText>
            {facts.energy}
          </Text>
        </View>
      </View>
      {facts.reason ? <StatusBadge tone={facts.tone} label={facts.reason} /> : null}
      {facts.missionState ? (
        <MissionProgress
          name={facts.missionName}
          state={facts.missionState}
          percent={facts.percent}
        />
      ) : (
        <StatusBadge tone="unknown" icon="moon" label="No mission" />
      )}
    </Card>
  );
}

export default memo(MachineCard);

const styles = StyleSheet.create({
  card: { marginBottom: GAP, gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  second: { marginTop: 4 },
  fill: { flex: 1 },
});
