import { bySequence, isAfter } from '@swathline/domain/sequence.js';
import { follows } from '@swathline/domain/trail/piece.js';
import { setTimeout as sleep } from 'node:timers/promises';
import { betweenNeighbours, failIf, refusalOf, seconds } from './verdict.js';
import { INTERVAL_MS } from './wire.js';

const DEAD_ZONE_MS = 5000;
const SYSTEMS_EVERY_MS = 10_000;
// Allowed on top of each period, for a busy computer.
const SLACK_MS = 3000;
// Allowed between GNSS time and this computer's clock.
const AHEAD_MS = 1000;

export async function pairing({ wire, seen, expiresAt }) {
  const firstTo = (endpoint) =>
    seen.waitFor(
      `a request to ${endpoint}`,
      () => wire.exchanges.find(({ name, status }) => name === endpoint && status),
      expiresAt - Date.now(),
    );
  const paired = await firstTo('kitPair');
  failIf(paired.status !== 200 && refusalOf(paired));
  const posted = await firstTo('kitUplink');
  failIf(posted.status === 401 && refusalOf(posted));
}

export async function plans({ kit, seen }) {
  await kit.reach('ready');
  const { hash } = kit.make('start');
  await kit.save({ speedKmh: 3 });
  const gone = () => !seen.state().plans.includes(hash);
  await seen.waitFor(`the replaced plan ${hash} leave state.plans`, gone);
}

/** The first post hangs for good, as on a link that dies unannounced. Later ones fail at once. */
async function deadZone(wire) {
  let posts = 0;
  wire.loses = ({ name }) => (name === 'kitUplink' && posts++ === 0 ? 'silently' : 'reset');
  wire.cutDownlinks();
  await sleep(DEAD_ZONE_MS);
  wire.heal();
}

export async function backFill({ kit, wire, seen }) {
  await kit.reach('running');
  const before = seen.points().at(-1);
  await deadZone(wire);

  const backAt = Date.now();
  const after = await seen.waitFor('a new point after a dead zone', () =>
    seen.points().find(({ ts }) => ts > backAt),
  );
  const trail = () => seen.points().filter((at) => !isAfter(before, at) && !isAfter(at, after));
  const owed = `all of points ${before.seq} to ${after.seq}, which span a dead zone`;
  await seen.waitFor(owed, () => !betweenNeighbours(trail(), (a, b) => !follows(a, b)));
  const unrecorded = betweenNeighbours(trail(), (a, b) => b.ts - a.ts >= DEAD_ZONE_MS);
  failIf(unrecorded && 'No point was recorded during a dead zone.');

  const first = seen.stored(backAt).find(({ points }) => points.length > 0);
  const fresh = first.state && first.points.some(({ ts }) => ts > backAt - SLACK_MS);
  failIf(!fresh && 'After a dead zone, old points came before the newest state and point.');
  await seen.waitFor('the downlink open again after a dead zone', wire.hasDownlink);
}

function refused({ exchanges }) {
  const exchange = exchanges.find(({ status }) => [400, 401, 405, 413].includes(status));
  return exchange && refusalOf(exchange);
}

function dropped({ posts }) {
  const [item] = posts.flatMap(({ reply }) => reply?.dropped ?? []);
  return item && `The server dropped ${item.list}[${item.index}]: ${item.reason}.`;
}

function misstamped({ posts }) {
  const off = ({ state, at }) => state?.ts > at + AHEAD_MS || state?.ts < at - 2 * SLACK_MS;
  const { state, at } = posts.find(off) ?? {};
  const side = state?.ts > at ? 'after' : 'before';
  return state && `A state is stamped ${seconds(Math.abs(state.ts - at))} ${side} it arrived.`;
}

const slow = ({ posts }) =>
  betweenNeighbours(posts, ({ answeredAt }, { at }) => {
    const late = at - answeredAt > INTERVAL_MS + SLACK_MS;
    return (
      late && `${seconds(at - answeredAt)} passed with no post; intervalMs was ${INTERVAL_MS}.`
    );
  });

const miscounted = ({ states }) =>
  betweenNeighbours(states, (a, b) => {
    if (!isAfter(b, a)) return `State ${b.seq} of boot ${b.boot} was sent twice.`;
    return b.stopCount < a.stopCount && `stopCount fell from ${a.stopCount} to ${b.stopCount}.`;
  });

function quietSystem({ states }) {
  if (states.length === 0) return 'No state was posted.';
  const quiet = ['gnss', 'safety'].find((system) => {
    const reports = states.filter(({ systems }) => systems.some(([name]) => name === system));
    const marks = [states[0], ...reports, states.at(-1)];
    return betweenNeighbours(marks, (a, b) => b.ts - a.ts > SYSTEMS_EVERY_MS + SLACK_MS);
  });
  return quiet && `systems.${quiet} was not reported every ${seconds(SYSTEMS_EVERY_MS)}.`;
}

const brokenTrail = ({ points, posts }) =>
  betweenNeighbours(points, (a, b) => {
    // What becomes of points in a dead zone is the back-fill's to judge.
    const inDeadZone = posts.some(({ lost, at }) => lost && a.ts - SLACK_MS <= at && at <= b.ts);
    if (a.missionId !== b.missionId || inDeadZone) return null;
    if (!follows(a, b)) return `A mission's points jump from seq ${a.seq} to ${b.seq}.`;
    const gapMs = b.ts - a.ts;
    return gapMs > INTERVAL_MS + SLACK_MS && `A mission has no point for ${seconds(gapMs)}.`;
  });

const TELEMETRY_FAULTS = [refused, dropped, misstamped, slow, miscounted, quietSystem, brokenTrail];

/** Judged last, over all that the kit has sent. */
export function telemetry({ wire: { exchanges }, seen }) {
  const posts = seen.posts();
  const states = posts.flatMap(({ state }) => state ?? []).sort(bySequence);
  const points = seen.points(posts).filter(({ missionId }) => missionId);
  const faults = TELEMETRY_FAULTS.map((find) => find({ exchanges, posts, states, points }));
  failIf(faults.filter(Boolean).join(' '));
}
