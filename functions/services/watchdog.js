import { setTimeout as sleep } from 'node:timers/promises';
import { alertFrom } from '@swathline/domain/alerts.js';
import { CONNECTION_LOST, OFFLINE_AFTER_MS } from '@swathline/domain/connection.js';
import { isActive } from '@swathline/domain/missionStates.js';
import { writeAlert } from '../models/alerts.js';
import { list } from '../models/database.js';
import { farmAt } from '../models/paths.js';
import { machinesAtWork } from '../models/queries.js';
import { transact } from '../models/transaction.js';

// Longer than the minute between runs, so that a run that starts late leaves no gap.
const WATCH_MS = 70_000;

/** Raises the alert if it is due. Gives the time to look again, or null if there is no need. */
export function checkForSilence(farm, machineId) {
  return transact(async (tx) => {
    const [machine, live] = await tx.read(farm.machine(machineId), farm.live(machineId));
    if (!isActive(machine?.run?.state)) return null;
    const lostAt = live.lastSeenAt + OFFLINE_AFTER_MS;
    if (Date.now() < lostAt) return lostAt;

    // One id per silence, so that every run agrees on whether it has been raised.
    const id = `lost-${machineId}-${live.lastSeenAt}`;
    const [raised] = await tx.read(farm.alert(id));
    const event = {
      type: 'connection_lost',
      severity: 'critical',
      text: CONNECTION_LOST,
      missionId: machine.currentMissionId,
      ts: lostAt,
    };
    if (!raised) writeAlert(tx, farm, machine, alertFrom(id, event));
    return null;
  });
}

/** Watches every machine with a mission under way, waking only when its silence would be too long. */
export async function watchForSilence() {
  const until = Date.now() + WATCH_MS;
  const watchOne = async ({ orgId, id }) => {
    const again = await checkForSilence(farmAt(orgId), id);
    if (again === null || again > until) return;
    await sleep(Math.max(0, again - Date.now()));
    await watchOne({ orgId, id });
  };
  // One machine's failure must not end the watch over the others.
  const results = await Promise.allSettled((await list(machinesAtWork())).map(watchOne));
  const failed = results.find(({ status }) => status === 'rejected');
  if (failed) throw failed.reason;
}
