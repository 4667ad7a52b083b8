import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { MAX_LABEL_SCALE } from '../constants/layout.js';
import { useAppState } from '../hooks/useApp.js';
import { formatMoment } from '../utils/format.js';
import Icon from './Icon.jsx';

const lastUpdated = ({ link, updatedAt, now }) =>
  link !== 'live' && updatedAt ? formatMoment(updatedAt, now) : null;

/** Says that this phone has no link to the server, and how old what it shows is. */
export default function OfflineNotice() {
  const { soft, onSoft } = useTheme().tones.unknown;
  const offline = useAppState((state) => state.session === 'signedIn' && state.link === 'offline');
  const updated = useAppState(lastUpdated);
  const text = { maxFontSizeMultiplier: MAX_LABEL_SCALE, style: { color: onSoft } };

  if (!offline && !updated) return null;

  return (
    <View role="status" style={[styles.strip, { backgroundColor: soft }]}>
      <Icon name={offline ? 'cloud-offline' : 'sync'} size={16} color={onSoft} />
      <Text variant="labelSmall" {...text}>
        {offline ? 'This phone is offline' : 'Connecting…'}
      </Text>
      {updated ? (
        <Text variant="bodySmall" {...text}>
          Last updated {updated}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
    padding: 6,
  },
});
