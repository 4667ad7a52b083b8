import { RECORD_KINDS } from '@swathline/domain/records.js';
import { NO_FARM } from './state.js';

const LOOK_EVERY_MS = 1000;
// Machines change every second, which is more often than a phone's storage should be written.
const MACHINES_EVERY_MS = 15_000;

function changedRows(kind, before, after) {
  if (before === after) return [];
  const changed = Object.keys(after).filter((id) => before[id] !== after[id]);
  const gone = Object.keys(before).filter((id) => !after[id]);
  return [...changed, ...gone].map((id) => [kind, id, after[id] ?? null]);
}

const byId = (records = []) => Object.fromEntries(records.map((record) => [record.id, record]));

/** Copies the state to the phone's cache, and back at a cold start. */
export function createSaved(core, { fleet, records }) {
  const { get, set, time, services } = core;
  let written = NO_FARM;
  // True while the cache is being read or written.
  let busy = false;
  core.onReset(() => {
    written = NO_FARM;
  });

  async function save() {
    const state = get();
    if (!state.loaded || busy) return;
    const { user, farm, scope, syncedAt, updatedAt, deleting } = state;
    const about = { userId: user.id, farm, scope, syncedAt, updatedAt, offset: time.offset };
    const rows = ['machines', ...RECORD_KINDS]
      .flatMap((kind) => changedRows(kind, written[kind], state[kind]))
      // A mission stays in the cache until the server has deleted it.
      .map(([kind, id, record]) => [kind, id, record ?? deleting[id] ?? null]);

    busy = true;
    const stored = await core
      .ifStillWanted(services.cache.save([...rows, ['about', 'farm', about]]))
      .catch(() => false);
    busy = false;
    const held = Object.keys(deleting).length ? { ...state.missions, ...deleting } : state.missions;
    if (stored) written = { ...state, missions: held };
  }

  function saveIfDue(last) {
    const state = get();
    const changed = ['syncedAt', 'machineIds', 'deleting', 'link', ...RECORD_KINDS].some(
      (key) => state[key] !== last[key],
    );
    if (busy || !(changed || state.updatedAt - last.updatedAt > MACHINES_EVERY_MS)) return last;
    save();
    return state;
  }

  /** Shows the fleet and then the history, unless they are another user's or the server was quicker. */
  async function showCached() {
    const first = await core.ifStillWanted(services.cache.loadFleet());
    const { userId, offset, syncedAt, ...about } = first.about?.[0] ?? {};
    if (userId !== get().user.id || get().loaded) return services.cache.clear();
    time.offset = offset;
    records.take('missions', first.missions ?? []);
    const machines = (first.machines ?? []).map((machine) => ({ ...machine, fromCache: true }));
    fleet.replace(Object.keys(byId(machines)), machines);
    set({ ...about, loaded: true, now: time.now() });

    const cached = await core.ifStillWanted(services.cache.load());
    for (const kind of RECORD_KINDS) records.take(kind, cached[kind] ?? []);
    if (cached.about && !get().syncedAt) set({ syncedAt, historyLoaded: syncedAt > 0 });
    written = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, byId(cached[kind])]));
    written.machines = byId(machines);
  }

  return {
    save,

    restore() {
      busy = true;
      return showCached().finally(() => {
        busy = false;
      });
    },

    /** Saves as things change, until the returned function is called. */
    keepSaving() {
      let last = get();
      const timer = setInterval(() => {
        last = saveIfDue(last);
      }, LOOK_EVERY_MS);
      return () => clearInterval(timer);
    },
  };
}
