import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Card from '../../components/Card.jsx';
import Figure from '../../components/Figure.jsx';
import MutedText from '../../components/MutedText.jsx';
import { GAP } from '../../constants/layout.js';
import { useFormat } from '../../hooks/useFormat.js';

const GROUND = [
  { kind: 'covered', label: 'Covered', figure: 'netAreaHa' },
  { kind: 'doubled', label: 'Doubled', figure: 'overlapHa' },
  { kind: 'missed', label: 'Missed', figure: 'missedHa' },
];

/** The three areas, each under its colour on the map, so that they are its legend too. */
export default function CoverageCard({ summary, continued, children }) {
  const { map } = useTheme();
  const { area } = useFormat();

  return (
    <Card>
      <View style={styles.row}>
        {GROUND.map(({ kind, label, figure }) => (
          <View key={kind} style={styles.cell}>
            <View style={[styles.swatch, { backgroundColor: map[kind] }]} />
            <Figure small label={label} value={area.number(summary[figure])} unit={area.unit} />
          </View>
        ))}
      </View>
      {continued ? (
        <View style={styles.row}>
          <View style={[styles.swatch, styles.short, { backgroundColor: map.earlierSwath }]} />
          <MutedText variant="bodySmall" style={styles.cell}>
            Worked in an earlier run
          </MutedText>
        </View>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  cell: { flex: 1, gap: 6 },
  swatch: { height: 8, borderRadius: 4 },
  short: { width: 24, marginTop: 5 },
});
