import { createHash } from 'node:crypto';

const SILENCE_MS = 5000;

const hashOf = (text) => createHash('sha256').update(text).digest('hex').slice(0, 16);

/** Keeps the kit's plans as the server asks. A failed download is asked for again by the server. */
export function createPlanLoader(connection, kit, onChange) {
  const loading = new Set();

  async function download({ missionId, hash }) {
    if (kit.plans.has(hash) || loading.has(hash)) return;
    loading.add(hash);
    const query = new URLSearchParams({ missionId, hash });
    const response = await connection.request(`kitPlan?${query}`, { patienceMs: SILENCE_MS });
    loading.delete(hash);
    if (response?.status !== 200 || hashOf(response.text) !== hash) return;
    kit.plans.set(hash, { ...JSON.parse(response.text), hash });
    onChange();
  }

  return function follow({ load = [], drop = [] }) {
    load.forEach(download);
    for (const hash of drop) {
      const inUse = kit.underWay && kit.plan.hash === hash;
      if (!inUse && kit.plans.delete(hash)) onChange();
    }
  };
}
