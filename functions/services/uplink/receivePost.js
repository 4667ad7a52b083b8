import { LIMITS } from '@swathline/domain/limits.js';
import { isAfter, mergeRanges, rangesOf, unseen } from '@swathline/domain/sequence.js';
import { writeLive } from '../../models/live.js';
import { takeExpiredCommands } from '../../models/mailboxes.js';
import { transact } from '../../models/transaction.js';
import { commandsFor } from '../downlink.js';
import { assertKit } from '../guards.js';
import { takeAcks } from './acks.js';
import { raiseAlerts } from './alerts.js';
import { watchGeofence } from './geofence.js';
import { followMission } from './mission.js';
import { readPost } from './readPost.js';
import { takeState } from './state.js';
import { extendTrail } from './trail.js';
import { beginVisit } from './visit.js';

const INTERVAL_MS = { busy: 1000, idle: 5000 };
const REMEMBERED_RANGES = 64;

/** Gives the points or events not heard before, and remembers them. */
function firstHeard(live, list, items) {
  const fresh = unseen(live.heard[list], items);
  const ranges = mergeRanges([...live.heard[list], ...rangesOf(fresh)]);
  live.heard[list] = ranges.slice(-REMEMBERED_RANGES);
  return fresh;
}

/** Counts the post. One that answers a waiting command always gets through. */
function overRate({ live, mailbox, now }, acks) {
  const second = Math.floor(now / 1000);
  live.rate = { second, posts: live.rate.second === second ? live.rate.posts + 1 : 1 };
  const answers = acks.some(({ id }) => Object.hasOwn(mailbox.commands, id));
  return live.rate.posts > LIMITS.kitPostsPerSecond && !answers;
}

function replyTo(post, { machine, live, mailbox }) {
  const wanted = mailbox.plans.map(({ hash }) => hash);
  return {
    intervalMs: machine.currentMissionId ? INTERVAL_MS.busy : INTERVAL_MS.idle,
    received: { points: rangesOf(post.points), events: rangesOf(post.events) },
    dropped: post.dropped,
    load: mailbox.plans.filter(({ hash }) => !live.plans.includes(hash)),
    drop: live.plans.filter((hash) => !wanted.includes(hash)),
  };
}

async function applyPost(visit, post) {
  const { tx, farm, live, mailbox, now } = visit;
  await takeAcks(visit, post.acks);
  takeExpiredCommands(tx, farm, mailbox, now);

  if (post.state && isAfter(post.state, live.heard.state)) {
    const reportedBefore = live.mission;
    takeState(visit, post.state);
    await followMission(visit, reportedBefore);
  }

  const ofMissions = post.points.filter(({ missionId }) => missionId);
  const points = firstHeard(live, 'points', ofMissions);
  await watchGeofence(visit, points);
  await extendTrail(visit, points, post.points);
  await raiseAlerts(visit, [...firstHeard(live, 'events', post.events), ...visit.events]);

  writeLive(tx, farm, live);
}

/** Stores one post of a kit, whole or not at all, and gives the reply. */
export function receivePost(kit, body) {
  const post = readPost(body);
  // An ack usually comes with a change to the mission, so that is read in the same trip.
  const changing =
    post.acks.length && post.state?.mission ? [kit.farm.mission(post.state.mission.id)] : [];
  return transact(async (tx) => {
    const visit = await beginVisit(tx, kit.farm, kit.machineId, changing);
    assertKit(visit.machine, kit);
    const limited = overRate(visit, post.acks);
    if (!limited) await applyPost(visit, post);
    return {
      serverTime: visit.now,
      commands: commandsFor(visit.mailbox, visit.now),
      ...(limited
        ? { error: `Over the limit of ${LIMITS.kitPostsPerSecond} posts a second.` }
        : replyTo(post, visit)),
    };
  });
}
