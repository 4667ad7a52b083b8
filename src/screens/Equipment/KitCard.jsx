import { connectionOf } from '@swathline/domain/connection.js';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import Card from '../../components/Card.jsx';
import Heading from '../../components/Heading.jsx';
import IconAction from '../../components/IconAction.jsx';
import MutedText from '../../components/MutedText.jsx';
import StatusBadge from '../../components/StatusBadge.jsx';
import { CONNECTION_LABELS } from '../../constants/labels.js';
import { useAppState } from '../../hooks/useApp.js';
import MachineId from './MachineId.jsx';

export default function KitCard({ id, onChoose }) {
  const machine = useAppState((state) => state.machines[id]);
  const connection = useAppState((state) => connectionOf(state.machines[id], state.now));
  const offline = useAppState((state) => state.link === 'offline');
  const opens = (job) => ({ disabled: offline, onPress: () => onChoose({ job, machine }) });

  if (!machine) return null;

  return (
    <Card role="group" aria-label={machine.name}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Heading>{machine.name}</Heading>
          <View style={styles.facts}>
            <StatusBadge {...CONNECTION_LABELS[connection]} />
            <MutedText>{machine.model}</MutedText>
          </View>
        </View>
        <IconAction
          icon="create-outline"
          label="Rename"
          style={styles.rename}
          {...opens('rename')}
        />
      </View>
      <MachineId key={id} id={id} />
      <ButtonRow>
        <ActionButton kind="secondary" label="Renew secret" {...opens('pair')} />
        <ActionButton kind="danger" label="Unpair" {...opens('unpair')} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row' },
  words: { flex: 1, gap: 6 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  rename: { marginTop: -10 },
});
