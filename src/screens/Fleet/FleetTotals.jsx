import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Card from '../../components/Card.jsx';
import Figure from '../../components/Figure.jsx';
import { GAP } from '../../constants/layout.js';
import { useAppState } from '../../hooks/useApp.js';
import { selectNeedyIds, selectOnlineCount, selectWorkingIds } from './survey.js';

export default function FleetTotals() {
  const { tones } = useTheme();
  const total = useAppState((state) => state.machineIds.length);
  const online = useAppState(selectOnlineCount);
  const working = useAppState(selectWorkingIds).length;
  const needy = useAppState(selectNeedyIds).length;

  return (
    <View style={styles.row}>
      <Card style={styles.card}>
        <Figure value={online} unit={`of ${total}`} label="Online" />
      </Card>
      <Card style={styles.card}>
        <Figure value={working} label="Working" />
      </Card>
      <Card style={[styles.card, needy > 0 && { backgroundColor: tones.warning.soft }]}>
        <Figure value={needy} label="Need a person" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, marginBottom: GAP },
  card: { flexGrow: 1, flexShrink: 1, minWidth: '28%', padding: GAP },
});
