import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Path, Svg } from 'react-native-svg';
import { metresPerDp, toScreen } from '../../components/map/view.js';
import { useFormat } from '../../hooks/useFormat.js';

const LONGEST_BAR_DP = 90;

/** The longest round distance in the user's units that fits the bar. */
function useScale(view) {
  const { distance, longDistance } = useFormat();
  const mostM = LONGEST_BAR_DP * metresPerDp(view);
  const measure = mostM >= longDistance.fromInput('1') ? longDistance : distance;
  const most = mostM / measure.fromInput('1');
  const power = 10 ** Math.floor(Math.log10(most));
  const count = power * [5, 2, 1].find((step) => step * power <= most);
  return { dp: (LONGEST_BAR_DP * count) / most, label: `${count} ${measure.unit}` };
}

/** Squares on the ground, each as wide as the scale bar is long. */
export function ScaleGrid({ view }) {
  const { map } = useTheme();
  const [origin] = useState(view.center);
  const { dp } = useScale(view);
  const { x, y } = toScreen(view, origin);
  const rules = (from, length) =>
    Array.from(
      { length: Math.ceil(length / dp) + 1 },
      (_, index) => Math.round((from % dp) + index * dp) + 0.5,
    );
  const path = [
    ...rules(x, view.width).map((at) => `M${at} 0V${view.height}`),
    ...rules(y, view.height).map((at) => `M0 ${at}H${view.width}`),
  ];

  return (
    <Svg width={view.width} height={view.height} aria-hidden>
      <Path d={path.join('')} stroke={map.label} strokeOpacity={0.06} />
    </Svg>
  );
}

export function ScaleBar({ view }) {
  const { map } = useTheme();
  const { dp, label } = useScale(view);
  return (
    <View
      role="img"
      aria-label={`Scale: ${label}`}
      style={[styles.scale, { backgroundColor: map.ground }]}
    >
      <View style={[styles.bar, { width: dp, borderColor: map.label }]} />
      <Text variant="labelSmall" style={{ color: map.label }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: 6,
    bottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: 6,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
