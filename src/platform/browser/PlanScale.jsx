import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Path, Svg } from 'react-native-svg';
import { metresPerDp, toScreen } from '../../components/map/view.js';
import { useFormat } from '../../hooks/useFormat.js';
import { scaleFor } from './scale.js';

const useScale = (view) => scaleFor(metresPerDp(view), useFormat());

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
