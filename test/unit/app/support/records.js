import { SYSTEMS } from '@swathline/domain/systems.js';
import { NO_USER } from '../../../../src/store/state.js';

export const NOW = Date.UTC(2027, 3, 12, 9, 30);

export const aSystem = (changes) => ({
  level: 'ok',
  message: 'Working',
  values: {},
  updatedAt: NOW,
  ...changes,
});

/** An idle machine that passes every check for `aMission()`. `systems` replaces only those named. */
export const aMachine = ({ systems, ...changes } = {}) => ({
  id: 'tractor',
  name: 'Tractor 1',
  model: 'Fieldhand 180',
  cameras: [],
  currentMissionId: null,
  startedBy: null,
  unconfirmedStop: null,
  lastSeenAt: NOW,
  positionAt: NOW,
  lat: 52.001,
  lon: 5.001,
  headingDeg: 90,
  speedKmh: 0,
  crossTrackCm: 0,
  working: false,
  energyPct: 80,
  energyPctPerKm: null,
  estopLatched: false,
  stopCount: 0,
  plans: ['plan-a'],
  areaDoneHa: null,
  systems: {
    ...Object.fromEntries(SYSTEMS.map((system) => [system, aSystem()])),
    gnss: aSystem({
      message: 'RTK fixed',
      values: { fix: 'rtk_fixed', satellites: 24, correctionAgeS: 1 },
    }),
    ...systems,
  },
  ...changes,
});

export const aMission = ({ config, ...changes } = {}) => ({
  id: 'drilling',
  machineId: 'tractor',
  machineName: 'Tractor 1',
  name: 'Drill barley',
  source: 'cloud_task',
  state: 'ready',
  fieldId: 'long-acre',
  fieldName: 'Long Acre',
  fieldAreaHa: 10.4,
  customer: null,
  product: null,
  config: {
    speedKmh: 8,
    implementId: 'drill',
    widthM: 5,
    startMode: 'nearest',
    startLat: null,
    startLon: null,
    headlandTurns: true,
    obstacleAction: 'stop',
    ...config,
  },
  routeBy: 'planner',
  plannedWidthM: 5,
  notes: [],
  geometryId: 'geometry-a',
  passes: 60,
  totalAreaHa: 10,
  hash: 'plan-a',
  savedBy: 'Day operator',
  areaDoneHa: 0,
  startedAt: null,
  endedAt: null,
  pauseReason: null,
  lastError: null,
  earlierIds: [],
  summary: null,
  createdAt: NOW,
  updatedAt: NOW,
  ...changes,
});

export const anImplement = (changes) => ({
  id: 'drill',
  name: 'Seed drill',
  defaultWidthM: 5,
  retired: false,
  ...changes,
});

export const anAlert = (changes) => ({
  id: 'obstacle-1',
  machineId: 'tractor',
  machineName: 'Tractor 1',
  missionId: 'drilling',
  type: 'obstacle',
  severity: 'warning',
  text: 'Obstacle ahead',
  count: 1,
  createdAt: NOW,
  lastAt: NOW,
  updatedAt: NOW,
  ...changes,
});

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** The store's state for someone signed in on a live link. Records are given as lists. */
export const aState = ({
  role = 'operator',
  machines = [aMachine()],
  missions = [aMission()],
  implements: tools = [anImplement()],
  alerts = [],
  prefs,
  ...changes
} = {}) => ({
  ...NO_USER,
  session: 'signedIn',
  user: { id: 'me', email: 'me@farm.example', displayName: 'Day operator', role, orgId: 'farm' },
  farm: { name: 'Home Farm', plannerConnected: true },
  link: 'live',
  loaded: true,
  historyLoaded: true,
  updatedAt: NOW,
  now: NOW,
  machines: byId(machines),
  machineIds: machines.map(({ id }) => id),
  missions: byId(missions),
  implements: byId(tools),
  alerts: byId(alerts),
  prefs: { ...NO_USER.prefs, ...prefs },
  ...changes,
});

/** `aMachine()` a quarter of the way through `aMission()`, as the lists that `aState` takes. */
export const atWork = ({ machine, mission } = {}) => ({
  machines: [aMachine({ currentMissionId: 'drilling', areaDoneHa: 2.5, speedKmh: 8, ...machine })],
  missions: [aMission({ state: 'running', startedAt: NOW - 40 * 60_000, ...mission })],
});
