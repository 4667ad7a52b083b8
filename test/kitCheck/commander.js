import { COMMAND_TIMEOUT_MS, movesMachine } from '@swathline/domain/commands.js';
import { frameAt } from '@swathline/domain/geometry/frame.js';
import { isActive } from '@swathline/domain/missionStates.js';
import { randomUUID } from 'node:crypto';
import { failIf, Failure, NAMES, NotReached } from './verdict.js';

// A real kit may need this long to find its fix, or to set off.
const WARM_UP_MS = 60_000;
// Metres east and north of the machine.
// prettier-ignore
const FIELD = [[-15, -15], [185, -15], [185, 85], [-15, 85], [-15, -15]];

/** Sends the kit commands, and brings it into the situation that a duty starts from. */
export function createCommander({ farm, wire, seen, machineId }) {
  const machine = { id: machineId };
  let mission = null;
  // Kept, so that later duties do not each wait for the same failure.
  let notReached = null;

  /** A command as the server would send it now. */
  function make(kind, changes) {
    const sentAt = Date.now();
    return {
      id: randomUUID(),
      kind,
      missionId: mission?.id ?? null,
      sentAt,
      expiresAt: sentAt + COMMAND_TIMEOUT_MS,
      ...(movesMachine(kind) && { stopCount: seen.state().stopCount, hash: mission.hash }),
      ...changes,
    };
  }

  /** The ack, with the `state` that was posted beside it. */
  const answerTo = ({ id, kind }, since) =>
    seen.waitFor(`an ack for the ${NAMES[kind]}`, () =>
      seen
        .stored(since)
        .flatMap(({ acks, state }) => acks.map((ack) => ({ ...ack, state })))
        .find((ack) => ack.id === id),
    );

  /** Goes round the server's own checks. Gives the answer to the last of `commands`. */
  async function byDownlink(commands, serverTime) {
    await seen.waitFor('an open downlink', wire.hasDownlink);
    const now = Date.now();
    wire.sendDown({ commands, serverTime: serverTime ?? now });
    return answerTo(commands.at(-1), now);
  }

  function byReply(commands, heldMs) {
    wire.forNextReply = { commands, heldMs };
    return answerTo(commands.at(-1), Date.now());
  }

  async function byServer(kind) {
    const order = make(kind);
    const request = { ...order, machineId, deadline: order.expiresAt };
    const { status, reason } = await farm.manager.call('sendCommand', request);
    failIf(status === 'timeout' && `A ${NAMES[kind]} got no ack before it expired.`);
    failIf(status === 'rejected' && `A valid ${NAMES[kind]} was refused: ${reason}`);
    return answerTo(order, order.sentAt);
  }

  async function loadMission() {
    const { lon, lat } = await seen.waitFor('a point', () => seen.points().at(-1), WARM_UP_MS);
    const { toPosition } = frameAt([lon, lat]);
    const geojson = { type: 'Polygon', coordinates: [FIELD.map(([x, y]) => toPosition({ x, y }))] };
    mission = await farm.draftMission(machine, { geojson });
    await save();
  }

  /** Saves the mission, and waits until the kit holds its plan. */
  async function save(changes) {
    mission = await farm.saveMission(machine, mission, changes);
    const held = () => seen.state()?.plans.includes(mission.hash);
    await seen.waitFor(`plan ${mission.hash} in state.plans`, held, WARM_UP_MS);
  }

  const missionIn = (state) => (state.mission?.id === mission.id ? state.mission.state : 'ready');
  const missionNow = () => mission && missionIn(seen.state());

  async function steerTo(wanted) {
    if (wanted === 'ready' && isActive(missionNow())) await byServer('stop');
    if (missionNow() !== 'ready' && !isActive(missionNow())) await loadMission();
    if (wanted !== 'ready') {
      if (missionNow() === 'ready') await byServer('start');
      const setOff = () => !['ready', 'starting'].includes(missionNow());
      await seen.waitFor('the mission running', setOff, WARM_UP_MS);
      if (missionNow() !== wanted) await byServer(wanted === 'paused' ? 'pause' : 'resume');
    }
    await seen.waitFor(`a mission that is ${wanted}`, () => missionNow() === wanted);
  }

  /** Leaves the kit with a mission that is 'ready' to start, 'running' or 'paused'. */
  async function reach(wanted) {
    if (notReached) throw notReached;
    await steerTo(wanted).catch((error) => {
      if (error instanceof Failure) notReached = new NotReached(error.message);
      throw notReached ?? error;
    });
  }

  return { make, byDownlink, byReply, byServer, reach, save, missionIn };
}
