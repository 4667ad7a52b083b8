import { Pressable, Switch } from 'react-native';
import { useTheme } from 'react-native-paper';
import InfoRow from './InfoRow.jsx';

export default function SwitchRow({ label, value, onChange, disabled = false, ...props }) {
  const { colors, tones } = useTheme();

  // A thumb may land anywhere on the row; keyboards and screen readers get the switch itself.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <InfoRow
        label={label}
        right={
          <Switch
            aria-label={label}
            value={value}
            disabled={disabled}
            onValueChange={onChange}
            onClick={(event) => event.stopPropagation()}
            trackColor={{ true: tones.ok.solid, false: colors.outline }}
            thumbColor={tones.ok.onSolid}
            activeThumbColor={colors.accent}
          />
        }
        {...props}
      />
    </Pressable>
  );
}
