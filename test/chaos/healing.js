import { setTimeout as sleep } from 'node:timers/promises';
import { disagreement } from './agreement.js';

const AGREE_WITHIN_MS = 10_000;
// A scenario that has failed is watched a little longer, to tell a slow recovery from none.
const WATCH_MS = 20_000;

function noteScreen({ machine, note }, { name, phone }) {
  const { link, machines, missions } = phone.state();
  const { currentMissionId, stopCount, lastSeenAt } = machines[machine.id] ?? {};
  const states = Object.values(missions).map(({ state }) => state);
  const shown = { link, ageMs: Date.now() - lastSeenAt, currentMissionId, stopCount, states };
  note(`${name} shows ${JSON.stringify(shown)}`);
}

/** Heals every link, and sets `scene.agreedAfterMs` once phones, server and machine agree. */
export async function healAndAgree(scene) {
  const healedAt = Date.now();
  const owed = [...scene.facts.point];
  scene.note('every link heals');
  for (const { name: who, link } of scene.parties) {
    link.on('forwarded', ({ name }) => scene.note(`${who} calls ${name}`));
    link.on('delivered', ({ name }) => scene.note(`${who} hears from ${name}`));
    link.heal();
  }

  async function differenceAfter(ms) {
    for (;;) {
      const found = await disagreement(scene, owed);
      const leftMs = healedAt + ms - Date.now();
      if (!found || leftMs <= 0) return found;
      await sleep(Math.min(200, leftMs));
    }
  }

  const found = await differenceAfter(AGREE_WITHIN_MS);
  if (found) {
    scene.operators.forEach((operator) => noteScreen(scene, operator));
    scene.violate(`10 s after healing, ${found}`);
    if (await differenceAfter(WATCH_MS)) return scene.note('they still differ');
  }
  scene.agreedAfterMs = Date.now() - healedAt;
  return scene.note('all agree');
}
