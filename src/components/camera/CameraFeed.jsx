import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/layout.js';
import { useAppState } from '../../hooks/useApp.js';
import { useIsVisible } from '../../hooks/useIsVisible.js';
import ErrorBoundary from '../ErrorBoundary.jsx';
import { cameraPage } from './cameraPage.js';
import FeedCover from './FeedCover.jsx';
import FeedPlayer from './FeedPlayer.jsx';

/** One camera's picture, 16:9 unless `style` says otherwise. It loads only while it can be seen. */
export default function CameraFeed({ camera, style }) {
  const { colors } = useTheme();
  const visible = useIsVisible();
  const lowBandwidth = useAppState((state) => state.prefs.lowBandwidth);
  const html = camera.available ? cameraPage(camera, lowBandwidth) : null;

  return (
    <ErrorBoundary title="Feed unavailable">
      <View style={[styles.viewfinder, { backgroundColor: colors.viewfinder }, style]}>
        {html && visible && <FeedPlayer key={html} html={html} title={`${camera.label} camera`} />}
        {!html && (
          <FeedCover
            detail={camera.available ? 'No picture in this mode' : 'The camera is not working'}
          />
        )}
      </View>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  // Touches pass through, so that a drag on the picture scrolls the screen.
  viewfinder: {
    aspectRatio: 16 / 9,
    borderRadius: RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
