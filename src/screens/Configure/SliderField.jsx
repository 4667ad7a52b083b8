import { useField, useFormikContext } from 'formik';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import FieldFrame from '../../components/FieldFrame.jsx';
import MutedText from '../../components/MutedText.jsx';
import TextBox from '../../components/TextBox.jsx';
import ValueSlider from '../../components/ValueSlider.jsx';
import { FONT } from '../../constants/fonts.js';
import { MAX_LABEL_SCALE } from '../../constants/layout.js';

/** A metric form value, dragged or typed in the user's units. `step` is in those units. */
export default function SliderField({ name, label, measure, range, step, hint, problem }) {
  const { isSubmitting } = useFormikContext();
  const [{ value }, { error, touched, initialValue }, { setValue, setTouched }] = useField(name);
  // Half-typed text such as "7," stays as it is until the value changes some other way.
  const [typed, setTyped] = useState(null);
  const text = typed && Object.is(typed.value, value) ? typed.text : measure.toInput(value);
  const { min, max } = measure.limits(range);
  const clamp = (number) => Math.min(max, Math.max(min, number));
  const position = clamp(Number(measure.toInput(value)) || min);

  function enter(entered) {
    const metric = measure.fromInput(entered, initialValue);
    setTyped({ text: entered, value: metric });
    setValue(metric);
  }

  return (
    // What comes and goes during a drag lies below the slider, which so stays under the thumb.
    <FieldFrame hint={hint} error={problem}>
      <FieldFrame error={touched && error}>
        <View style={styles.row}>
          <Text variant="labelMedium" style={styles.label}>
            {label}
          </Text>
          <TextBox
            label={label}
            value={text}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            readOnly={isSubmitting}
            invalid={Boolean((touched && error) || problem)}
            onChangeText={enter}
            onBlur={() => setTouched(true)}
            right={<MutedText maxFontSizeMultiplier={MAX_LABEL_SCALE}>{measure.unit}</MutedText>}
            style={styles.box}
            inputStyle={styles.readout}
          />
        </View>
      </FieldFrame>
      <ValueSlider
        label={`${label} slider`}
        valueText={measure(value)}
        value={position}
        // Ends on whole steps keep every stop a round number in either unit.
        min={Math.floor(min / step) * step}
        max={Math.ceil(max / step) * step}
        step={step}
        disabled={isSubmitting}
        onChange={(stop) => enter(String(clamp(Number(stop.toFixed(2)))))}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  box: { width: 168 },
  readout: { fontFamily: FONT.bold, fontSize: 28, textAlign: 'right' },
});
