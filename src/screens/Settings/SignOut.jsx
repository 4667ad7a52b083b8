import { useState } from 'react';
import ActionButton from '../../components/ActionButton.jsx';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import { useActions } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

export default function SignOut() {
  const signOut = useAsyncAction(useActions().signOut);
  const [asking, setAsking] = useState(false);

  return (
    <>
      <ActionButton
        kind="secondary"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title="Sign out?"
          message="Machines at work keep working. This device will get no alerts and cannot stop them until you sign in again."
          error={signOut.error}
          confirm={{ label: 'Sign out', busy: signOut.busy, onPress: signOut.run }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
