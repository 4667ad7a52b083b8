import { useNavigation } from '@react-navigation/native';
import { systemLevel, SYSTEMS } from '@swathline/domain/systems.js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from './Card.jsx';
import IconDisc from './IconDisc.jsx';
import StatusBadge from './StatusBadge.jsx';
import { LEVEL_LABELS, SYSTEM_LABELS } from '../constants/labels.js';
import { GAP } from '../constants/layout.js';
import { useAppState } from '../hooks/useApp.js';

function Tile({ machineId, system }) {
  const navigation = useNavigation();
  const level = useAppState((state) => systemLevel(state.machines[machineId], system, state.now));
  const { label, icon } = SYSTEM_LABELS[system];
  const status = LEVEL_LABELS[level];

  return (
    <Card
      aria-label={`${label}: ${status.label}`}
      onPress={() => navigation.navigate('System', { machineId, system })}
      style={styles.tile}
    >
      <IconDisc icon={icon} tone={status.tone} solid />
      <Text variant="titleSmall">{label}</Text>
      <StatusBadge {...status} />
    </Card>
  );
}

export default function SystemTiles({ machineId }) {
  return (
    <View style={styles.grid}>
      {SYSTEMS.map((system) => (
        <Tile key={system} system={system} machineId={machineId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '31.5%',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: GAP,
  },
});
