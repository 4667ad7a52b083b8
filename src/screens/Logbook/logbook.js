import { isEnded } from '@swathline/domain/missionStates.js';
import { formatDate } from '../../utils/format.js';

/** `from` and `to` are days, as `dayOf` names them. An empty value lets everything through. */
export const NO_FILTER = { machineId: '', fieldId: '', from: '', to: '' };

const dayOf = ({ endedAt }) => new Date(endedAt).setHours(0, 0, 0, 0);

/** The missions that have ended, newest first. */
export const entriesOf = (missions) =>
  Object.values(missions)
    .filter(({ state }) => isEnded(state))
    .sort((a, b) => b.endedAt - a.endedAt);

export const filtered = (entries, { machineId, fieldId, from, to }) =>
  entries.filter(
    (entry) =>
      (!machineId || entry.machineId === machineId) &&
      (!fieldId || entry.fieldId === fieldId) &&
      (!from || dayOf(entry) >= Number(from)) &&
      (!to || dayOf(entry) <= Number(to)),
  );

/** The machines, fields and days that have entries, as picker options under their latest names. */
export function choicesIn(entries) {
  const named = (id, name) =>
    [...new Map(entries.map((entry) => [entry[id], entry[name]]).reverse())]
      .map(([value, label]) => ({ value, label }))
      .sort((a, b) => a.label.localeCompare(b.label));
  return {
    machines: named('machineId', 'machineName'),
    fields: named('fieldId', 'fieldName'),
    days: [...new Set(entries.map(dayOf))].map((day) => ({
      value: String(day),
      label: formatDate(day),
    })),
  };
}

export function totalsOf(entries) {
  const sum = (figure) =>
    entries.reduce((total, { summary }) => total + (summary?.[figure] ?? 0), 0);
  return {
    missions: entries.length,
    netAreaHa: sum('netAreaHa'),
    workingMs: sum('workingMs'),
    unmeasured: entries.filter(({ summary }) => !summary).length,
  };
}
