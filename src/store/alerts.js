import { ALERT_SEVERITIES, isRead } from '@swathline/domain/alerts.js';
import { ALL_ALERTS, withReads } from './records.js';

const rank = (alert) => ALERT_SEVERITIES.indexOf(alert?.severity);

export function createAlerts({ get, set, onReset, services, time }, { records }) {
  let announcedFrom = Infinity;
  onReset(() => {
    announcedFrom = Infinity;
  });

  /** Push and stream both bring each alert, and a repeat of an unread one is no news either. */
  function deservesBanner(alert) {
    const { alerts, reads, prefs } = get();
    const known = alerts[alert.id];
    const news = !known || (known.updatedAt < alert.updatedAt && isRead(known, reads));
    return news && alert.updatedAt >= announcedFrom && prefs.enabled[alert.type];
  }

  /** Shows the mark at once, and takes it back if it cannot be stored. */
  async function mark(id, seenAt) {
    const { user, readMarks } = get();
    const before = readMarks[id];
    if (before?.seenAt >= seenAt) return;
    const readMark = { id, seenAt, updatedAt: Math.max(time.now(), (before?.updatedAt ?? 0) + 1) };
    records.take('readMarks', [readMark]);
    try {
      await services.profile.setReadMark(user.id, readMark);
    } catch (error) {
      const { [id]: shown, ...others } = get().readMarks;
      if (shown === readMark) set(withReads(before ? { ...others, [id]: before } : others));
      throw error;
    }
  }

  return {
    /** Alerts from before the app first connected are listed, but not announced. */
    announceFrom(serverTime) {
      announcedFrom = Math.min(announcedFrom, serverTime);
    },

    take(incoming) {
      const banner = incoming
        .filter(deservesBanner)
        .reduce((shown, alert) => (rank(alert) >= rank(shown) ? alert : shown), get().banner);
      records.take('alerts', incoming);
      set({ banner });
    },

    actions: {
      dismissBanner: () => set({ banner: null }),
      markAlertRead: async (id) => mark(id, get().alerts[id].updatedAt),
      markAllAlertsRead() {
        const times = Object.values(get().alerts).map(({ updatedAt }) => updatedAt);
        return mark(
          ALL_ALERTS,
          times.reduce((a, b) => Math.max(a, b), 0),
        );
      },
    },
  };
}
