import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Path, Svg } from 'react-native-svg';
import { toScreen, toWorld, worldSize } from '../../components/map/view.js';

// Paths are written once, at one zoom and near an origin, since browsers draw in 32-bit floats.
const PATH_SIZE = worldSize(20);
// A hairline of its own colour hides the seams between a swath's polygons.
const SEAM_WEIGHT = 0.5;

function pathThrough(lines, origin) {
  const from = toWorld(origin);
  function pair(position) {
    const { x, y } = toWorld(position);
    return `${Math.round((x - from.x) * PATH_SIZE * 10) / 10} ${Math.round((y - from.y) * PATH_SIZE * 10) / 10}`;
  }
  return lines.map((line) => `M${line.map(pair).join(' ')}`).join('');
}

const Layer = memo(function Layer({ kind, polygons, lines, weight = SEAM_WEIGHT, origin, color }) {
  const path = useMemo(
    () => pathThrough(lines ?? polygons.flat(), origin),
    [lines, polygons, origin],
  );
  return (
    <Path
      testID={`map-${kind}`}
      d={path}
      fill={polygons ? color : 'none'}
      fillRule={polygons?.some((rings) => rings.length > 1) ? 'evenodd' : 'nonzero'}
      stroke={color}
      strokeWidth={weight}
      strokeLinejoin="round"
      strokeLinecap="round"
      vectorEffect="non-scaling-stroke"
    />
  );
});

const Sheet = memo(function Sheet({ layers, origin }) {
  const { map } = useTheme();
  return layers.map((layer) => (
    <Layer key={layer.id} {...layer} origin={origin} color={map[layer.kind]} />
  ));
});

/** Sheets by name, on a surface that the browser repaints only when one of them or the view changes. */
export default function PlanSheets({ sheets, view }) {
  const [origin] = useState(view.center);
  const { x, y } = toScreen(view, origin);
  const viewBox = [-x, -y, view.width, view.height].map(
    (dp) => (dp * PATH_SIZE) / worldSize(view.zoom),
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.surface]}>
      <Svg width={view.width} height={view.height} viewBox={viewBox.join(' ')} aria-hidden>
        {Object.entries(sheets).map(([name, layers]) => (
          <Sheet key={name} layers={layers} origin={origin} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ surface: { pointerEvents: 'none', willChange: 'transform' } });
