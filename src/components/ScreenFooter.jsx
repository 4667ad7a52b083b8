import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, PADDING } from '../constants/layout.js';
import { useCanControl } from '../hooks/useRole.js';
import EmergencyStop from './controls/EmergencyStop.jsx';
import EmergencyStopNotice from './controls/EmergencyStopNotice.jsx';

/** When room runs out the notices and buttons scroll, and Emergency Stop keeps its place. */
export default function ScreenFooter({ stopMachineId, children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const canStop = useCanControl() && Boolean(stopMachineId);
  const filled = Boolean(children) || canStop;
  const bar = [styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }];

  return (
    <View style={[styles.footer, filled && bar, { paddingBottom: bottom }]}>
      <View style={styles.column}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.snug}
        >
          {stopMachineId ? (
            <EmergencyStopNotice machineId={stopMachineId} style={styles.part} />
          ) : null}
          {children ? <View style={styles.part}>{children}</View> : null}
        </ScrollView>
        {canStop ? <EmergencyStop machineId={stopMachineId} style={styles.part} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexShrink: 1 },
  bar: { borderTopWidth: 1, paddingTop: 8 },
  column: { ...COLUMN, flexShrink: 1, paddingHorizontal: PADDING },
  snug: { flexGrow: 0 },
  part: { gap: 8, marginBottom: 8 },
});
