import { ALERT_KEPT_MS } from '@swathline/domain/alerts.js';
import { RECORD_KINDS, SYNC_OVERLAP_MS } from '@swathline/domain/records.js';
import { waitToRetry } from './waits.js';

/** The id of the read mark that stands for every alert up to its time. */
export const ALL_ALERTS = 'all';

export function withReads(readMarks) {
  const marks = Object.fromEntries(Object.values(readMarks).map(({ id, seenAt }) => [id, seenAt]));
  return { readMarks, reads: { allAt: marks[ALL_ALERTS] ?? 0, marks } };
}

/** Keeps the copy of missions, alerts, implements and read marks, however their versions arrive. */
export function createRecords({ get, set, setIn, read, onReset, services, time }) {
  const deletedIds = new Set();
  let catchingUp = null;
  onReset(() => {
    deletedIds.clear();
    catchingUp = null;
  });

  function isNews(kind, record) {
    if (kind === 'alerts' && time.now() - record.updatedAt > ALERT_KEPT_MS) return false;
    if (kind === 'missions' && deletedIds.has(record.id)) return false;
    return !(get()[kind][record.id]?.updatedAt >= record.updatedAt);
  }

  function take(kind, records) {
    const news = records.filter((record) => isNews(kind, record));
    if (!news.length) return;
    const byId = { ...get()[kind] };
    for (const record of news) {
      if (record.deleted) {
        deletedIds.add(record.id);
        if (byId[record.id] || get().deleting[record.id]) services.cache.saveRoute(record.id, null);
        setIn('deleting', record.id, null);
        delete byId[record.id];
      } else if (kind === 'missions' && get().deleting[record.id]) {
        setIn('deleting', record.id, record);
      } else {
        byId[record.id] = record;
      }
    }
    set(kind === 'readMarks' ? withReads(byId) : { [kind]: byId });
  }

  async function fetchChanges(kind, since, run) {
    let cursor;
    while (cursor !== null && catchingUp === run) {
      const page = await read('listChanges', { kind, since, cursor }).catch(waitToRetry);
      if (!page) continue;
      take(kind, page.records);
      cursor = page.cursor;
    }
  }

  /** Fetches what changed before a stream that opened at `openedAt`, resuming if the link fails. */
  async function catchUp(openedAt) {
    const run = { openedAt };
    catchingUp = run;
    const since = get().syncedAt - SYNC_OVERLAP_MS;
    await Promise.all(RECORD_KINDS.map((kind) => fetchChanges(kind, since, run)));
    if (catchingUp !== run) return;
    catchingUp = null;
    set({ syncedAt: openedAt, historyLoaded: true });
  }

  return {
    take,
    /** The time from which a new stream must bring changes. Pages under way bring the rest. */
    wantedSince: () => catchingUp?.openedAt ?? get().syncedAt,
    streamOpened(openedAt, complete) {
      if (!complete) catchUp(openedAt);
      else if (!catchingUp) set({ syncedAt: openedAt, historyLoaded: true });
    },
  };
}
