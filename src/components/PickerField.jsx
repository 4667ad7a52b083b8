import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONT } from '../constants/fonts.js';
import { RADIUS, TARGET } from '../constants/layout.js';
import FieldFrame from './FieldFrame.jsx';

/** The platform's own picker over `options`, each `{ value, label }` with a string value. */
export default function PickerField({
  label,
  value,
  options,
  onChange,
  placeholder,
  hint,
  error,
  disabled = false,
  style,
}) {
  const { colors } = useTheme();
  const ink = { color: colors.onSurface, backgroundColor: colors.surface };
  const items = placeholder && !value ? [{ value: '', label: placeholder }, ...options] : options;

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : colors.outline },
        ]}
      >
        <Picker
          accessibilityLabel={label}
          prompt={label}
          enabled={!disabled}
          selectedValue={value ?? ''}
          onValueChange={(chosen) => onChange(chosen)}
          dropdownIconColor={colors.onSurfaceVariant}
          style={[styles.picker, ink]}
          itemStyle={[styles.wheel, ink]}
        >
          {items.map((item) => (
            <Picker.Item key={item.value} value={item.value} label={item.label} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 2, borderRadius: RADIUS, paddingHorizontal: 8, overflow: 'hidden' },
  picker: { minHeight: TARGET - 4, borderWidth: 0, fontFamily: FONT.regular, fontSize: 16 },
  wheel: { height: 120, fontFamily: FONT.regular, fontSize: 16 },
});
