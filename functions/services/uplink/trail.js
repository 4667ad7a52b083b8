import { isEnded } from '@swathline/domain/missionStates.js';
import { bySequence, isAfter } from '@swathline/domain/sequence.js';
import { outlineOf, PIECE_POINTS } from '@swathline/domain/trail/piece.js';
import { decodePoints, encodePoints } from '@swathline/domain/trail/pointCodec.js';
import { changeMission } from '../../models/missions.js';

/** Whether the mission takes more of this machine's records. If it has ended, its report is due again. */
export async function admitRecords(visit, missionId) {
  if (missionId === visit.machine.currentMissionId) return true;
  const mission = await visit.ownMission(missionId);
  if (mission)
    changeMission(visit.tx, visit.farm, mission, isEnded(mission.state) ? { unsettled: true } : {});
  return Boolean(mission);
}

/** Pieces are numbered per machine, so that an app can ask for those after the last it holds. */
async function seal(visit, missionId, points) {
  const { tx, farm, live } = visit;
  if (!(await admitRecords(visit, missionId))) return;
  for (let from = 0; from < points.length; from += PIECE_POINTS) {
    const piece = points.slice(from, from + PIECE_POINTS);
    live.pieceCount += 1;
    tx.create(farm.pieces(missionId).doc(String(live.pieceCount)), {
      n: live.pieceCount,
      points: encodePoints(piece),
      outline: outlineOf(piece),
    });
  }
}

export async function sealOpenPiece(visit) {
  const { open } = visit.live;
  visit.live.open = null;
  if (open) await seal(visit, open.missionId, decodePoints(open.points));
}

/**
 * Stores a mission's new `points`, and moves the marker to the newest of `all` that were posted.
 * The open piece is sealed before it is added to, so it always holds the last post for streams.
 */
export async function extendTrail(visit, points, all) {
  const { live, machine } = visit;
  const missionId = machine.currentMissionId;
  const isLive = (point) => point.missionId === missionId && isAfter(point, live.heard.point);
  const added = points.filter(isLive);
  const late = points.filter((point) => !isLive(point));

  const full = added.length && live.open?.count + added.length > PIECE_POINTS;
  if (full || live.open?.missionId !== missionId) await sealOpenPiece(visit);
  if (added.length) {
    const open = live.open ?? { points: '', count: 0 };
    live.open = {
      missionId,
      points: open.points + encodePoints(added, open.last),
      count: open.count + added.length,
      last: added.at(-1),
    };
  }
  for (const id of new Set(late.map((point) => point.missionId))) {
    const ofMission = late.filter((point) => point.missionId === id);
    await seal(visit, id, ofMission);
  }

  const newest = all.toSorted(bySequence).at(-1);
  if (newest && isAfter(newest, live.heard.point)) {
    live.pose = newest;
    live.heard.point = { boot: newest.boot, seq: newest.seq };
  }
}
