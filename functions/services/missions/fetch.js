import { decodePoints } from '@swathline/domain/trail/pointCodec.js';
import { list, read } from '../../models/database.js';
import { readGeometry } from '../../models/missions.js';
import { outlinesAfter } from '../../models/queries.js';
import { geometryId } from '../../models/views.js';
import { assertMission } from '../guards.js';

export async function readMission({ farm, member }, id) {
  const [mission] = await read(farm.mission(id));
  assertMission(mission, member);
  return mission;
}

export async function readRoute(caller, { missionId }) {
  const mission = await readMission(caller, missionId);
  return {
    geometryId: geometryId(mission),
    guidance: JSON.parse(mission.guidance),
    ...(await readGeometry(caller.farm, mission)),
  };
}

/** The drawing of a mission's trail: its sealed pieces numbered above `after`, and its open one. */
export async function readTrail(caller, { missionId, after }) {
  const { farm } = caller;
  const mission = await readMission(caller, missionId);
  // The open piece is read first, and pieces sealed since are left out: they would repeat it.
  const [live] = await read(farm.live(mission.machineId));
  const sealed = await list(outlinesAfter(farm, mission, after));
  const pieceCount = live?.pieceCount ?? sealed.at(-1)?.n ?? after;
  return {
    pieceCount,
    pieces: sealed.filter(({ n }) => n <= pieceCount).map(({ n, outline }) => ({ n, outline })),
    open: live?.open?.missionId === missionId ? live.open.points : '',
    widthM: mission.config.widthM,
  };
}

/** Every point of a mission that has ended. */
export async function readPoints(farm, mission) {
  const pieces = await list(farm.pieces(mission.id));
  return pieces.flatMap(({ points }) => decodePoints(points));
}
