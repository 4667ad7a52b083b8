import { accessFromClaims, nameSchema } from '@swathline/domain/access.js';
import { within } from '../services/failure.js';
import { loadLastUser, loadPrefs, saveLastUser, savePrefs, withPrefs } from '../services/prefs.js';
import { NO_USER } from './state.js';
import { CACHE_WAIT_MS } from './waits.js';

const ignore = () => {};

/** Who is signed in, and all that starts and stops with them. */
export function createSession(core, { live, saved, push }) {
  const { get, set, store, services } = core;
  const { auth, storage, crashReports } = services;
  let userId = null;
  let stops = [];

  function stopAll() {
    stops.forEach((stop) => stop());
    stops = [];
    userId = null;
  }

  async function begin(user) {
    if (userId) end();
    userId = user.id;
    const own = stops;
    const prefs = await loadPrefs(storage, user.id);
    if (stops !== own) return;
    set({ session: 'signedIn', user, prefs });
    crashReports.start(user.id);

    await within(CACHE_WAIT_MS, saved.restore()).catch(ignore);
    if (stops !== own) return;
    stops.push(live.connect(), saved.keepSaving(), push.connect());
    live.renewAccess().catch(ignore);
  }

  function end() {
    stopAll();
    core.reset({ ...NO_USER, session: 'signedOut' });
    crashReports.stop();
    services.cache.clear();
  }

  function onUser(account) {
    if (!account) end();
    else if (account.id !== userId) {
      begin({ ...account, displayName: null, ...accessFromClaims({}) });
    }
  }

  function start() {
    let stopWatching = ignore;
    let started = true;
    const stopRemembering = store.subscribe(({ user, session }, before) => {
      if (user !== before.user || session !== before.session) saveLastUser(storage, user);
    });
    // Firebase asks the network who is signed in, so the last user's fleet opens without waiting.
    loadLastUser(storage).then((user) => {
      if (!started) return;
      if (user) begin(user);
      stopWatching = auth.watchUser(onUser);
    });
    return () => {
      started = false;
      stopWatching();
      stopRemembering();
      stopAll();
      core.reset({ ...NO_USER, session: 'loading' });
    };
  }

  const actions = {
    signIn: auth.signIn,
    signInWithProvider: auth.signInWithProvider,
    sendPasswordReset: auth.sendPasswordReset,

    async signOut() {
      await push.forget();
      await auth.signOut();
    },

    async setDisplayName(typed) {
      const displayName = nameSchema.validateSync(typed);
      await core.ifStillWanted(services.profile.setDisplayName(userId, displayName));
      set({ user: { ...get().user, displayName } });
    },

    async setPrefs(changes) {
      set({ prefs: withPrefs(get().prefs, changes) });
      await savePrefs(storage, userId, get().prefs);
    },
  };

  return { start, actions };
}
