import { isActive, isEnded } from '@swathline/domain/missionStates.js';
import ActionButton from '../../components/ActionButton.jsx';
import MissionGate from '../../components/MissionGate.jsx';
import Screen from '../../components/Screen.jsx';
import { useCanControl } from '../../hooks/useRole.js';
import LiveView from './LiveView.jsx';
import MissionControls from './MissionControls.jsx';
import { useScreenAwake } from './useScreenAwake.js';

export default function LiveMissionScreen({ navigation, route }) {
  const { missionId } = route.params;
  const canControl = useCanControl();
  useScreenAwake();

  function footerFor({ mission, machine }) {
    if (isEnded(mission.state)) {
      const open = () => navigation.navigate('Report', { missionId });
      return <ActionButton large icon="document-text" label="View report" onPress={open} />;
    }
    const controllable = canControl && isActive(mission.state);
    return controllable && <MissionControls mission={mission} machine={machine} />;
  }

  return (
    <MissionGate missionId={missionId}>
      {(records) => (
        <Screen scroll={false} stopMachineId={records.machine.id} footer={footerFor(records)}>
          <LiveView {...records} />
        </Screen>
      )}
    </MissionGate>
  );
}
