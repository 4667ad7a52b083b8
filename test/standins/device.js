import { randomUUID } from 'node:crypto';

function memoryCache() {
  const rows = new Map();
  const routes = new Map();
  return {
    async load() {
      const kinds = {};
      for (const [kind, , record] of rows.values()) if (record) (kinds[kind] ??= []).push(record);
      return structuredClone(kinds);
    },
    loadFleet() {
      return this.load();
    },
    async save(changes) {
      for (const row of changes) rows.set(`${row[0]}/${row[1]}`, row);
      return true;
    },
    loadRoute: async (id) => routes.get(id),
    saveRoute: async (id, route) => routes.set(id, route),
    clear: async () => [rows, routes].forEach((map) => map.clear()),
  };
}

/** What a phone gives the app's store, kept in memory. */
export function makeDevice() {
  const items = new Map();
  return {
    cache: memoryCache(),
    storage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, text) => items.set(key, text),
    },
    network: { watch: () => () => {} },
    crashReports: { start() {}, stop() {}, notify: console.error },
    push: null,
    newId: randomUUID,
    wallClock: Date.now,
  };
}
