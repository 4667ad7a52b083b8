import { NO_RESPONSE } from '@swathline/domain/commands.js';
import { useEffect } from 'react';
import { useActions, useAppState } from '../../hooks/useApp.js';
import { useCanControl } from '../../hooks/useRole.js';
import { formatTime } from '../../utils/format.js';
import { isUnconfirmed, overdueStop } from '../../utils/machineFacts.js';
import Notice from '../Notice.jsx';

const ADVICE = 'Use the physical stop on the machine.';

function warningFor(own, shared) {
  if (own) {
    return {
      title: own.status === 'timeout' ? NO_RESPONSE : own.reason,
      message: `Emergency Stop is not confirmed. ${ADVICE}`,
    };
  }
  return (
    shared && {
      title: 'Emergency Stop is not confirmed',
      message: `${shared.by} sent it at ${formatTime(shared.sentAt)}. ${ADVICE}`,
    }
  );
}

/** What came of an Emergency Stop, whoever sent it. The warning stands until the machine answers. */
export default function EmergencyStopNotice({ machineId, style }) {
  const { emergencyStop, dismissEmergencyStop } = useActions();
  const canControl = useCanControl();
  const own = useAppState((state) => state.emergencyStops[machineId]);
  const shared = useAppState((state) => overdueStop(state.machines[machineId], state.now));
  const latched = useAppState((state) => state.machines[machineId].estopLatched);
  const unconfirmed = useAppState((state) => isUnconfirmed(own, state.machines[machineId]));
  const answered = Boolean(own) && own.status !== 'pending' && !unconfirmed;
  const warning = warningFor(unconfirmed && own, shared);

  // Otherwise the warning would come back once the latch is reset.
  useEffect(() => {
    if (answered) dismissEmergencyStop(machineId);
  }, [answered, dismissEmergencyStop, machineId]);

  if (warning) {
    const again = { label: 'Send again', kind: 'danger', onPress: () => emergencyStop(machineId) };
    return <Notice tone="fault" {...warning} action={canControl && again} style={style} />;
  }
  if (!latched) return null;

  return (
    <Notice
      tone="warning"
      icon="lock-closed"
      title="Emergency Stop is latched"
      message="It must be reset on the machine."
      style={style}
    />
  );
}
