import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import CameraFeed from '../../components/camera/CameraFeed.jsx';
import Card from '../../components/Card.jsx';
import { useIsWide } from '../../hooks/useIsWide.js';

const placeOf = ({ fieldName }, { lat, lon }) =>
  lat === null ? fieldName : `${fieldName}\n${lat.toFixed(5)}, ${lon.toFixed(5)}`;

/** Why and where the machine paused itself, with what its camera sees there. */
export default function PauseReview({ mission, machine }) {
  const { soft, onSoft } = useTheme().tones.warning;
  const navigation = useNavigation();
  const wide = useIsWide();
  const camera = machine.cameras.find(({ available }) => available) ?? machine.cameras[0];

  return (
    <View style={[styles.review, !wide && styles.row]}>
      {camera ? <CameraFeed camera={camera} style={!wide && styles.half} /> : null}
      <Card
        accessibilityHint="Opens Cameras"
        onPress={() => navigation.navigate('Cameras', { machineId: machine.id })}
        style={[styles.words, !wide && styles.half, { backgroundColor: soft }]}
      >
        <Text variant="labelMedium" style={{ color: onSoft }}>
          {mission.pauseReason}
        </Text>
        <Text variant="bodySmall">{placeOf(mission, machine)}</Text>
        <Text variant="labelSmall">All cameras ›</Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: 8 },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  words: { padding: 10, gap: 2 },
});
