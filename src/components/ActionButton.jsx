import { StyleSheet } from 'react-native';
import { ActivityIndicator, Button, useTheme } from 'react-native-paper';
import { CONTROL_TARGET, MAX_LABEL_SCALE, RADIUS, TARGET } from '../constants/layout.js';

const BORDER = 2;
const spinner = ({ color }) => <ActivityIndicator size={18} color={color} aria-hidden />;

/** `kind` is primary, secondary, danger or quiet. `large` is for machine controls and footers. */
export default function ActionButton({
  label,
  icon,
  kind = 'primary',
  large = false,
  busy = false,
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const inactive = disabled || busy;
  const look = {
    primary: { mode: 'contained', buttonColor: colors.accent, textColor: colors.onAccent },
    secondary: { mode: 'outlined', textColor: colors.primary },
    danger: { mode: 'outlined', textColor: colors.error },
    quiet: { mode: 'text', textColor: colors.primary },
  }[kind];
  const border = look.mode === 'outlined' ? BORDER : 0;

  return (
    <Button
      {...look}
      icon={busy ? spinner : icon}
      disabled={inactive}
      onPress={() => onPress()}
      accessibilityLabel={label}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      contentStyle={{ minHeight: (large ? CONTROL_TARGET : TARGET) - 2 * border }}
      style={[
        styles.button,
        { borderWidth: border, borderColor: inactive ? colors.outlineVariant : look.textColor },
        style,
      ]}
      {...props}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: RADIUS } });
