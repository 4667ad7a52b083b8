import { emailSchema } from '@swathline/domain/access.js';
import { useState } from 'react';
import { object } from 'yup';
import ActionButton from '../../components/ActionButton.jsx';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import EmailField from '../../components/EmailField.jsx';
import FormDialog from '../../components/FormDialog.jsx';
import { useActions } from '../../hooks/useApp.js';

const schema = object({ email: emailSchema });

export default function PasswordReset({ email }) {
  const { sendPasswordReset } = useActions();
  const [step, setStep] = useState(null);
  const close = () => setStep(null);

  return (
    <>
      <ActionButton kind="quiet" label="Forgot password?" onPress={() => setStep('asking')} />
      {step === 'asking' && (
        <FormDialog
          title="Reset your password"
          message="You will get an e-mail with a link to set a new one."
          saveLabel="Send link"
          initialValues={{ email }}
          validationSchema={schema}
          onSave={(values) =>
            sendPasswordReset(emailSchema.cast(values.email)).then(() => setStep('sent'))
          }
          staysOpen
          onClose={close}
        >
          {({ submitForm }) => <EmailField autoFocus onSubmitEditing={submitForm} />}
        </FormDialog>
      )}
      {step === 'sent' && (
        <ConfirmDialog
          title="Check your e-mail"
          message="If that address has an account, a link is on its way. Look in the spam folder too."
          cancelLabel="Close"
          onCancel={close}
        />
      )}
    </>
  );
}
