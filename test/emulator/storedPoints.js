import { decodePoints } from '@swathline/domain/trail/pointCodec.js';
import { list, read } from '../../functions/models/database.js';
import { farmAt } from '../../functions/models/paths.js';

/** Every point that the database holds of a mission, sealed or not, with any repeats left in. */
export async function storedPoints(orgId, { id, machineId }) {
  const farm = farmAt(orgId);
  const [{ open, pieceCount }] = await read(farm.live(machineId));
  const sealed = (await list(farm.pieces(id))).filter(({ n }) => n <= pieceCount);
  const pieces = open?.missionId === id ? [...sealed, open] : sealed;
  return pieces.flatMap(({ points }) => decodePoints(points));
}
