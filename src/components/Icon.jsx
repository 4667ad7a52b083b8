import Ionicons from '@expo/vector-icons/Ionicons.js';
import { useTheme } from 'react-native-paper';

/** Icons only ever repeat a word or a label, so screen readers skip them. */
export default function Icon({ name, size = 20, color }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={color ?? colors.onSurfaceVariant} aria-hidden />;
}
