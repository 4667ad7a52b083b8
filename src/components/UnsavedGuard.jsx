import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import ConfirmDialog from './ConfirmDialog.jsx';

const askFirst = (event) => event.preventDefault();

/** Asks before the screen, or the browser tab that holds it, is left with `unsaved` edits. */
export default function UnsavedGuard({ unsaved }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (!unsaved) return undefined;
    globalThis.addEventListener?.('beforeunload', askFirst);
    return () => globalThis.removeEventListener?.('beforeunload', askFirst);
  }, [unsaved]);

  if (!leaving) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="They have not been saved."
      cancelLabel="Keep editing"
      confirm={{ kind: 'danger', label: 'Discard', onPress: () => navigation.dispatch(leaving) }}
      onCancel={() => setLeaving(null)}
    />
  );
}
