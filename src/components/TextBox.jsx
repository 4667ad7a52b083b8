import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONT } from '../constants/fonts.js';
import { GAP, RADIUS, TARGET } from '../constants/layout.js';
import Icon from './Icon.jsx';

/** An outlined text input. `right` is a unit or a button, shown inside the outline. */
export default function TextBox({
  label,
  icon,
  right,
  invalid = false,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const outline = focused ? colors.primary : colors.outline;

  function leave() {
    setFocused(false);
    onBlur?.();
  }

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: invalid ? colors.error : outline },
        style,
      ]}
    >
      {icon ? <Icon name={icon} /> : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.onSurfaceVariant}
        onFocus={() => setFocused(true)}
        onBlur={leave}
        style={[styles.input, { color: colors.onSurface }, inputStyle]}
        {...props}
      />
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GAP,
    borderWidth: 2,
    borderRadius: RADIUS,
  },
  // The box's own border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET - 4,
    padding: 0,
    fontFamily: FONT.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
