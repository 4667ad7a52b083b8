import { emailSchema, isCurrentMember, membershipSchema } from '@swathline/domain/access.js';
import { FormikProvider, useFormik } from 'formik';
import { useContext, useEffect, useState } from 'react';
import ActionButton from '../../components/ActionButton.jsx';
import Card from '../../components/Card.jsx';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import EmailField from '../../components/EmailField.jsx';
import Notice from '../../components/Notice.jsx';
import Screen from '../../components/Screen.jsx';
import { AppContext, useAppState } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import UnsavedGuard from '../../components/UnsavedGuard.jsx';
import EndDateChoice from './EndDateChoice.jsx';
import InvitationNotice from './InvitationNotice.jsx';
import MachineChoice from './MachineChoice.jsx';
import MemberCard from './MemberCard.jsx';
import RemoveMember from './RemoveMember.jsx';
import RoleChoice from './RoleChoice.jsx';

const NEWCOMER = { email: '', role: 'operator', machineIds: null, until: null };
const schema = membershipSchema.shape({ email: emailSchema });

/** Adds a person, or changes the terms of `member`. */
export default function MemberForm({ member, onDone }) {
  const { actions, now } = useContext(AppContext);
  const offline = useAppState((state) => state.link === 'offline');
  const [saved, setSaved] = useState(false);
  const save = useAsyncAction(({ email, ...terms }) =>
    member
      ? actions.updateMember({ id: member.id, ...terms })
      : actions.addMember({ email, ...terms }),
  );
  const form = useFormik({
    initialValues: member ?? NEWCOMER,
    validationSchema: schema,
    validate: ({ role, until }) =>
      role === 'manager' || until === member?.until || isCurrentMember({ until }, now())
        ? {}
        : { until: 'This day has passed' },
    onSubmit: (values) => save.run(schema.cast(values, { stripUnknown: true })).then(setSaved),
  });

  // Not straight after the save: the guard below has to stand down first.
  useEffect(() => {
    if (saved && member) onDone();
  }, [saved, member, onDone]);

  const problem = form.submitCount > 0 && !form.isValid ? 'Check the marked fields.' : save.error;
  const footer = (
    <>
      {problem && <Notice tone="fault" title="Not saved" message={problem} />}
      <ActionButton
        large
        label={member ? 'Save' : 'Add to team'}
        busy={save.busy}
        disabled={offline}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen footer={footer}>
        {member ? (
          <MemberCard member={member} />
        ) : (
          <Card>
            <EmailField autoComplete="off" hint="Only the owner of this address gets access." />
          </Card>
        )}
        {member && !member.joined && <InvitationNotice email={member.email} disabled={offline} />}
        <RoleChoice />
        {form.values.role !== 'manager' && (
          <>
            <MachineChoice />
            <EndDateChoice />
          </>
        )}
        {member && (
          <RemoveMember member={member} disabled={offline} onRemoved={() => setSaved(true)} />
        )}
        <UnsavedGuard unsaved={form.dirty && !saved} />
        {!member && saved && (
          <ConfirmDialog
            title="Added to the team"
            message={
              save.result.mailed
                ? `${form.values.email} has been sent a link to set a password.`
                : `${form.values.email} can sign in with the account that they already have.`
            }
            cancelLabel="Done"
            onCancel={onDone}
          />
        )}
      </Screen>
    </FormikProvider>
  );
}
