import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { TARGET } from '../constants/layout.js';

/** Pills of which exactly one is chosen, from `options` of `{ value, label }`. */
export default function FilterChips({ label, value, options, onChange, disabled = false, style }) {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const look = chosen
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outline };
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, (pressed || disabled) && styles.dimmed]}
          >
            <View style={[styles.pill, look]}>
              <Text
                variant="labelMedium"
                style={{ color: chosen ? colors.onPrimary : colors.onSurface }}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
  pill: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: 20,
  },
});
