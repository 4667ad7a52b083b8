import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text, useTheme } from 'react-native-paper';
import { MAX_LABEL_SCALE } from '../../constants/layout.js';
import Icon from '../Icon.jsx';

/** Stands in front of a picture that is not live, or where there is none. */
export default function FeedCover({ connecting = false, detail }) {
  const { viewfinder, onViewfinder } = useTheme().colors;
  const text = {
    maxFontSizeMultiplier: MAX_LABEL_SCALE,
    style: [styles.text, { color: onViewfinder }],
  };

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.veil, { backgroundColor: viewfinder }]} />
      <View role="status" aria-live="polite" style={[StyleSheet.absoluteFill, styles.words]}>
        {connecting ? (
          <ActivityIndicator color={onViewfinder} aria-hidden />
        ) : (
          <Icon name="videocam-off" size={26} color={onViewfinder} />
        )}
        <Text variant="labelLarge" {...text}>
          {connecting ? 'Connecting…' : 'Feed unavailable'}
        </Text>
        {detail ? (
          <Text variant="bodySmall" numberOfLines={2} {...text}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  veil: { opacity: 0.8 },
  words: { alignItems: 'center', justifyContent: 'center', gap: 2, padding: 4 },
  text: { textAlign: 'center' },
});
