import { decodePolygons } from '@swathline/domain/report/polygonCodec.js';
import Papa from 'papaparse';
import { MISSION_STATE_LABELS } from '../constants/labels.js';

// Without it, Excel reads accents in the computer's old code page.
const BYTE_ORDER_MARK = '\uFEFF';
// What a spreadsheet would run as a formula, or turn into a number or a date: "=1+1", "007", "3-4".
const NOT_READ_AS_TEXT = /^\s*[=+\-@]|^[\t\r]|^\d[\d\s.,:/%eE+-]*$/;
const HOUR_MS = 3_600_000;

const asText = (name) => (NOT_READ_AS_TEXT.test(name) ? `'${name}` : name);
const asNumber = (value, unitSize = 1) =>
  value == null ? null : Number((value / unitSize).toFixed(4));
const asIsoTime = (at) => (at == null ? null : new Date(at).toISOString());

/** Local time as "2027-04-12 09:30", which spreadsheets read in every language. */
const asLocalTime = (at) =>
  at &&
  asIsoTime(at - new Date(at).getTimezoneOffset() * 60_000)
    .slice(0, 16)
    .replace('T', ' ');

const fileName = (title, at, extension) =>
  `${title
    .replace(/[\s\\/:*?"<>|#%.()[\]]+/g, ' ')
    .trim()
    .slice(0, 60)} ${asLocalTime(at).slice(0, 10)}.${extension}`.replaceAll(' ', '-');

/** Ended missions, newest first, as a CSV file, in the units of `format`. */
export function logbookFile(missions, format) {
  const measured = (title, measure, value) => ({
    [`${title} (${measure.unit})`]: asNumber(value, measure.fromInput('1')),
  });
  const rows = missions.map(({ summary, ...mission }) => ({
    Started: asLocalTime(mission.startedAt),
    Ended: asLocalTime(mission.endedAt),
    Mission: asText(mission.name),
    Machine: asText(mission.machineName),
    Field: asText(mission.fieldName),
    Customer: asText(mission.customer),
    Product: asText(mission.product),
    Result: MISSION_STATE_LABELS[mission.state].label,
    ...measured('Width', format.width, mission.config.widthM),
    ...measured('Net area', format.area, summary?.netAreaHa),
    ...measured('Overlap', format.area, summary?.overlapHa),
    ...measured('Missed', format.area, summary?.missedHa),
    'Working time (h)': asNumber(summary?.workingMs, HOUR_MS),
    'Paused time (h)': asNumber(summary?.pausedMs, HOUR_MS),
    ...measured('Work rate', format.workRate, summary?.haPerHour),
    'Energy used (%)': asNumber(summary?.energyUsedPct),
    ...measured('Cross-track p95', format.offset, summary?.crossTrackP95Cm),
  }));
  return {
    name: fileName('Logbook to', missions[0].endedAt, 'csv'),
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + Papa.unparse(rows),
  };
}

/** The ground that a run covered, as a GeoJSON file with the report's figures. */
export function coverageFile(mission, { summary, map }) {
  const feature = {
    type: 'Feature',
    properties: {
      mission: mission.name,
      machine: mission.machineName,
      field: mission.fieldName,
      customer: mission.customer,
      product: mission.product,
      state: mission.state,
      startedAt: asIsoTime(mission.startedAt),
      endedAt: asIsoTime(mission.endedAt),
      widthM: map.widthM,
      ...Object.fromEntries(Object.entries(summary).map(([key, value]) => [key, asNumber(value)])),
    },
    geometry: { type: 'MultiPolygon', coordinates: decodePolygons(map.covered) },
  };
  return {
    name: fileName(mission.name, mission.endedAt, 'geojson'),
    mimeType: 'application/geo+json',
    text: JSON.stringify({ type: 'FeatureCollection', features: [feature] }),
  };
}
