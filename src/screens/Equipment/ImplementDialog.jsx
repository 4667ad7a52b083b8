import { implementSchema } from '@swathline/domain/access.js';
import { WIDTH_M } from '@swathline/domain/missionConfig.js';
import { yupToFormErrors } from 'formik';
import FormDialog from '../../components/FormDialog.jsx';
import MutedText from '../../components/MutedText.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import TextField from '../../components/TextField.jsx';
import { useActions } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useFormat.js';

/** Edits an implement, or adds it if it has no id. */
export default function ImplementDialog({ implement, onClose }) {
  const { id, name, defaultWidthM, retired } = implement;
  const { saveImplement } = useActions();
  const { width } = useFormat();
  const { min, max } = width.limits(WIDTH_M);
  const schema = implementSchema((limit) => `${limit === WIDTH_M.min ? min : max} ${width.unit}`);
  const inMetric = (typed) => ({
    ...typed,
    defaultWidthM: width.fromInput(typed.defaultWidthM, defaultWidthM),
  });

  return (
    <FormDialog
      title={id ? 'Edit implement' : 'New implement'}
      initialValues={{ name, defaultWidthM: width.toInput(defaultWidthM), retired }}
      validate={(typed) =>
        schema.validate(inMetric(typed), { abortEarly: false }).then(() => ({}), yupToFormErrors)
      }
      onSave={(typed) => saveImplement({ ...(id && { id }), ...schema.cast(inMetric(typed)) })}
      onClose={onClose}
    >
      {({ values, setFieldValue, submitForm }) => (
        <>
          <TextField name="name" label="Name" autoFocus={!id} />
          <TextField
            name="defaultWidthM"
            label="Working width"
            inputMode="decimal"
            right={<MutedText variant="bodyLarge">{width.unit}</MutedText>}
            onSubmitEditing={submitForm}
          />
          {id && (
            <SwitchRow
              label="Retired"
              detail="Not offered for new missions. Past ones keep it."
              value={values.retired}
              onChange={(on) => setFieldValue('retired', on)}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
