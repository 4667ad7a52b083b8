import ManagedList from '../../components/ManagedList.jsx';
import MemberCard from './MemberCard.jsx';
import TeamPending from './TeamPending.jsx';
import { useTeam } from './useTeam.js';

export default function TeamScreen({ navigation }) {
  const team = useTeam();

  return (
    <ManagedList
      items={team.members && !team.error ? team.members : []}
      idOf={({ id }) => id}
      renderCard={(member) => (
        <MemberCard
          member={member}
          onPress={() => navigation.navigate('Member', { memberId: member.id })}
        />
      )}
      whenEmpty={<TeamPending team={team} />}
      add={{ label: 'Add a person', onPress: () => navigation.navigate('Member', {}) }}
    />
  );
}
