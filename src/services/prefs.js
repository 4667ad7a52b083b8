import { ALERT_TYPES } from '@swathline/domain/alerts.js';

const FORMAT = 1;
const LAST_USER = 'swathline/lastUser';
const prefsKey = (userId) => `swathline/prefs/${userId}`;

export const DEFAULT_PREFS = {
  enabled: Object.fromEntries(ALERT_TYPES.map((type) => [type, true])),
  units: 'metric',
  theme: 'system',
  lowBandwidth: false,
};

const load = (storage, key) =>
  storage
    .getItem(key)
    .then((text) => JSON.parse(text)?.value ?? null)
    .catch(() => null);

const save = (storage, key, value) => storage.setItem(key, JSON.stringify({ v: FORMAT, value }));

export const withPrefs = (prefs, changes) => ({
  ...prefs,
  ...changes,
  enabled: { ...prefs.enabled, ...changes?.enabled },
});

export const loadPrefs = async (storage, userId) =>
  withPrefs(DEFAULT_PREFS, await load(storage, prefsKey(userId)));
export const savePrefs = (storage, userId, prefs) => save(storage, prefsKey(userId), prefs);

/** Who was signed in, with their role and farm: Firebase cannot say without a network. */
export const loadLastUser = (storage) => load(storage, LAST_USER);
export const saveLastUser = (storage, user) => save(storage, LAST_USER, user).catch(() => {});
