import { useEffect, useEffectEvent, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import MarkerCaption from '../../components/map/MarkerCaption.jsx';
import MarkerSymbol, { SYMBOL_DP } from '../../components/map/MarkerSymbol.jsx';
import { fromScreen, panned, toScreen, zoomed } from '../../components/map/view.js';
import { ScaleBar, ScaleGrid } from './PlanScale.jsx';
import PlanSheets from './PlanSheets.jsx';

const WHEEL_PER_ZOOM = 250;
// A pinch on a trackpad arrives as small turns of the wheel with Ctrl held.
const PINCH_PER_ZOOM = 70;

function Pin({ marker, view, onPress }) {
  const { kind, live, count, caption, headingDeg = 0 } = marker;
  const { x, y } = toScreen(view, marker.position);
  const Frame = onPress ? Pressable : View;
  return (
    <Frame
      testID={`map-${kind}`}
      role={onPress ? 'button' : 'img'}
      aria-label={marker.label}
      onPress={onPress && (() => onPress(marker))}
      style={[
        styles.pin,
        !onPress && styles.passive,
        { transform: [{ translateX: x }, { translateY: y }] },
      ]}
    >
      <View style={{ transform: [{ rotate: `${headingDeg}deg` }] }}>
        <MarkerSymbol kind={kind} live={live} count={count} />
      </View>
      {caption ? (
        <View style={styles.caption}>
          <MarkerCaption caption={caption} />
        </View>
      ) : null}
    </Frame>
  );
}

/** Draws a scene as a plan, north up. */
export default function MapView({ scene, view, onMove, onPress, onPressMarker }) {
  const frame = useRef(null);

  const turnWheel = useEffectEvent((event) => {
    event.preventDefault();
    const { left, top } = frame.current.getBoundingClientRect();
    const by = -event.deltaY / (event.ctrlKey ? PINCH_PER_ZOOM : WHEEL_PER_ZOOM);
    onMove((from) => zoomed(from, by, { x: event.clientX - left, y: event.clientY - top }));
  });

  // React's own wheel listener is passive, so it could not keep the page from scrolling.
  useEffect(() => {
    const listening = new AbortController();
    frame.current.addEventListener('wheel', turnWheel, {
      passive: false,
      signal: listening.signal,
    });
    return () => listening.abort();
  }, []);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => onMove((from) => panned(from, changeX, changeY)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      onMove((from) => zoomed(from, Math.log2(scaleChange), { x: focalX, y: focalY })),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => onPress?.(fromScreen(view, point)));

  return (
    <View ref={frame} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View
          testID="map-plan"
          style={[StyleSheet.absoluteFill, { cursor: onPress ? 'crosshair' : 'grab' }]}
        >
          <ScaleGrid view={view} />
          <PlanSheets sheets={scene.sheets} view={view} />
          <PlanSheets sheets={{ live: scene.live }} view={view} />
        </View>
      </GestureDetector>
      <ScaleBar view={view} />
      {scene.markers.map((marker) => (
        <Pin key={marker.id} marker={marker} view={view} onPress={onPressMarker[marker.kind]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', left: -SYMBOL_DP / 2, top: -SYMBOL_DP / 2, alignItems: 'center' },
  passive: { pointerEvents: 'none' },
  caption: { position: 'absolute', top: SYMBOL_DP / 2 },
});
