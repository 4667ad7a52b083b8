import { operatorDistance } from '@swathline/domain/checklist.js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '../../components/Card.jsx';
import ConnectionBadge from '../../components/ConnectionBadge.jsx';
import Figure from '../../components/Figure.jsx';
import MutedText from '../../components/MutedText.jsx';
import { useFormat } from '../../hooks/useFormat.js';
import { useHasLivePosition } from '../../hooks/useMachine.js';
import { compassPoint, formatPercent, formatRange } from '../../utils/format.js';
import { NO_VALUE } from '../../utils/units.js';

export default function MachineVitals({ machine, fix }) {
  const format = useFormat();
  const live = useHasLivePosition(machine.id);
  const { distanceM } = operatorDistance(fix, machine);
  const whileLive = (value, unit) => (live ? { value, unit } : { value: NO_VALUE });

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="titleSmall">{machine.model}</Text>
          {distanceM === null ? null : (
            <MutedText>{formatRange(distanceM, format)} from you</MutedText>
          )}
        </View>
        <ConnectionBadge machineId={machine.id} />
      </View>
      <View style={[styles.row, styles.figures]}>
        <Figure label="Fuel or battery" value={formatPercent(machine.energyPct)} />
        <Figure
          label="Speed"
          {...whileLive(format.speed.number(machine.speedKmh), format.speed.unit)}
        />
        <Figure
          label="Heading"
          {...whileLive(`${Math.round(machine.headingDeg)}°`, compassPoint(machine.headingDeg))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
  figures: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
