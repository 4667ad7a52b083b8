import { openDatabaseAsync } from 'expo-sqlite';

const ROUTES = 'routes';
const ROUTES_KEPT = 40;

const SCHEMA = `
  CREATE TABLE IF NOT EXISTS records (kind TEXT, id TEXT, json TEXT, PRIMARY KEY (kind, id));
  CREATE TRIGGER IF NOT EXISTS forget AFTER INSERT ON records WHEN new.json IS NULL
    BEGIN DELETE FROM records WHERE rowid = new.rowid; END;
  PRAGMA user_version = 1;
  PRAGMA secure_delete = ON;`;

const SHOWN_ON_FLEET = `rowid IN (
  SELECT rowid FROM records WHERE kind IN ('about', 'machines')
  UNION ALL SELECT rowid FROM records WHERE kind = 'missions' AND id IN
    (SELECT json ->> 'currentMissionId' FROM records WHERE kind = 'machines'))`;

async function openCache() {
  const database = await openDatabaseAsync('swathline.db');
  await database.execAsync(SCHEMA);
  return database;
}

/** The phone's copy of the farm. Where it cannot open, as in a second browser tab, it is empty. */
export function createCache() {
  let opened;
  let turn = Promise.resolve();

  // One at a time, so that a save under way cannot land after a clear.
  function inTurn(work, fallback) {
    opened ??= openCache();
    turn = turn.then(async () => work(await opened)).catch(() => fallback);
    return turn;
  }

  // One statement, so that all the rows land or none does.
  const write = (database, rows) =>
    database.runAsync(
      'INSERT OR REPLACE INTO records SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
      JSON.stringify(rows),
    );

  const loadWhere = (condition) =>
    inTurn(async (database) => {
      const kinds = await database.getAllAsync(
        `SELECT kind, group_concat(json) AS records FROM records WHERE ${condition} GROUP BY kind`,
      );
      return Object.fromEntries(kinds.map((row) => [row.kind, JSON.parse(`[${row.records}]`)]));
    }, {});

  return {
    /** Every record but the routes, as lists by kind. */
    load: () => loadWhere(`kind <> '${ROUTES}'`),

    /** The same for only what Fleet shows, which does not grow with the seasons. */
    loadFleet: () => loadWhere(SHOWN_ON_FLEET),

    /** Stores `[kind, id, record]` rows, where a null record deletes. Gives whether it worked. */
    save: (rows) => inTurn((database) => write(database, rows).then(() => true), false),

    loadRoute: (missionId) =>
      inTurn(async (database) => {
        const query = 'SELECT json FROM records WHERE kind = ? AND id = ?';
        const row = await database.getFirstAsync(query, ROUTES, missionId);
        return row && JSON.parse(row.json);
      }, null),

    saveRoute: (missionId, route) =>
      inTurn(async (database) => {
        await write(database, [[ROUTES, missionId, route]]);
        await database.runAsync(
          `DELETE FROM records WHERE rowid IN
             (SELECT rowid FROM records WHERE kind = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
          ROUTES,
          ROUTES_KEPT,
        );
      }),

    clear: () => inTurn((database) => database.execAsync('DELETE FROM records')),
  };
}
