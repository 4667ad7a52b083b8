import { useMachine, useMission } from '../hooks/useMachine.js';
import RecordGate from './RecordGate.jsx';

/** Calls its child with `{ mission, machine }` while the store holds both. */
export default function MissionGate({ missionId, children }) {
  const mission = useMission(missionId);
  const machine = useMachine(mission?.machineId);

  return (
    <RecordGate key={missionId} kind="mission" id={missionId}>
      <RecordGate kind="machine" id={mission?.machineId}>
        {machine ? children({ mission, machine }) : null}
      </RecordGate>
    </RecordGate>
  );
}
