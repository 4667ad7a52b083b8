import ErrorState from '../../components/ErrorState.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import MissionGate from '../../components/MissionGate.jsx';
import Screen from '../../components/Screen.jsx';
import { useMissionRoute } from '../../hooks/useRoute.js';
import ConfigureForm from './ConfigureForm.jsx';

function WithRoute({ mission, machine }) {
  const { geometry, stale, error, retry } = useMissionRoute(mission);
  if (geometry) {
    return <ConfigureForm mission={mission} machine={machine} geometry={geometry} stale={stale} />;
  }
  return (
    <Screen>
      {error ? (
        <ErrorState title="The field could not be loaded" message={error.message} onRetry={retry} />
      ) : (
        <LoadingState label="Loading the field…" />
      )}
    </Screen>
  );
}

export default function ConfigureScreen({ route }) {
  return (
    <MissionGate missionId={route.params.missionId}>
      {(records) => <WithRoute {...records} />}
    </MissionGate>
  );
}
