import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { G, Path, Svg } from 'react-native-svg';
import { BRAND_MARK } from '../constants/brandMark.js';

const { size, track, trackWidth, swathWidth, swathOpacity, machine } = BRAND_MARK;

/** The mark and name on forest, at the top of the screens that have no header. */
export default function BrandHero({ large = false, style }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const side = large ? 160 : 72;

  return (
    <View style={[styles.hero, { backgroundColor: colors.header, paddingTop: top + 24 }, style]}>
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`} aria-hidden>
        <G fill="none" stroke={colors.onHeader} strokeLinecap="round">
          <Path d={track} strokeWidth={swathWidth} strokeOpacity={swathOpacity} />
          <Path d={track} strokeWidth={trackWidth} />
        </G>
        <Path d={machine} fill={colors.onHeader} />
      </Svg>
      <Text variant="displaySmall" role="heading" style={{ color: colors.onHeader }}>
        Swathline
      </Text>
      <Text variant="bodyLarge" style={[styles.line, { color: colors.onHeaderMuted }]}>
        Start, watch and stop your machines.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 24,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
  line: { textAlign: 'center' },
});
