import { StyleSheet, View } from 'react-native';
import { GAP } from '../constants/layout.js';
import ActionButton from './ActionButton.jsx';
import Heading from './Heading.jsx';
import IconDisc from './IconDisc.jsx';
import MutedText from './MutedText.jsx';

/** `action` holds the props of the one button that leads on from here. */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <Heading style={styles.text}>{title}</Heading>
      {message ? (
        <MutedText variant="bodyLarge" style={styles.text}>
          {message}
        </MutedText>
      ) : null}
      {action ? <ActionButton {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP, padding: 24 },
  text: { textAlign: 'center', maxWidth: 360 },
});
