import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TARGET } from '../constants/layout.js';

const KEY_STEPS = { ArrowLeft: -1, ArrowRight: 1, Home: -Infinity, End: Infinity };

/** `valueText` is what a screen reader says for the value. */
export default function ValueSlider({
  label,
  valueText,
  min,
  max,
  step,
  value,
  onChange,
  ...props
}) {
  const { colors } = useTheme();

  // In a browser the slider has no keyboard control of its own.
  function pressKey(event) {
    if (!(event.key in KEY_STEPS) || props.disabled) return;
    event.preventDefault();
    onChange(Math.min(max, Math.max(min, value + KEY_STEPS[event.key] * step)));
  }

  return (
    <Slider
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      tabIndex={0}
      minimumValue={min}
      maximumValue={max}
      step={step}
      value={value}
      onValueChange={onChange}
      onKeyDown={pressKey}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={styles.slider}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TARGET, flexGrow: 0, flexBasis: 'auto' } });
