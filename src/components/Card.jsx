import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, PADDING, RADIUS } from '../constants/layout.js';
import Heading from './Heading.jsx';

/** With `onPress` the whole card is one button, so it must hold no other. */
export default function Card({ title, onPress, style, children, ...props }) {
  const { colors } = useTheme();
  const look = ({ pressed, hovered }) => [
    styles.card,
    {
      backgroundColor: pressed || hovered ? colors.surfaceVariant : colors.surface,
      boxShadow: `0 1px 4px ${colors.shadow}`,
    },
    style,
  ];
  const content = (
    <>
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </>
  );

  return onPress ? (
    <Pressable role="button" onPress={onPress} style={look} {...props}>
      {content}
    </Pressable>
  ) : (
    <View style={look({})} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, padding: PADDING, gap: GAP },
});
