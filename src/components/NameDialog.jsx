import { nameSchema } from '@swathline/domain/access.js';
import { object } from 'yup';
import FormDialog from './FormDialog.jsx';
import TextField from './TextField.jsx';

const schema = object({ name: nameSchema });

export default function NameDialog({ label, name, onSave, ...dialog }) {
  return (
    <FormDialog
      initialValues={{ name: name ?? '' }}
      validationSchema={schema}
      onSave={(values) => onSave(nameSchema.cast(values.name))}
      {...dialog}
    >
      {({ submitForm }) => (
        <TextField name="name" label={label} autoFocus onSubmitEditing={submitForm} />
      )}
    </FormDialog>
  );
}
