import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, TARGET } from '../../constants/layout.js';
import IconAction from '../IconAction.jsx';

const INSET = 8;

/** `looking` is what `useMapView` gives. A map too short for the zoom buttons is left to gestures. */
export default function MapButtons({ looking, canFollow, fitLabel }) {
  const { colors } = useTheme();
  const { view, following, fit, zoomBy, toggleFollowing } = looking;
  const canZoom = view.height >= (canFollow ? 4 : 3) * TARGET + 2 * INSET;

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, boxShadow: `0 1px 4px ${colors.shadow}` },
      ]}
    >
      {canFollow ? (
        <IconAction
          icon={following ? 'navigate' : 'navigate-outline'}
          label={following ? 'Leave the close view' : 'Follow the machine'}
          color={following ? colors.onAccent : colors.primary}
          onPress={toggleFollowing}
          style={[styles.button, following && { backgroundColor: colors.accent }]}
        />
      ) : null}
      <IconAction icon="scan-outline" label={fitLabel} onPress={fit} style={styles.button} />
      {canZoom ? (
        <>
          <IconAction icon="add" label="Zoom in" onPress={() => zoomBy(1)} style={styles.button} />
          <IconAction
            icon="remove"
            label="Zoom out"
            onPress={() => zoomBy(-1)}
            style={styles.button}
          />
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: INSET, right: INSET, borderRadius: RADIUS },
  button: { borderRadius: RADIUS },
});
