import { useCallback } from 'react';
import EmptyState from '../../components/EmptyState.jsx';
import Screen from '../../components/Screen.jsx';
import MemberForm from './MemberForm.jsx';
import TeamPending from './TeamPending.jsx';
import { useTeam } from './useTeam.js';

function KnownMember({ id, onDone }) {
  const team = useTeam();
  const member = team.members?.find((one) => one.id === id);

  if (member) return <MemberForm member={member} onDone={onDone} />;

  return (
    <Screen>
      {team.members ? (
        <EmptyState
          icon="person-remove"
          tone="unknown"
          title="This person is not on the team"
          action={{ label: 'Back to Team', onPress: onDone }}
        />
      ) : (
        <TeamPending team={team} />
      )}
    </Screen>
  );
}

export default function MemberScreen({ navigation, route }) {
  const id = route.params?.memberId;
  const backToTeam = useCallback(() => navigation.popTo('Team'), [navigation]);

  return id ? <KnownMember id={id} onDone={backToTeam} /> : <MemberForm onDone={backToTeam} />;
}
