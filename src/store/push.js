import { ALERT_TYPES } from '@swathline/domain/alerts.js';

// Signing out must work in a dead zone too.
const FORGET_WAIT_MS = 3000;

/** Connects the PushChannel that the entry handed in, if it handed one in. */
export function createPush({ get, set, store, call, services }, { alerts }) {
  const { push: channel } = services;
  let token = null;

  /** Tried again whenever the link returns, so a failure needs no more than that. */
  async function register() {
    const permission = await channel.permission();
    set({ push: permission });
    if (permission !== 'granted' || get().link !== 'live') return;
    token ??= await channel.register();
    const muted = ALERT_TYPES.filter((type) => !get().prefs.enabled[type]);
    await call('registerPushToken', { token, muted });
  }

  return {
    connect() {
      if (!channel) return () => {};
      const tryToRegister = () => register().catch(() => {});
      const stops = [
        // A token that could not be forgotten may still bring the last user's alerts.
        channel.onAlert((alert) => get().machines[alert.machineId] && alerts.take([alert])),
        store.subscribe(({ link, prefs }, before) => {
          if (link !== before.link || prefs !== before.prefs) tryToRegister();
        }),
      ];
      tryToRegister();
      return () => stops.forEach((stop) => stop());
    },

    async forget() {
      if (!token) return;
      await call('registerPushToken', { token, forget: true }, FORGET_WAIT_MS).catch(() => {});
      token = null;
    },
  };
}
