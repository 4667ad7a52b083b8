import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { TONE_ICONS } from '../constants/labels.js';
import { GAP, RADIUS } from '../constants/layout.js';
import ActionButton from './ActionButton.jsx';
import Icon from './Icon.jsx';
import IconAction from './IconAction.jsx';

/** A message in the flow of a screen. `action` holds a button's props. */
export default function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  onDismiss,
  style,
  children,
}) {
  const { soft, onSoft } = useTheme().tones[tone];
  const urgent = tone === 'warning' || tone === 'fault';

  return (
    <View
      role={urgent ? 'alert' : 'status'}
      aria-live={urgent ? 'assertive' : 'polite'}
      style={[styles.notice, { backgroundColor: soft }, style]}
    >
      <View style={styles.row}>
        <Icon name={icon} color={onSoft} />
        <View style={styles.words}>
          {title ? (
            <Text variant="labelMedium" style={{ color: onSoft }}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="bodyMedium">{message}</Text> : null}
          {children}
        </View>
        {onDismiss ? (
          <IconAction
            icon="close"
            label="Dismiss"
            color={onSoft}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        ) : null}
      </View>
      {action ? <ActionButton kind="secondary" {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS, paddingHorizontal: GAP, paddingVertical: 10, gap: 8 },
  row: { flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: 2 },
  dismiss: { marginVertical: -14, marginHorizontal: -GAP },
});
