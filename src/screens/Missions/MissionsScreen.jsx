import RecordGate from '../../components/RecordGate.jsx';
import MachineMissions from './MachineMissions.jsx';

export default function MissionsScreen({ route }) {
  const { machineId } = route.params;
  return (
    <RecordGate kind="machine" id={machineId}>
      <MachineMissions key={machineId} machineId={machineId} />
    </RecordGate>
  );
}
