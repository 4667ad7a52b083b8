import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { TONE_ICONS } from '../constants/labels.js';
import { MAX_LABEL_SCALE } from '../constants/layout.js';
import Icon from './Icon.jsx';

export default function StatusBadge({ tone, label, icon = TONE_ICONS[tone], style }) {
  const { soft, onSoft } = useTheme().tones[tone];
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor: soft }]}>
        <Icon name={icon} size={13} color={onSoft} />
        <Text
          variant="labelSmall"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={[styles.label, { color: onSoft }]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill from stretching when its parent is a column.
  row: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
});
