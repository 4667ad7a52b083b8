import MissionGate from '../../components/MissionGate.jsx';
import Checklist from './Checklist.jsx';

export default function PreStartScreen({ navigation, route }) {
  const { missionId, hash } = route.params;

  return (
    <MissionGate missionId={missionId}>
      {(records) => <Checklist key={hash} hash={hash} navigation={navigation} {...records} />}
    </MissionGate>
  );
}
