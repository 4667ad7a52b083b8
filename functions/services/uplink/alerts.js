import { alertFrom, repeats, withRepeat } from '@swathline/domain/alerts.js';
import { writeAlert } from '../../models/alerts.js';
import { newId } from '../../models/paths.js';
import { admitRecords } from './trail.js';

const REMEMBERED_ALERTS = 12;

/** Turns events into alerts. The hot document holds the latest, so that merging needs no read. */
export async function raiseAlerts(visit, events) {
  const { tx, farm, machine, live } = visit;
  const alerts = new Map(live.recentAlerts.map((alert) => [alert.id, alert]));
  const changed = new Set();

  for (const reported of events.toSorted((a, b) => a.ts - b.ts)) {
    const known = reported.missionId && (await admitRecords(visit, reported.missionId));
    const event = known ? reported : { ...reported, missionId: null };
    const earlier = [...alerts.values()].find((alert) => repeats(alert, event));
    const alert = earlier ? withRepeat(earlier, event) : alertFrom(newId(), event);
    // Set anew, so that the map stays in order of last use.
    alerts.delete(alert.id);
    alerts.set(alert.id, alert);
    changed.add(alert.id);
  }

  for (const id of changed) alerts.set(id, writeAlert(tx, farm, machine, alerts.get(id)));
  live.recentAlerts = [...alerts.values()].slice(-REMEMBERED_ALERTS);
}
