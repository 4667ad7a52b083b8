import { DEFAULT_PREFS } from '../services/prefs.js';

/** All that comes from one farm, as seen with one member's access. Records are kept by id. */
export const NO_FARM = {
  farm: null,
  /** Names the farm and machines that the records below were fetched for. */
  scope: null,
  /** Every record changed before this server time is here. */
  syncedAt: 0,
  loaded: false,
  historyLoaded: false,
  machineIds: [],
  machines: {},
  missions: {},
  /** Missions taken off the list while the server is asked to delete them. */
  deleting: {},
  implements: {},
  alerts: {},
  readMarks: {},
  reads: { allAt: 0, marks: {} },
  banner: null,
  trails: {},
  /** By machine: the last Start, Pause, Resume or Stop that this phone sent. */
  commands: {},
  emergencyStops: {},
};

export const NO_USER = {
  ...NO_FARM,
  user: null,
  /** Between this phone and the server: `connecting`, `live` or `offline`. */
  link: 'connecting',
  /** When the server was last heard. */
  updatedAt: null,
  prefs: DEFAULT_PREFS,
  push: 'none',
};
