import { emailSchema } from '@swathline/domain/access.js';
import { FormikProvider, useFormik } from 'formik';
import { useRef } from 'react';
import { object, string } from 'yup';
import ActionButton from '../../components/ActionButton.jsx';
import EmailField from '../../components/EmailField.jsx';
import Notice from '../../components/Notice.jsx';
import { useActions, useServices } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import PasswordField from './PasswordField.jsx';
import PasswordReset from './PasswordReset.jsx';

const schema = object({ email: emailSchema, password: string().required('Enter your password') });

export default function SignInForm() {
  const { signIn, signInWithProvider } = useActions();
  const { singleSignOn } = useServices();
  const passwordInput = useRef(null);

  const byPassword = useAsyncAction(signIn);
  const byProvider = useAsyncAction(async () => {
    byPassword.reset();
    const proof = await singleSignOn.authorize();
    if (proof) await signInWithProvider(proof);
  });
  const form = useFormik({
    initialValues: { email: '', password: '' },
    validationSchema: schema,
    onSubmit({ email, password }) {
      byProvider.reset();
      return byPassword.run(emailSchema.cast(email), password);
    },
  });
  const failure = byPassword.error ?? byProvider.error;
  const retry = byPassword.error ? form.submitForm : byProvider.run;

  return (
    <FormikProvider value={form}>
      {failure && (
        <Notice
          tone="fault"
          title="Sign-in failed"
          message={failure}
          action={{ label: 'Retry', icon: 'refresh', onPress: retry }}
        />
      )}
      <EmailField
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current.focus()}
      />
      <PasswordField ref={passwordInput} onSubmitEditing={form.submitForm} />
      <ActionButton large label="Sign in" busy={byPassword.busy} onPress={form.submitForm} />
      {singleSignOn && (
        <ActionButton
          kind="secondary"
          icon="business-outline"
          label="Use single sign-on"
          busy={byProvider.busy}
          disabled={byPassword.busy}
          onPress={byProvider.run}
        />
      )}
      <PasswordReset email={form.values.email} />
    </FormikProvider>
  );
}
