import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import ActionButton from '../../components/ActionButton.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import Notice from '../../components/Notice.jsx';
import { useAppState } from '../../hooks/useApp.js';

export default function ConfigureFooter({ mission, machine, unplannable }) {
  const navigation = useNavigation();
  const online = useAppState((state) => state.link === 'live');
  const [starting, setStarting] = useState(false);
  const { dirty, status, isSubmitting, submitForm } = useFormikContext();
  const unsaved = dirty || mission.state === 'draft';
  const blocked = !online || isSubmitting || unplannable;

  async function start() {
    setStarting(true);
    // A kit holds only the plans saved last, and saving again sends it this one.
    const ready = unsaved || !machine.plans.includes(mission.hash) ? await submitForm() : mission;
    setStarting(false);
    if (ready && navigation.isFocused()) {
      navigation.navigate('PreStart', { missionId: ready.id, hash: ready.hash });
    }
  }

  return (
    <>
      {status ? <Notice tone="fault" title="Not saved" message={status} /> : null}
      {dirty && !online ? <Notice message="Not saved yet. Reconnect to save." /> : null}
      <ButtonRow>
        <ActionButton
          large
          kind="secondary"
          icon={unsaved ? 'save' : 'checkmark'}
          label={unsaved ? 'Save' : 'Saved'}
          busy={isSubmitting && !starting}
          disabled={blocked || !unsaved}
          onPress={submitForm}
        />
        <ActionButton
          large
          icon="play"
          label="Start"
          busy={starting}
          disabled={blocked}
          onPress={start}
        />
      </ButtonRow>
    </>
  );
}
