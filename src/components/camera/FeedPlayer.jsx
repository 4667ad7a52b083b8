import { StyleSheet } from 'react-native';
import { useAppState, useServices } from '../../hooks/useApp.js';
import { formatAge } from '../../utils/format.js';
import StatusBadge from '../StatusBadge.jsx';
import FeedCover from './FeedCover.jsx';
import { useFeedStatus } from './useFeedStatus.js';

export default function FeedPlayer({ html, title }) {
  const { CameraFrame } = useServices();
  const { status, pictureAt, onMessage } = useFeedStatus();
  const age = useAppState((state) => pictureAt && formatAge(pictureAt, state.now));

  return (
    <>
      <CameraFrame html={html} title={title} onMessage={onMessage} />
      {status === 'connecting' && <FeedCover connecting />}
      {status === 'lost' && <FeedCover detail={age ? `Last picture ${age}` : 'Still trying…'} />}
      {status === 'frame' && (
        <StatusBadge tone="ok" icon="ellipse" label="Live" style={styles.badge} />
      )}
      {status === 'snapshot' && (
        <StatusBadge tone="info" icon="camera" label={`Snapshot ${age}`} style={styles.badge} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 8, left: 8, right: 8 } });
