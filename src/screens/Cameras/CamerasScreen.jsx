import RecordGate from '../../components/RecordGate.jsx';
import Screen from '../../components/Screen.jsx';
import CameraViewer from './CameraViewer.jsx';

export default function CamerasScreen({ route }) {
  const { machineId } = route.params;
  return (
    <RecordGate kind="machine" id={machineId}>
      <Screen stopMachineId={machineId}>
        <CameraViewer machineId={machineId} />
      </Screen>
    </RecordGate>
  );
}
