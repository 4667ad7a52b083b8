import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GAP, PADDING } from '../constants/layout.js';
import ErrorBoundary from './ErrorBoundary.jsx';
import OfflineNotice from './OfflineNotice.jsx';
import ScreenFooter from './ScreenFooter.jsx';

/**
 * The frame of every screen: a scrolling column above a pinned `footer`. With `scroll` off the
 * children fill the frame, as a list or a map does. `stopMachineId` adds that machine's Emergency
 * Stop, which stays up even if the children crash.
 */
export default function Screen({ scroll = true, footer, stopMachineId, children }) {
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [top, setTop] = useState(0);

  return (
    <View
      role="main"
      onLayout={({ nativeEvent }) => setTop(frame.height - nativeEvent.layout.height)}
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingLeft: left, paddingRight: right },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <OfflineNotice />
        <View style={styles.body}>
          <ErrorBoundary title="This screen could not be shown">
            {scroll ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.column}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </ErrorBoundary>
        </View>
        <ScreenFooter stopMachineId={stopMachineId}>{footer}</ScreenFooter>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, overflow: 'hidden' },
  column: { ...COLUMN, flexGrow: 1, padding: PADDING, gap: GAP },
});
