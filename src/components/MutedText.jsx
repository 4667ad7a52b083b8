import { Text, useTheme } from 'react-native-paper';

export default function MutedText({ variant = 'bodyMedium', style, ...props }) {
  const { colors } = useTheme();
  return <Text variant={variant} style={[{ color: colors.onSurfaceVariant }, style]} {...props} />;
}
