import { blockingChecks } from '@swathline/domain/checklist.js';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.jsx';
import Heading from '../../components/Heading.jsx';
import IconDisc from '../../components/IconDisc.jsx';
import MutedText from '../../components/MutedText.jsx';
import { formatCount } from '../../utils/format.js';

function verdictOf({ checks, clearance, reachable }) {
  const blocking = blockingChecks(checks);
  const warnings = checks.filter(({ result }) => result === 'warn').length;

  if (!reachable || blocking.some(({ id }) => id !== 'route')) {
    const detail = reachable
      ? `${formatCount(blocking.length, 'check')} must pass first`
      : 'The machine cannot be reached';
    return { tone: 'fault', icon: 'close', title: 'Not ready to start', detail };
  }
  if (blocking.length > 0) {
    const detail = 'Start unlocks once the machine has it';
    return { tone: 'info', icon: 'cloud-upload', title: 'Sending the route', detail };
  }
  if (clearance.result === 'block') {
    const detail = `The machine is ready. ${clearance.detail}.`;
    return { tone: 'warning', icon: 'people', title: 'Confirm the area is clear', detail };
  }
  const detail = warnings ? `With ${formatCount(warnings, 'warning')}` : 'Every check has passed';
  return { tone: 'ok', icon: 'checkmark', title: 'Ready to start', detail };
}

export default function Verdict(props) {
  const { tone, icon, title, detail } = verdictOf(props);
  return (
    <Card role="status" style={styles.card}>
      <IconDisc solid tone={tone} icon={icon} size={48} />
      <View style={styles.words}>
        <Heading>{title}</Heading>
        <MutedText>{detail}</MutedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
