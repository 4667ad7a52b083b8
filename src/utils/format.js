import { NO_VALUE } from './units.js';

const clock = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const day = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const date = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** Rounded down, so that 100% means done and 10% of fuel is never really less. */
export const formatPercent = (pct) => (pct == null ? NO_VALUE : `${Math.floor(pct + 1e-9)}%`);

export const formatCount = (count, noun, plural = `${noun}s`) =>
  `${count} ${count === 1 ? noun : plural}`;

/** "45 s", "12 min", "3 h 05 min" or "140 h". */
export function formatDuration(ms) {
  if (!Number.isFinite(ms)) return NO_VALUE;
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (seconds < 60) return `${seconds} s`;
  if (minutes < 60) return `${minutes} min`;
  if (hours < 100) return `${hours} h ${String(minutes % 60).padStart(2, '0')} min`;
  return `${hours} h`;
}

export function formatAge(at, now) {
  if (at == null) return 'never';
  const days = Math.floor((now - at) / 86_400_000);
  if (days > 0) return `${formatCount(days, 'day')} ago`;
  return now - at < 2000 ? 'just now' : `${formatDuration(now - at)} ago`;
}

export const formatTime = (at) => (at == null ? NO_VALUE : clock.format(at));
export const formatDate = (at) => (at == null ? NO_VALUE : date.format(at));
export const formatDateTime = (at) =>
  at == null ? NO_VALUE : `${date.format(at)}, ${clock.format(at)}`;

/** The time of day, with the day too unless it is today. */
export function formatMoment(at, now) {
  if (at == null) return NO_VALUE;
  const today = new Date(at).toDateString() === new Date(now).toDateString();
  return today ? clock.format(at) : `${day.format(at)}, ${clock.format(at)}`;
}

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export const compassPoint = (headingDeg) => COMPASS_POINTS[Math.round(headingDeg / 45) % 8];

/** A distance in metres or feet while it is a walk, and in kilometres or miles beyond. */
export const formatRange = (metres, format) =>
  metres < 1000 ? format.distance(metres) : format.longDistance(metres / 1000);
