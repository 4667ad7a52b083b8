import { whyNotEditable } from '@swathline/domain/missionStates.js';
import { FormikProvider } from 'formik';
import { StyleSheet, View } from 'react-native';
import MapLayout from '../../components/MapLayout.jsx';
import Notice from '../../components/Notice.jsx';
import Screen from '../../components/Screen.jsx';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useCanControl } from '../../hooks/useRole.js';
import ConfigureFooter from './ConfigureFooter.jsx';
import DrivingFields from './DrivingFields.jsx';
import PlanPreview from './PlanPreview.jsx';
import StoredSettings from './StoredSettings.jsx';
import TaskFacts from './TaskFacts.jsx';
import UnsavedGuard from './UnsavedGuard.jsx';
import { useConfigForm } from './useConfigForm.js';
import { usePlan } from './usePlan.js';
import WorkFields from './WorkFields.jsx';

export default function ConfigureForm({ mission, machine, geometry, stale }) {
  const wide = useIsWide();
  const lock = whyNotEditable(mission, machine);
  const editable = useCanControl() && !lock;
  const form = useConfigForm(mission, geometry.boundary);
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
  const footer = editable && <ConfigureFooter mission={mission} machine={machine} plan={plan} />;

  return (
    <FormikProvider value={form}>
      <Screen scroll={false} footer={footer}>
        {wide ? null : <View style={styles.pinned}>{preview}</View>}
        <MapLayout map={wide ? preview : null}>
          {mission.notes.map((note) => (
            <Notice key={note} message={note} />
          ))}
          {editable ? (
            <>
              <WorkFields plannedWidthM={mission.plannedWidthM} widthProblem={plan.problem} />
              <DrivingFields laysPasses={mission.routeBy === 'app'} />
            </>
          ) : (
            <StoredSettings mission={mission} lock={lock} />
          )}
          <TaskFacts mission={mission} />
        </MapLayout>
        <UnsavedGuard unsaved={editable && form.dirty} />
      </Screen>
    </FormikProvider>
  );
}

// The passes stay in sight while the settings that shape them scroll below.
const styles = StyleSheet.create({ pinned: { height: '46%' } });
