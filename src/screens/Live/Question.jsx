import { View } from 'react-native';
import { Text } from 'react-native-paper';
import ActionButton from '../../components/ActionButton.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import MutedText from '../../components/MutedText.jsx';

/** A confirmation that takes the place of the controls, since a dialog would cover Emergency Stop. */
export default function Question({ title, detail, confirm, onCancel, children }) {
  return (
    <>
      <View role="alert" aria-live="assertive">
        <Text variant="titleMedium">{title}</Text>
        {detail ? <MutedText>{detail}</MutedText> : null}
      </View>
      {children}
      <ButtonRow>
        <ActionButton large kind="secondary" label="Cancel" onPress={onCancel} />
        <ActionButton large {...confirm} />
      </ButtonRow>
    </>
  );
}
