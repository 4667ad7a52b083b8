import { isActive } from '@swathline/domain/missionStates.js';
import ConnectionNotice from '../../components/ConnectionNotice.jsx';
import FuelForecast from '../../components/FuelForecast.jsx';
import MachineMap from '../../components/MachineMap.jsx';
import MapLayout from '../../components/MapLayout.jsx';
import Notice from '../../components/Notice.jsx';
import SystemTiles from '../../components/SystemTiles.jsx';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useOperatorFix } from '../../hooks/useOperatorFix.js';
import { selfPauseReason } from '../../utils/machineFacts.js';
import LiveFigures from './LiveFigures.jsx';
import PauseReview from './PauseReview.jsx';

const NOT_STARTED = { tone: 'info', title: 'This mission has not started' };
const OUTCOMES = {
  draft: NOT_STARTED,
  ready: NOT_STARTED,
  completed: { tone: 'ok', title: 'The job is done' },
  stopped: { tone: 'unknown', icon: 'stop-circle', title: 'The job was cut short' },
  failed: { tone: 'fault', title: 'The machine could not finish' },
};

export default function LiveView({ mission, machine }) {
  const fix = useOperatorFix();
  const wide = useIsWide();
  const records = { mission, machine };

  return (
    <MapLayout map={<MachineMap {...records} operator={fix?.position} />} minMapHeight={112}>
      <ConnectionNotice machine={machine} />
      <LiveFigures {...records} />
      {selfPauseReason(mission) ? <PauseReview {...records} /> : null}
      {isActive(mission.state) ? (
        <FuelForecast {...records} />
      ) : (
        <Notice {...OUTCOMES[mission.state]} message={mission.lastError} />
      )}
      {wide ? <SystemTiles machineId={machine.id} /> : null}
    </MapLayout>
  );
}
