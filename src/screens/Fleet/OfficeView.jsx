import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AlertList from '../../components/alerts/AlertList.jsx';

const PANE_WIDTH = 370;

/** List, map and alerts at once. Where three columns would squeeze the map, alerts go under it. */
export default function OfficeView({ list, map }) {
  const edge = { borderColor: useTheme().colors.outlineVariant };
  const threeColumns = useWindowDimensions().width >= 3 * PANE_WIDTH;

  return (
    <View style={styles.row}>
      <View style={[styles.list, edge]}>{list}</View>
      <View style={threeColumns ? styles.row : styles.fill}>
        {map}
        <View style={[threeColumns ? styles.alertsBeside : styles.alertsBelow, edge]}>
          <AlertList />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  list: { width: PANE_WIDTH, borderRightWidth: 1 },
  alertsBeside: { width: PANE_WIDTH, borderLeftWidth: 1 },
  alertsBelow: { height: '42%', borderTopWidth: 1 },
});
