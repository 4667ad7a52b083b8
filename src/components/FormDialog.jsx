import { Formik } from 'formik';
import { useRef } from 'react';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import ConfirmDialog from './ConfirmDialog.jsx';

/**
 * A short form in a dialog; its other props and its children go to Formik. A failed `onSave` keeps
 * what was typed. One that works closes the dialog, unless it `staysOpen` for a next step.
 */
export default function FormDialog({
  title,
  message,
  saveLabel = 'Save',
  onSave,
  onClose,
  staysOpen = false,
  ...formProps
}) {
  const form = useRef(null);
  const save = useAsyncAction(onSave);

  async function submit(values) {
    // The keyboard's Enter still works while the button is busy.
    if (save.busy) return;
    if ((await save.run(values)) && !staysOpen) onClose();
  }

  return (
    <ConfirmDialog
      title={title}
      message={message}
      error={save.error}
      confirm={{ label: saveLabel, busy: save.busy, onPress: () => form.current.submitForm() }}
      onCancel={onClose}
    >
      <Formik innerRef={form} onSubmit={submit} {...formProps} />
    </ConfirmDialog>
  );
}
