import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';
import { GAP, PADDING } from '../constants/layout.js';
import ActionButton from './ActionButton.jsx';
import ButtonRow from './ButtonRow.jsx';
import Heading from './Heading.jsx';
import Notice from './Notice.jsx';

/**
 * Shown for as long as it is rendered. It covers the whole screen, so it is not for screens that
 * offer Emergency Stop. `confirm` holds the props of the confirming button.
 */
export default function ConfirmDialog({
  title,
  message,
  error,
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}) {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="height" style={styles.fill}>
        <Dialog visible onDismiss={onCancel} style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.snug}>
            <View role="dialog" aria-modal aria-label={title} style={styles.content}>
              <Heading variant="titleLarge">{title}</Heading>
              {message ? <Text variant="bodyLarge">{message}</Text> : null}
              {children}
              {error ? <Notice tone="fault" message={error} /> : null}
              <ButtonRow>
                <ActionButton kind="secondary" label={cancelLabel} onPress={onCancel} />
                {confirm ? <ActionButton {...confirm} /> : null}
              </ButtonRow>
            </View>
          </ScrollView>
        </Dialog>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 440,
    maxHeight: '90%',
    borderRadius: PADDING,
  },
  snug: { flexGrow: 0 },
  content: { paddingHorizontal: 20, paddingBottom: 20, gap: GAP },
});
