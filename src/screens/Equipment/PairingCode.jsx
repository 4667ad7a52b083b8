import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text, useTheme } from 'react-native-paper';
import MutedText from '../../components/MutedText.jsx';
import { GAP, RADIUS } from '../../constants/layout.js';
import { useNow } from '../../hooks/useNow.js';

const minutesAndSeconds = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export default function PairingCode({ code, expiresAt, name }) {
  const { colors } = useTheme();
  const secondsLeft = Math.floor((expiresAt - useNow()) / 1000);

  return (
    <>
      <View style={[styles.plate, { backgroundColor: colors.header }]}>
        <Text
          variant="displaySmall"
          testID="pairing-code"
          selectable
          style={[styles.code, { color: colors.onHeader }]}
        >
          {code}
        </Text>
        <Text role="timer" variant="bodyMedium" style={{ color: colors.onHeaderMuted }}>
          Works once · expires in {minutesAndSeconds(secondsLeft)}
        </Text>
      </View>
      <View style={styles.waiting}>
        <ActivityIndicator size={18} aria-hidden />
        <MutedText style={styles.words}>Waiting for {name}…</MutedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', gap: 4, paddingVertical: 20, borderRadius: RADIUS },
  code: { fontSize: 32, letterSpacing: 1.5, textAlign: 'center' },
  waiting: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP },
  words: { flexShrink: 1 },
});
