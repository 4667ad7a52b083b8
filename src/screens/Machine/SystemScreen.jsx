import { SYSTEMS } from '@swathline/domain/systems.js';
import EmptyState from '../../components/EmptyState.jsx';
import RecordGate from '../../components/RecordGate.jsx';
import Screen from '../../components/Screen.jsx';
import SystemReport from './SystemReport.jsx';

export default function SystemScreen({ route }) {
  const { machineId, system } = route.params;

  return (
    <RecordGate kind="machine" id={machineId}>
      <Screen stopMachineId={machineId}>
        {SYSTEMS.includes(system) ? (
          <SystemReport machineId={machineId} system={system} />
        ) : (
          <EmptyState tone="unknown" title="The machine has no such system" />
        )}
      </Screen>
    </RecordGate>
  );
}
