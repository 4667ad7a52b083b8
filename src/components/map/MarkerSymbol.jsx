import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import { Circle, Path, Svg, Text } from 'react-native-svg';
import { FONT } from '../../constants/fonts.js';

export const SYMBOL_DP = 48;

const ARROW = 'M0 -8.5 L6.5 7 L0 3.5 L-6.5 7 Z';
const FLAG = 'M-4 6.5 V-6 H5.5 L3 -2.5 L5.5 1 H-2.4 V6.5 Z';

const SYMBOLS = {
  // A position that is not live is hollow and dashed, so that it differs by more than colour.
  machine: ({ map, live }) =>
    live ? (
      <>
        <Circle r={19} fill={map.marker} opacity={0.16} />
        <Circle r={13} fill={map.marker} stroke={map.halo} strokeWidth={2} />
        <Path d={ARROW} fill={map.onMarker} />
      </>
    ) : (
      <>
        <Circle
          r={13}
          fill={map.halo}
          stroke={map.staleMarker}
          strokeWidth={2}
          strokeDasharray="4 2.8"
        />
        <Path
          d={ARROW}
          fill="none"
          stroke={map.staleMarker}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </>
    ),
  group: ({ map, live, count }) => (
    <>
      <Circle r={20} fill={live ? map.marker : map.staleMarker} opacity={0.25} />
      <Circle r={15} fill={live ? map.marker : map.staleMarker} stroke={map.halo} strokeWidth={2} />
      <Text
        y={4.5}
        textAnchor="middle"
        fontFamily={FONT.bold}
        fontSize={13}
        fill={live ? map.onMarker : map.halo}
      >
        {count}
      </Text>
    </>
  ),
  operator: ({ map }) => (
    <>
      <Circle r={15} fill={map.operator} opacity={0.2} />
      <Circle r={7} fill={map.operator} stroke={map.halo} strokeWidth={2.5} />
    </>
  ),
  startPoint: ({ map }) => (
    <>
      <Circle r={12} fill={map.startPoint} stroke={map.halo} strokeWidth={2} />
      <Path d={FLAG} fill={map.halo} />
    </>
  ),
  // A ring, since the machine stands in the middle of it.
  hazard: ({ map }) => (
    <Circle r={22} fill={map.hazard} fillOpacity={0.35} stroke={map.hazard} strokeWidth={3} />
  ),
};

export default memo(function MarkerSymbol({ kind, live, count }) {
  const { map } = useTheme();
  const viewBox = [-SYMBOL_DP / 2, -SYMBOL_DP / 2, SYMBOL_DP, SYMBOL_DP].join(' ');
  return (
    <Svg width={SYMBOL_DP} height={SYMBOL_DP} viewBox={viewBox} aria-hidden>
      {SYMBOLS[kind]({ map, live, count })}
    </Svg>
  );
});
