import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { MAX_LABEL_SCALE } from '../constants/layout.js';
import MutedText from './MutedText.jsx';

/** A bold figure over a small label. */
export default function Figure({ value, unit, label, small = false, style }) {
  const spoken = `${label}: ${value}${unit ? ` ${unit}` : ''}`;
  return (
    <View accessible role="group" aria-label={spoken} style={style}>
      <Text
        variant={small ? 'titleMedium' : 'headlineMedium'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {value}
        {unit ? <MutedText variant="labelSmall"> {unit}</MutedText> : null}
      </Text>
      <MutedText variant="bodySmall" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </MutedText>
    </View>
  );
}
