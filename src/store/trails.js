import { isAfter } from '@swathline/domain/sequence.js';
import { decodePoints } from '@swathline/domain/trail/pointCodec.js';
import { waitToRetry } from './waits.js';

const appended = (points, more) => {
  const newer = more.filter((point) => isAfter(point, points.at(-1)));
  return newer.length ? [...points, ...newer] : points;
};

/**
 * Keeps the trails that are on screen. Points come by the live stream. When its counts show that
 * something is missing (a sealed piece, back-fill, points during a reconnect), only that is fetched.
 */
export function createTrails({ get, setIn, read }) {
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

  /** Asks until the server answers. Gives null if it refuses, or the trail has left the screen. */
  async function fetchPieces(request, signal) {
    while (!signal.aborted) {
      try {
        return await read('getTrail', request, signal);
      } catch (error) {
        if (!error.unanswered) break;
        await waitToRetry();
      }
    }
    return null;
  }

  async function fetchMissing(missionId, follower) {
    if (follower.asking) return;
    follower.asking = new AbortController();
    const { signal } = follower.asking;
    const after = get().trails[missionId]?.pieceCount ?? 0;
    const answer = await fetchPieces({ missionId, after }, signal);
    follower.asking = null;
    if (answer && !signal.aborted) takeAnswer(missionId, follower, answer);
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
        follower.asking?.abort();
        followed.delete(missionId);
        setIn('trails', missionId, null);
      };
    },
  };
}
