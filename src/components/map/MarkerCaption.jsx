import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

/** A machine's name. Its top edge goes on the machine's position, and leaves room for the symbol. */
export default memo(function MarkerCaption({ caption }) {
  const { map } = useTheme();
  return (
    <View style={styles.hanger} aria-hidden>
      <Text
        variant="labelSmall"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.name, { color: map.label, backgroundColor: map.halo }]}
      >
        {caption}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  hanger: { paddingTop: 17 },
  name: { maxWidth: 140, paddingHorizontal: 7, borderRadius: 6, overflow: 'hidden' },
});
