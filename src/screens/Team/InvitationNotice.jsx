import Notice from '../../components/Notice.jsx';
import { useActions } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

export default function InvitationNotice({ email, disabled }) {
  const { sendPasswordReset } = useActions();
  const send = useAsyncAction(() => sendPasswordReset(email).then(() => true));

  if (send.result) return <Notice tone="ok" message={`A new link is on its way to ${email}.`} />;

  return (
    <Notice
      tone={send.error ? 'fault' : 'warning'}
      icon="mail"
      title={send.error ? 'The e-mail was not sent' : 'No password set yet'}
      message={send.error ?? 'Access begins once they follow the link in their e-mail.'}
      action={{ label: 'Send the e-mail again', busy: send.busy, disabled, onPress: send.run }}
    />
  );
}
