import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMap, { Marker, Polygon, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import MarkerCaption from '../../components/map/MarkerCaption.jsx';
import MarkerSymbol from '../../components/map/MarkerSymbol.jsx';
import { worldSize } from '../../components/map/view.js';
import { OVER_SATELLITE } from '../../constants/palette.js';

const MIDDLE = { x: 0.5, y: 0.5 };
const TOP = { x: 0.5, y: 0 };
const GLIDE = { duration: 300 };
// Google Maps stacks shapes by zIndex, whatever their order as children.
const STACK = Object.keys(OVER_SATELLITE);

const toCoordinate = ([longitude, latitude]) => ({ latitude, longitude });
const toPosition = ({ latitude, longitude }) => [longitude, latitude];

const Layer = memo(function Layer({ kind, polygons, lines, weight }) {
  const shared = { testID: `map-${kind}`, zIndex: STACK.indexOf(kind) };
  return polygons
    ? polygons.map(([outer, ...holes], index) => (
        <Polygon
          key={index}
          {...shared}
          coordinates={outer.map(toCoordinate)}
          holes={holes.map((hole) => hole.map(toCoordinate))}
          fillColor={OVER_SATELLITE[kind]}
          strokeWidth={0}
        />
      ))
    : lines.map((line, index) => (
        <Polyline
          key={index}
          {...shared}
          coordinates={line.map(toCoordinate)}
          strokeColor={OVER_SATELLITE[kind]}
          strokeWidth={weight}
        />
      ));
});

const Sheet = memo(function Sheet({ layers }) {
  return layers.map((layer) => <Layer key={layer.id} {...layer} />);
});

/** A marker's view is pictured once, so the key changes with its look. */
function Pin({ marker, zIndex, onPress }) {
  const { dark } = useTheme();
  const { kind, live, count, caption } = marker;
  const shared = {
    coordinate: toCoordinate(marker.position),
    zIndex,
    tracksViewChanges: false,
    onPress: () => onPress?.(marker),
  };
  return (
    <>
      <Marker
        key={`${dark} ${kind} ${live} ${count}`}
        {...shared}
        testID={`map-${kind}`}
        accessibilityLabel={marker.label}
        anchor={MIDDLE}
        rotation={marker.headingDeg}
        flat
      >
        <MarkerSymbol kind={kind} live={live} count={count} />
      </Marker>
      {caption ? (
        <Marker key={`${dark} ${caption}`} {...shared} anchor={TOP}>
          <MarkerCaption caption={caption} />
        </Marker>
      ) : null}
    </>
  );
}

/** Draws a scene on Google's satellite map. */
export default function MapView({ scene, view, onMove, onPress, onPressMarker }) {
  const map = useRef(null);
  const [ready, setReady] = useState(false);
  const { zoom, width } = view;
  const [longitude, latitude] = view.center;

  useEffect(() => {
    if (ready) map.current.animateCamera({ center: { latitude, longitude }, zoom }, GLIDE);
  }, [ready, latitude, longitude, zoom]);

  // Holds the view where it is, or following would pull the map from under the finger.
  function startMove(region, { isGesture }) {
    if (isGesture) onMove((from) => from);
  }

  function endMove(region, { isGesture }) {
    const size = (width * 360) / region.longitudeDelta;
    if (isGesture)
      onMove(() => ({ center: toPosition(region), zoom: Math.log2(size / worldSize(0)) }));
  }

  function press({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') onPress?.(toPosition(nativeEvent.coordinate));
  }

  return (
    <GoogleMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      initialCamera={{ center: { latitude, longitude }, zoom, heading: 0, pitch: 0 }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeStart={startMove}
      onRegionChangeComplete={endMove}
      onPress={press}
      style={StyleSheet.absoluteFill}
    >
      {Object.entries({ ...scene.sheets, live: scene.live }).map(([name, layers]) => (
        <Sheet key={name} layers={layers} />
      ))}
      {scene.markers.map((marker, index) => (
        <Pin key={marker.id} marker={marker} zIndex={index} onPress={onPressMarker[marker.kind]} />
      ))}
    </GoogleMap>
  );
}
