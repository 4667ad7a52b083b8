import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import MutedText from './MutedText.jsx';

/** An input's label above it, and its error or hint below. */
export default function FieldFrame({ label, hint, error, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="labelMedium">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="labelMedium" style={{ color: colors.error }}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? <MutedText>{hint}</MutedText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
