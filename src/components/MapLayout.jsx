import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP, PADDING } from '../constants/layout.js';
import { useIsWide } from '../hooks/useIsWide.js';

/** A map that takes the room its children leave: above them on a phone, beside them when wide. */
export default function MapLayout({ map, minMapHeight, children }) {
  const wide = useIsWide();

  return (
    <View style={styles.row}>
      {wide ? <View style={styles.fill}>{map}</View> : null}
      <View style={wide ? styles.side : styles.fill}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.grow}>
          {wide ? null : <View style={[styles.grow, { minHeight: minMapHeight }]}>{map}</View>}
          <View style={styles.content}>{children}</View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  side: { width: 400 },
  content: { paddingHorizontal: PADDING, paddingVertical: GAP, gap: GAP },
});
