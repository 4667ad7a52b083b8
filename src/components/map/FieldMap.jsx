import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useServices } from '../../hooks/useApp.js';
import ErrorBoundary from '../ErrorBoundary.jsx';
import Icon from '../Icon.jsx';
import MapButtons from './MapButtons.jsx';
import { useMapView } from './useMapView.js';
import { useScene } from './useScene.js';
import { zoomed } from './view.js';

const UNMEASURED = { width: 360, height: 280 };

function Drawing({ looking: { view, move }, onPressPosition, onPressMachine, ...content }) {
  const { MapView } = useServices();
  const scene = useScene({ ...content, named: Boolean(onPressMachine) }, view);
  const onPressMarker = {
    machine: onPressMachine && (({ id }) => onPressMachine(id)),
    group: ({ position }) => move((from) => zoomed({ ...from, center: position }, 2)),
  };
  return (
    <MapView
      scene={scene}
      view={view}
      onMove={move}
      onPress={onPressPosition}
      onPressMarker={onPressMarker}
    />
  );
}

function Viewer({ size, follow, machines: all = [], ...props }) {
  const machines = all.filter(({ position }) => Number.isFinite(position?.[0]));
  const looking = useMapView({ boundary: props.boundary, machines, follow, size });

  if (!looking.view) {
    return (
      <View style={styles.empty}>
        <Icon name="map-outline" size={32} />
        <Text variant="bodyMedium">Nothing to show on the map yet</Text>
      </View>
    );
  }
  return (
    <>
      <Drawing {...props} machines={machines} looking={looking} />
      <MapButtons
        looking={looking}
        canFollow={follow && machines.length === 1}
        fitLabel={
          props.boundary && !props.onPressMachine ? 'Show the whole field' : 'Show every machine'
        }
      />
    </>
  );
}

/**
 * The map of a field, a fleet or both. All of its content is optional: `boundary`, `route`, `widthM`,
 * `trail`, `earlierTrails`, a report's `ground`, `machines` (`{ id, name, position, headingDeg,
 * live }`), and the positions `startPoint`, `operator` and `hazard`. `follow` keeps the machine in
 * sight. `onPressPosition` takes a position; `onPressMachine` takes an id, and brings out the names.
 */
export default function FieldMap({ style, ...props }) {
  const { map } = useTheme();
  const [size, setSize] = useState(UNMEASURED);

  function measure({ nativeEvent: { layout } }) {
    // A screen under another one is laid out with no size.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      role="group"
      aria-label="Map"
      onLayout={measure}
      style={[styles.map, { backgroundColor: map.ground }, style]}
    >
      <ErrorBoundary title="The map could not be shown">
        <Viewer {...props} size={size} />
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
});
