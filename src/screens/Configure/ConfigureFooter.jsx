import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import ActionButton from '../../components/ActionButton.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import Notice from '../../components/Notice.jsx';
import { useAppState } from '../../hooks/useApp.js';

const FIELD_NAMES = { widthM: 'width', speedKmh: 'speed', startMode: 'start point' };

/** The field at fault may be scrolled out of sight, so the footer names it. */
function whatToCheck({ errors, submitCount }, plan) {
  const faults = Object.keys(FIELD_NAMES).filter((name) => submitCount > 0 && errors[name]);
  const names = (plan.problem ? ['widthM'] : faults).map((name) => FIELD_NAMES[name]);
  return names.length > 0 ? `Check the ${names.join(' and the ')}.` : null;
}

export default function ConfigureFooter({ mission, machine, plan }) {
  const navigation = useNavigation();
  const form = useFormikContext();
  const online = useAppState((state) => state.link === 'live');
  const [starting, setStarting] = useState(false);
  const { dirty, status, isSubmitting, submitForm } = form;
  const unsaved = dirty || mission.state === 'draft';
  const blocked = !online || isSubmitting || Boolean(plan.problem);
  const fault = whatToCheck(form, plan) ?? status;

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
      {fault ? <Notice tone="fault" message={fault} /> : null}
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
