import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { GAP, TARGET } from '../constants/layout.js';
import Icon from './Icon.jsx';
import IconDisc from './IconDisc.jsx';
import MutedText from './MutedText.jsx';

/** Icon, label and value on a line. With `onPress` it is a button, and `right` replaces its arrow. */
export default function InfoRow({ icon, tone, label, detail, value, right, onPress, ...props }) {
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={tone} /> : null}
      <View style={styles.words}>
        <Text variant="bodyLarge">{label}</Text>
        {detail ? <MutedText>{detail}</MutedText> : null}
      </View>
      {value == null ? null : (
        <Text variant="titleSmall" style={styles.value}>
          {value}
        </Text>
      )}
      {right ?? (onPress ? <Icon name="chevron-forward" /> : null)}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    >
      {content}
    </Pressable>
  ) : (
    <View style={styles.row} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: TARGET },
  dimmed: { opacity: 0.6 },
  words: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
