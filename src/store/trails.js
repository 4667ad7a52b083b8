import { isAfter } from '@swathline/domain/sequence.js';
import { decodePoints } from '@swathline/domain/trail/pointCodec.js';

// A request that hangs is joined by another after this long. The first to answer is used.
const ASK_AGAIN_MS = 4000;

const appended = (points, more) => {
  const newer = more.filter((point) => isAfter(point, points.at(-1)));
  return newer.length ? [...points, ...newer] : points;
};

/**
 * Keeps the trails that are on screen. Points come by the live stream. When its counts show that
 * something is missing (a sealed piece, back-fill, points during a reconnect), only that is fetched.
 */
export function createTrails({ get, setIn, call }) {
  const followed = new Map();

  /** `machine` is as the stream last gave it, which may be before or after a fetch was answered. */
  function isBehind(missionId, machine) {
    const { pieceCount, open } = get().trails[missionId];
    if (machine.pieceCount !== pieceCount) return machine.pieceCount > pieceCount;
    return machine.openMissionId === missionId && machine.openPoints > open.length;
  }

  function takeAnswer(missionId, follower, answer) {
    const { streamed, machine } = follower;
    const held = get().trails[missionId]?.pieces ?? [];
    const samePiece = machine?.pieceCount === answer.pieceCount;
    setIn('trails', missionId, {
      ...answer,
      pieces: answer.pieces.length ? [...held, ...answer.pieces] : held,
      open: appended(decodePoints(answer.open), samePiece ? streamed : []),
    });
    if (machine && isBehind(missionId, machine)) fetchMissing(missionId, follower);
  }

  function fetchMissing(missionId, follower) {
    if (follower.asking) return;
    const request = { missionId, after: get().trails[missionId]?.pieceCount ?? 0 };
    const onAnswer = (answer) => {
      if (follower.asking !== asking) return;
      stopAsking(follower);
      if (answer) takeAnswer(missionId, follower, answer);
    };
    const ask = () =>
      call('getTrail', request).then(onAnswer, (error) => error.unanswered || onAnswer(null));
    const asking = setInterval(ask, ASK_AGAIN_MS);
    follower.asking = asking;
    ask();
  }

  function stopAsking(follower) {
    clearInterval(follower.asking);
    follower.asking = null;
  }

  function takePoints(missionId, follower, machine, points) {
    const own = machine.openMissionId === missionId ? points : [];
    const samePiece = follower.machine?.pieceCount === machine.pieceCount;
    follower.streamed = appended(samePiece ? follower.streamed : [], own);
    follower.machine = machine;

    const trail = get().trails[missionId];
    // A fetch that overtook the stream has brought these points already, in a sealed piece.
    if (machine.pieceCount < trail?.pieceCount) return;
    const open = trail && appended(trail.open, own);
    if (open !== trail?.open) setIn('trails', missionId, { ...trail, open });
    if (!trail || isBehind(missionId, machine)) fetchMissing(missionId, follower);
  }

  return {
    take({ machine, points }) {
      for (const [missionId, follower] of followed) {
        const isOwn = get().missions[missionId]?.machineId === machine.id;
        if (isOwn) takePoints(missionId, follower, machine, points);
      }
    },

    /** Keeps a mission's trail in the state until the returned function is called. */
    follow(missionId) {
      const follower = followed.get(missionId) ?? { screens: 0, streamed: [] };
      followed.set(missionId, follower);
      follower.screens += 1;
      if (follower.screens === 1) fetchMissing(missionId, follower);
      return () => {
        follower.screens -= 1;
        if (follower.screens) return;
        stopAsking(follower);
        followed.delete(missionId);
        setIn('trails', missionId, null);
      };
    },
  };
}
