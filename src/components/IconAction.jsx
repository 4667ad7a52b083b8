import { StyleSheet } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';
import { TARGET } from '../constants/layout.js';

/** A button that shows only an icon; `label` is what a screen reader calls it. */
export default function IconAction({ icon, label, color, onPress, style, ...props }) {
  const { colors } = useTheme();
  return (
    <IconButton
      icon={icon}
      iconColor={color ?? colors.primary}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, margin: 0 },
});
