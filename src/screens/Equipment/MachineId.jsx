import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import IconAction from '../../components/IconAction.jsx';
import MutedText from '../../components/MutedText.jsx';
import { GAP, RADIUS } from '../../constants/layout.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

/** The id by which a planner addresses its tasks to a machine. */
export default function MachineId({ id }) {
  const { colors } = useTheme();
  const copy = useAsyncAction(() => setStringAsync(id));

  return (
    <View style={[styles.box, { backgroundColor: colors.surfaceVariant }]}>
      <View style={styles.words}>
        <MutedText variant="bodySmall" aria-live="polite">
          {copy.result ? 'Machine id, copied' : 'Machine id, for the planner'}
        </MutedText>
        <Text variant="labelMedium" selectable>
          {id}
        </Text>
      </View>
      <IconAction
        icon={copy.result ? 'checkmark' : 'copy-outline'}
        label="Copy the machine id"
        onPress={copy.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingLeft: GAP, borderRadius: RADIUS },
  words: { flex: 1, paddingVertical: 8 },
});
