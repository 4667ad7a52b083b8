import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons that share a line, and move to the next one rather than cut a label short. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
