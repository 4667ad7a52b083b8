import { whyNotEditable } from '@swathline/domain/missionStates.js';
import { FormikProvider } from 'formik';
import Notice from '../../components/Notice.jsx';
import Screen from '../../components/Screen.jsx';
import UnsavedGuard from '../../components/UnsavedGuard.jsx';
import { useCanControl } from '../../hooks/useRole.js';
import ConfigureFooter from './ConfigureFooter.jsx';
import ConfigureLayout from './ConfigureLayout.jsx';
import DrivingFields from './DrivingFields.jsx';
import PlanPreview from './PlanPreview.jsx';
import SpeedField from './SpeedField.jsx';
import StoredSettings from './StoredSettings.jsx';
import TaskFacts from './TaskFacts.jsx';
import { useConfigForm } from './useConfigForm.js';
import { usePlan } from './usePlan.js';
import { useScrollToError } from './useScrollToError.js';
import WidthFields from './WidthFields.jsx';

export default function ConfigureForm({ mission, machine, geometry, stale }) {
  const lock = whyNotEditable(mission, machine);
  const editable = useCanControl() && !lock;
  const form = useConfigForm(mission, geometry.boundary);
  const { scrollRef, place } = useScrollToError(form);
  const config = editable ? form.values : mission.config;
  const plan = usePlan({ mission, geometry, stale }, config);

  const chooseStart = ([startLon, startLat]) =>
    form.setValues({ ...config, startMode: 'chosen', startLon, startLat });

  const preview = (
    <PlanPreview
      mission={mission}
      boundary={geometry.boundary}
      plan={plan}
      config={config}
      onChooseStart={editable && !form.isSubmitting ? chooseStart : undefined}
    />
  );
  const footer = editable && (
    <ConfigureFooter mission={mission} machine={machine} unplannable={Boolean(plan.problem)} />
  );

  return (
    <FormikProvider value={form}>
      <Screen scroll={false} footer={footer}>
        <ConfigureLayout preview={preview} scrollRef={scrollRef}>
          {mission.notes.map((note) => (
            <Notice key={note} message={note} />
          ))}
          {editable ? (
            <>
              <WidthFields
                ref={place('widthM')}
                plannedWidthM={mission.plannedWidthM}
                widthProblem={plan.problem}
              />
              <SpeedField ref={place('speedKmh')} />
              <DrivingFields ref={place('startMode')} laysPasses={mission.routeBy === 'app'} />
            </>
          ) : (
            <StoredSettings mission={mission} lock={lock} />
          )}
          <TaskFacts mission={mission} />
        </ConfigureLayout>
        <UnsavedGuard unsaved={editable && form.dirty} />
      </Screen>
    </FormikProvider>
  );
}
