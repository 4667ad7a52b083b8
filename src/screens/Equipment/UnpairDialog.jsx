import { cutOffProblem } from '@swathline/domain/cutOff.js';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import Notice from '../../components/Notice.jsx';
import { useActions, useAppState } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

export default function UnpairDialog({ machine: { id, name }, onClose }) {
  const { unpairMachine } = useActions();
  const hasMission = useAppState((state) => Boolean(state.machines[id]?.currentMissionId));
  const problem = useAppState((state) => cutOffProblem(state.machines[id], state.now));
  const unpair = useAsyncAction(() => unpairMachine(id).then(onClose));

  if (problem) {
    return (
      <ConfirmDialog
        title="It cannot be unpaired now"
        message={problem}
        cancelLabel="Close"
        onCancel={onClose}
      />
    );
  }

  return (
    <ConfirmDialog
      title={`Unpair ${name}?`}
      message="Nobody will be able to watch or stop it from Swathline. Missions that it has not begun are deleted; its finished work stays in the logbook."
      error={unpair.error}
      confirm={{ kind: 'danger', label: 'Unpair machine', busy: unpair.busy, onPress: unpair.run }}
      onCancel={onClose}
    >
      {hasMission && !unpair.error && (
        <Notice
          tone="warning"
          title="Its mission will end as failed"
          message="Unpairing does not stop the machine. Make sure that it is standing still."
        />
      )}
    </ConfirmDialog>
  );
}
