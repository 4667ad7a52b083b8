import { ALERT_SEVERITIES } from '@swathline/domain/alerts.js';
import { ID_PATTERN, idSchema } from '@swathline/domain/ids.js';
import { ACTIVE_STATES, ENDED_STATES } from '@swathline/domain/missionStates.js';
import { SYSTEM_LEVELS, SYSTEMS } from '@swathline/domain/systems.js';
import { array, boolean, mixed, number, object, string } from 'yup';
import { sentenceOf } from '../guards.js';

const AHEAD_MS = 5000;
const SENTENCE_LENGTH = 200;

const within = (min, max) => {
  const message = `\${path} must be between ${min} and ${max}`;
  return number().strict().min(min, message).max(max, message);
};
const counter = within(0, 2 ** 32)
  .integer()
  .required();
const time = number()
  .strict()
  .integer()
  .min(Date.UTC(2000, 0), '${path} must be UTC milliseconds')
  .test('past', '${path} is in the future', (ts) => !(ts > Date.now() + AHEAD_MS));
const optional = (schema) => schema.nullable().default(null);
// A wordy kit must not lose its report, so long text is cut, not refused.
const sentence = string().transform((text) => text?.slice?.(0, SENTENCE_LENGTH) ?? text);
const choice = (values) => string().required().oneOf(values);
const mapOf = (what, isValue) =>
  mixed()
    .default(() => ({}))
    .test('map', `\${path} must map at most 16 names to ${what}`, (map) => {
      const entries = Object.entries(map);
      const fits = ([name, value]) => ID_PATTERN.test(name) && isValue(value);
      return map.constructor === Object && entries.length <= 16 && entries.every(fits);
    });

const stamp = { boot: counter, seq: counter, ts: time.required() };

const system = object({
  level: choice(SYSTEM_LEVELS),
  message: sentence.default(''),
  values: mapOf(
    'numbers or short strings',
    (value) => Number.isFinite(value) || (typeof value === 'string' && value.length <= 60),
  ),
});

const ITEMS = {
  state: object({
    ...stamp,
    energyPct: optional(within(0, 100)),
    stopCount: counter,
    estopLatched: boolean().required(),
    mission: optional(
      object({
        id: idSchema.required(),
        state: choice([...ACTIVE_STATES, ...ENDED_STATES]),
        reason: optional(sentence),
        areaDoneHa: within(0, 100_000).required(),
        startedAt: optional(time),
        endedAt: optional(time),
      }),
    ),
    plans: array(idSchema.required()).max(100).default([]),
    systems: mixed(),
    cameras: mapOf('true or false', (value) => typeof value === 'boolean'),
  }),
  systems: system,
  points: object({
    ...stamp,
    missionId: optional(idSchema),
    lat: within(-90, 90).required(),
    lon: within(-180, 180).required(),
    headingDeg: within(0, 360).required(),
    speedKmh: within(0, 100).required(),
    crossTrackCm: within(-100_000, 100_000).required(),
    working: boolean().required(),
    paused: boolean().default(false),
  }).test('fix', 'a position of 0,0 is no fix', (point) => point?.lat !== 0 || point.lon !== 0),
  events: object({
    ...stamp,
    missionId: optional(idSchema),
    type: choice(['obstacle', 'fault', 'geofence', 'low_energy']),
    severity: choice(ALERT_SEVERITIES),
    text: sentence.required(),
  }),
  acks: object({
    id: idSchema.required(),
    status: choice(['acked', 'rejected']),
    reason: optional(sentence),
  }),
};

export const versionSchema = number()
  .required('v must name the protocol version, 1')
  .oneOf([1], 'This server speaks version 1 of the kit protocol');

/** The outline of a post. What is inside is checked item by item, so one bad item spoils no other. */
export const postSchema = object({
  v: versionSchema,
  state: mixed().nullable(),
  points: array().default([]),
  events: array().max(1000).default([]),
  acks: array().max(200).default([]),
});

/** Sorts a post into its good items and the `dropped` ones, each with its reason. */
export function readPost(post) {
  const dropped = [];
  const keep = (list) => (item, index) => {
    try {
      return [
        ITEMS[list]
          .required('an item must be an object')
          .validateSync(item, { stripUnknown: true }),
      ];
    } catch (error) {
      dropped.push({ list, index, reason: sentenceOf(error) });
      return [];
    }
  };

  const [state] = post.state ? keep('state')(post.state, 0) : [];
  if (state) {
    const reported = SYSTEMS.filter((name) => state.systems?.[name]);
    state.systems = reported.flatMap((name) =>
      keep('systems')(state.systems[name], name).map((status) => [name, status]),
    );
  }
  return {
    state,
    points: post.points.flatMap(keep('points')),
    events: post.events.flatMap(keep('events')),
    acks: post.acks.flatMap(keep('acks')),
    dropped,
  };
}
