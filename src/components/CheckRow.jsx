import { useTheme } from 'react-native-paper';
import Icon from './Icon.jsx';
import InfoRow from './InfoRow.jsx';

export default function CheckRow({ value, onChange, ...props }) {
  const { colors } = useTheme();
  return (
    <InfoRow
      role="checkbox"
      aria-checked={value}
      aria-label={props.label}
      onPress={() => onChange(!value)}
      right={<Icon name={value ? 'checkbox' : 'square-outline'} size={32} color={colors.primary} />}
      {...props}
    />
  );
}
