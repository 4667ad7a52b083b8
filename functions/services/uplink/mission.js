import { isActive, isEnded, takesReports } from '@swathline/domain/missionStates.js';
import { FREE, holding } from '../../models/machines.js';
import { offerPlan } from '../../models/mailboxes.js';
import { changeMission } from '../../models/missions.js';

function endEvent({ id, name, state, lastError, endedAt }) {
  const event = { missionId: id, ts: endedAt };
  if (state === 'completed') {
    return [{ ...event, type: 'mission_done', severity: 'info', text: `${name} is complete` }];
  }
  const text = `${name} failed: ${lastError}`;
  return state === 'failed'
    ? [{ ...event, type: 'mission_failed', severity: 'critical', text }]
    : [];
}

async function applyReport(visit, report) {
  const { tx, farm, machine, live, mailbox } = visit;
  const before = await visit.ownMission(report.id);
  if (!takesReports(before?.state)) return;
  if (isActive(report.state) && machine.currentMissionId !== report.id) {
    await failCurrentMission(visit, 'The machine began another mission');
  }

  const { state, reason, areaDoneHa } = report;
  const mission = changeMission(tx, farm, before, {
    state,
    areaDoneHa: areaDoneHa ?? before.areaDoneHa,
    machineName: machine.name,
    energyUsedPct: live.missionEnergyPct && Math.max(0, live.missionEnergyPct),
    startedAt: before.startedAt ?? report.startedAt ?? live.lastSeenAt,
    endedAt: isEnded(state) ? (report.endedAt ?? live.lastSeenAt) : null,
    pauseReason: state === 'paused' ? reason : null,
    lastError: state === 'failed' ? (reason ?? 'The machine reported a fault') : null,
    unsettled: isEnded(state),
  });

  if (isActive(state)) {
    visit.changeMachine(holding(mission, { ...machine.run, state }));
    return;
  }
  if (machine.currentMissionId === mission.id) visit.changeMachine(FREE);
  offerPlan(tx, farm, mailbox, mission.id, null);
  visit.events.push(...endEvent(mission));
}

/** Frees the machine of a mission that it will never report on again. */
export async function failCurrentMission(visit, reason, lastReport = visit.live.mission) {
  const { currentMissionId: id, run } = visit.machine;
  if (!id) return;
  if (isActive(run.state)) {
    const areaDoneHa = lastReport?.id === id ? lastReport.areaDoneHa : null;
    await applyReport(visit, { id, state: 'failed', reason, areaDoneHa });
  }
  visit.changeMachine(FREE);
}

/** Brings the mission and the reservation in line with what the machine has just reported. */
export async function followMission(visit, before) {
  const { machine, live } = visit;
  const report = live.mission;
  if (report && ['id', 'state', 'reason'].some((key) => report[key] !== before?.[key])) {
    await applyReport(visit, report);
  }

  if (!machine.currentMissionId || machine.currentMissionId === report?.id) return;
  // Until its deadline, a Start may still be on its way to the machine.
  if (machine.run.state === 'reserved' && live.lastSeenAt <= machine.run.deadline) return;
  await failCurrentMission(visit, 'The machine no longer has this mission', before);
}
