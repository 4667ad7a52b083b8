import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Not animated, unlike Paper's: a list of live machines moves hundreds of these a second. */
export default function ProgressBar({ percent, label = 'Progress', tone = 'ok' }) {
  const { colors, tones, dark } = useTheme();
  const color = dark ? tones[tone].onSoft : tones[tone].solid;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: colors.outlineVariant }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4, overflow: 'hidden' } });
