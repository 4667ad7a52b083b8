import { useState } from 'react';
import ActionButton from '../../components/ActionButton.jsx';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import { useActions } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

export default function RemoveMember({ member, disabled, onRemoved }) {
  const { removeMember } = useActions();
  const remove = useAsyncAction(() => removeMember(member.id).then(onRemoved));
  const [asking, setAsking] = useState(false);

  function ask() {
    remove.reset();
    setAsking(true);
  }

  return (
    <>
      <ActionButton
        kind="danger"
        icon="person-remove-outline"
        label="Remove from team"
        disabled={disabled}
        onPress={ask}
      />
      {asking && (
        <ConfirmDialog
          title={`Remove ${member.displayName ?? member.email}?`}
          message="Their live data and controls go within seconds. A mission that they started keeps running."
          error={remove.error}
          confirm={{ kind: 'danger', label: 'Remove', busy: remove.busy, onPress: remove.run }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
