import { canContinue } from '@swathline/domain/missionStates.js';
import { useState } from 'react';
import DeleteMissionDialog from '../../components/DeleteMissionDialog.jsx';
import ErrorState from '../../components/ErrorState.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import RecordGate from '../../components/RecordGate.jsx';
import Screen from '../../components/Screen.jsx';
import { useMission } from '../../hooks/useMachine.js';
import { useCanControl } from '../../hooks/useRole.js';
import NextRunButton from './NextRunButton.jsx';
import { useReport } from './useReport.js';
import WorkReport from './WorkReport.jsx';

function ReportLoader({ mission, onDelete }) {
  const { report, error, retry } = useReport(mission);
  if (report) return <WorkReport mission={mission} report={report} onDelete={onDelete} />;
  if (error)
    return <ErrorState title="The report could not be loaded" message={error} onRetry={retry} />;
  return <LoadingState label="Measuring the work…" />;
}

export default function ReportScreen({ navigation, route }) {
  const { missionId } = route.params;
  const canControl = useCanControl();
  const [deleting, setDeleting] = useState(null);
  const mission = useMission(missionId) ?? deleting;

  function closeDialog({ deleted }) {
    setDeleting(null);
    if (deleted) navigation.goBack();
  }

  if (!mission) return <RecordGate kind="mission" id={missionId} />;

  const nextRun = <NextRunButton large mission={mission} remaining={canContinue(mission.state)} />;
  return (
    <Screen scroll={false} footer={canControl ? nextRun : null}>
      <ReportLoader key={missionId} mission={mission} onDelete={() => setDeleting(mission)} />
      <DeleteMissionDialog mission={deleting} onClose={closeDialog} />
    </Screen>
  );
}
