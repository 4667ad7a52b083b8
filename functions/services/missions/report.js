import { isEnded } from '@swathline/domain/missionStates.js';
import { workReport } from '@swathline/domain/report/workReport.js';
import * as logger from 'firebase-functions/logger';
import { readBlob, writeBlob } from '../../models/blobs.js';
import { list, read } from '../../models/database.js';
import { changeMission, coordinatesOf, eraseMission } from '../../models/missions.js';
import { farmAt } from '../../models/paths.js';
import { alertsOfMission, commandsOfMission, unsettledMissions } from '../../models/queries.js';
import { transact } from '../../models/transaction.js';
import { missionView } from '../../models/views.js';
import { outcomeOf } from '../commands.js';
import { assertFound, refuseIf } from '../guards.js';
import { readMission, readPoints } from './fetch.js';

const SETTLED_PER_RUN = 200;

async function timelineOf(farm, mission) {
  const [commands, alerts] = await Promise.all(
    [commandsOfMission, alertsOfMission].map((query) => list(query(farm, mission))),
  );
  return [
    ...commands.map((command) => ({
      at: command.sentAt,
      kind: 'command',
      command: command.kind,
      by: command.by,
      ...outcomeOf(command, Infinity),
    })),
    ...alerts.map(({ createdAt, type, severity, text, count }) => ({
      at: createdAt,
      kind: 'alert',
      type,
      severity,
      text,
      count,
    })),
  ].sort((a, b) => a.at - b.at);
}

/** What the runs that this one continues have worked, so that it does not count as missed. */
async function earlierRunsOf(farm, { earlierIds }) {
  const earlier = earlierIds.length ? await read(...earlierIds.map(farm.mission)) : [];
  return Promise.all(
    earlier
      .filter(({ deleted }) => !deleted)
      .map(async (run) => ({ points: await readPoints(farm, run), widthM: run.config.widthM })),
  );
}

/** Measures a mission from its trail and stores the report. Back-fill meanwhile starts it over. */
function writeReport(farm, id) {
  return transact(async (tx) => {
    const [mission] = await tx.read(farm.mission(id));
    assertFound(mission && !mission.deleted, 'mission');
    const [points, earlierRuns, boundaryGeoJson, timeline] = await Promise.all([
      readPoints(farm, mission),
      earlierRunsOf(farm, mission),
      readBlob(farm, id, mission.boundaryBlob),
      timelineOf(farm, mission),
    ]);
    const measured = workReport({
      points,
      earlierRuns,
      boundary: coordinatesOf(boundaryGeoJson),
      widthM: mission.config.widthM,
    });
    const summary = { ...measured.summary, energyUsedPct: mission.energyUsedPct };
    const text = JSON.stringify({ ...measured, summary, timeline });
    const reportBlob = writeBlob(tx, farm, id, text, mission.reportBlob);
    const settled = { summary, reportBlob, unsettled: false };
    return { text, mission: changeMission(tx, farm, mission, settled) };
  });
}

/** The report as JSON text, which a callable passes on far faster than nested arrays. */
export async function readReport(caller, { missionId }) {
  const stored = await readMission(caller, missionId);
  refuseIf(!isEnded(stored.state) && 'A mission has a report once it has ended.');
  const { text, mission } = stored.unsettled
    ? await writeReport(caller.farm, missionId)
    : { text: await readBlob(caller.farm, missionId, stored.reportBlob), mission: stored };
  return { reportJson: text, mission: missionView(mission) };
}

/** Writes the reports that nobody has asked for yet, and finishes deletions that were cut short. */
export async function settleMissions() {
  for (const mission of await list(unsettledMissions().limit(SETTLED_PER_RUN))) {
    const farm = farmAt(mission.orgId);
    const settling = mission.deleted ? eraseMission(farm, mission) : writeReport(farm, mission.id);
    await settling.catch((error) => logger.error(`Mission ${mission.id}: ${error.stack}`));
  }
}
