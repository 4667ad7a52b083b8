import { isCurrentMember } from '@swathline/domain/access.js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '../../components/Card.jsx';
import Icon from '../../components/Icon.jsx';
import IconDisc from '../../components/IconDisc.jsx';
import MutedText from '../../components/MutedText.jsx';
import RoleBadge from '../../components/RoleBadge.jsx';
import StatusBadge from '../../components/StatusBadge.jsx';
import { useAppState } from '../../hooks/useApp.js';
import { formatCount, formatDate } from '../../utils/format.js';

export default function MemberCard({ member, onPress }) {
  const { id, email, displayName, role, machineIds, until, joined } = member;
  const isMe = useAppState((state) => state.user?.id === id);
  const current = useAppState((state) => isCurrentMember(member, state.now));
  const machines = machineIds ? formatCount(machineIds.length, 'machine') : 'All machines';

  return (
    <Card onPress={onPress} style={styles.card}>
      <IconDisc icon="person" tone={current ? 'info' : 'unknown'} />
      <View style={styles.words}>
        <Text variant="titleSmall">
          {displayName ?? email}
          {isMe && ' (you)'}
        </Text>
        {displayName ? <MutedText>{email}</MutedText> : null}
        <MutedText>{until ? `${machines} until ${formatDate(until)}` : machines}</MutedText>
        <View style={styles.badges}>
          <RoleBadge role={role} />
          {!joined && <StatusBadge tone="warning" icon="mail" label="Invited" />}
          {!current && <StatusBadge tone="unknown" icon="time" label="Access ended" />}
        </View>
      </View>
      {onPress && <Icon name="chevron-forward" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
