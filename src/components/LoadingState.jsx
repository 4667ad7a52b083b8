import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { GAP } from '../constants/layout.js';
import MutedText from './MutedText.jsx';

export default function LoadingState({ label }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator size={36} aria-label={label} />
      <MutedText variant="bodyLarge">{label}</MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP, padding: 24 },
});
