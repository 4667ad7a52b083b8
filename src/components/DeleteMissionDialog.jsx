import { isEnded } from '@swathline/domain/missionStates.js';
import { useActions } from '../hooks/useApp.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { coverageFile } from '../utils/exportFiles.js';
import ConfirmDialog from './ConfirmDialog.jsx';
import ExportButton from './ExportButton.jsx';

function OpenDialog({ mission, onClose }) {
  const { deleteMission, loadReport } = useActions();
  const { run, busy, error } = useAsyncAction(deleteMission);

  async function confirm() {
    if (await run(mission.id)) onClose({ deleted: true });
  }

  // It stays open while deleting, or a failure would go unseen.
  function cancel() {
    if (!busy) onClose({ deleted: false });
  }

  return (
    <ConfirmDialog
      title={`Delete “${mission.name}”?`}
      message="Its route, trail and report are deleted too, for everyone on the farm. This cannot be undone."
      error={error}
      confirm={{ kind: 'danger', label: 'Delete', busy, onPress: confirm }}
      onCancel={cancel}
    >
      {isEnded(mission.state) ? (
        <ExportButton
          label="Export coverage first"
          disabled={busy}
          makeFile={async () => coverageFile(mission, await loadReport(mission.id))}
        />
      ) : null}
    </ConfirmDialog>
  );
}

/** Open while `mission` is set. Keep passing it during the delete, when the store no longer has it. */
export default function DeleteMissionDialog({ mission, onClose }) {
  return mission ? <OpenDialog key={mission.id} mission={mission} onClose={onClose} /> : null;
}
