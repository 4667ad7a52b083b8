import { canContinue } from '@swathline/domain/missionStates.js';
import { replayOf } from '@swathline/domain/report/replay.js';
import { useMemo, useState } from 'react';
import ActionButton from '../../components/ActionButton.jsx';
import ExportButton from '../../components/ExportButton.jsx';
import MapLayout from '../../components/MapLayout.jsx';
import { useAppState } from '../../hooks/useApp.js';
import { useCanControl } from '../../hooks/useRole.js';
import { coverageFile } from '../../utils/exportFiles.js';
import CoverageCard from './CoverageCard.jsx';
import CoverageMap from './CoverageMap.jsx';
import NextRunButton from './NextRunButton.jsx';
import ReplaySlider from './ReplaySlider.jsx';
import RunCard from './RunCard.jsx';
import Timeline from './Timeline.jsx';

export default function WorkReport({ mission, report, onDelete }) {
  const online = useAppState((state) => state.link === 'live');
  const canControl = useCanControl();
  const replay = useMemo(() => replayOf(report.map), [report.map]);
  const [replayAt, setReplayAt] = useState(null);
  const moment = useMemo(() => replayAt && replay.at(replayAt), [replay, replayAt]);

  return (
    <MapLayout
      map={<CoverageMap mission={mission} map={report.map} moment={moment} />}
      minMapHeight={260}
    >
      <CoverageCard summary={report.summary} continued={mission.earlierIds.length > 0}>
        {replay ? <ReplaySlider replay={replay} at={replayAt} onChange={setReplayAt} /> : null}
      </CoverageCard>
      <RunCard mission={mission} summary={report.summary} />
      <Timeline entries={report.timeline} startedAt={mission.startedAt} />
      <ExportButton
        label="Export coverage (GeoJSON)"
        makeFile={() => coverageFile(mission, report)}
      />
      {canControl && canContinue(mission.state) ? (
        <NextRunButton kind="secondary" mission={mission} remaining={false} />
      ) : null}
      {canControl ? (
        <ActionButton
          kind="danger"
          icon="trash-outline"
          label="Delete mission"
          disabled={!online}
          onPress={onDelete}
        />
      ) : null}
    </MapLayout>
  );
}
