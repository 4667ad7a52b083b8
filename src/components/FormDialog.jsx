import { Formik, FormikProvider } from 'formik';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import ConfirmDialog from './ConfirmDialog.jsx';

/**
 * A short Formik form in a dialog; `children` is a function of the form. A failed `onSave` keeps
 * what was typed. One that works closes the dialog, unless it `staysOpen` for a next step.
 */
export default function FormDialog({
  title,
  message,
  saveLabel = 'Save',
  onSave,
  onClose,
  staysOpen = false,
  children,
  ...form
}) {
  const save = useAsyncAction(onSave);

  async function submit(values) {
    if ((await save.run(values)) && !staysOpen) onClose();
  }

  return (
    <Formik {...form} onSubmit={submit}>
      {(formik) => (
        <ConfirmDialog
          title={title}
          message={message}
          error={save.error}
          confirm={{ label: saveLabel, busy: save.busy, onPress: formik.submitForm }}
          onCancel={onClose}
        >
          {/* A dialog is drawn elsewhere in the tree, outside the form's context. */}
          <FormikProvider value={formik}>{children(formik)}</FormikProvider>
        </ConfirmDialog>
      )}
    </Formik>
  );
}
