export const ALERT_TYPES = [
  'obstacle',
  'fault',
  'geofence',
  'mission_done',
  'mission_failed',
  'connection_lost',
  'low_energy',
];
export const ALERT_SEVERITIES = ['info', 'warning', 'critical'];

export const ALERT_KEPT_MS = 90 * 24 * 3_600_000;

const MERGE_WITHIN_MS = 30_000;

/** Whether `event` repeats one of the same machine's alerts. Back-filled events come out of order. */
export const repeats = (alert, event) =>
  alert.missionId === event.missionId &&
  alert.type === event.type &&
  alert.text === event.text &&
  event.ts >= alert.createdAt - MERGE_WITHIN_MS &&
  event.ts <= alert.lastAt + MERGE_WITHIN_MS;

export const alertFrom = (id, { missionId, type, severity, text, ts }) => ({
  id,
  missionId,
  type,
  severity,
  text,
  count: 1,
  createdAt: ts,
  lastAt: ts,
});

export const withRepeat = (alert, event) => ({
  ...alert,
  severity: ALERT_SEVERITIES.findLast((level) => [alert.severity, event.severity].includes(level)),
  count: alert.count + 1,
  createdAt: Math.min(alert.createdAt, event.ts),
  lastAt: Math.max(alert.lastAt, event.ts),
});

/** A read mark holds the alert's `updatedAt` as it was seen, so a new occurrence is unread again. */
export const isRead = (alert, { allAt, marks }) =>
  Math.max(allAt, marks[alert.id] ?? 0) >= alert.updatedAt;
