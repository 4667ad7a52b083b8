import ConnectionNotice from '../../components/ConnectionNotice.jsx';
import Heading from '../../components/Heading.jsx';
import MachineMap from '../../components/MachineMap.jsx';
import MapLayout from '../../components/MapLayout.jsx';
import SystemTiles from '../../components/SystemTiles.jsx';
import { useMachine, useMission } from '../../hooks/useMachine.js';
import { useOperatorFix } from '../../hooks/useOperatorFix.js';
import CurrentMission from './CurrentMission.jsx';
import MachineVitals from './MachineVitals.jsx';

export default function MachineOverview({ machineId, navigation }) {
  const machine = useMachine(machineId);
  const mission = useMission(machine.currentMissionId);
  const fix = useOperatorFix();
  const map = <MachineMap machine={machine} mission={mission} operator={fix?.position} />;

  return (
    <MapLayout map={map} minMapHeight={190}>
      <ConnectionNotice machine={machine} />
      <CurrentMission
        machine={machine}
        mission={mission}
        onOpen={() => navigation.navigate('Live', { missionId: mission.id })}
      />
      <MachineVitals machine={machine} fix={fix} />
      <Heading>Systems</Heading>
      <SystemTiles machineId={machineId} />
    </MapLayout>
  );
}
