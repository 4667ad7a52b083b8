import { COMMAND_TIMEOUT_MS, movesMachine } from '@swathline/domain/commands.js';
import { Failure, failIf, NAMES } from './verdict.js';

const MOTIONS = Object.entries({ resume: 'paused', start: 'ready' });
const RESULTS = {
  start: ['starting', 'running'],
  resume: ['starting', 'running'],
  pause: ['paused'],
  stop: ['stopped'],
  estop: ['stopped'],
};
// Longer than the time between posts, and well short of when a kit gives one up.
const SLOW_REPLY_MS = 1300;

const expired = () => ({ sentAt: Date.now() - COMMAND_TIMEOUT_MS - 1, expiresAt: Date.now() - 1 });

/** `what` names the command at the start of a sentence, and `send` gives the answer to it. */
async function mustObey({ kit, seen }, kind, what, send) {
  const before = seen.state();
  const { status, reason, state } = await send();
  failIf(status !== 'acked' && `${what} was rejected: ${reason}`);
  failIf(!state && `${what} was acked in a post with no state.`);
  const result = kit.missionIn(state);
  failIf(!RESULTS[kind].includes(result) && `${what} was acked with the mission ${result}.`);
  const counted = movesMachine(kind) || state.stopCount > before.stopCount;
  failIf(!counted && `${what} left stopCount at ${state.stopCount}.`);
  return state;
}

async function mustReject({ kit, seen }, what, send) {
  const before = kit.missionIn(seen.state());
  const { status, reason } = await send();
  const after = kit.missionIn(await seen.nextState());
  const obeyed = status !== 'rejected' || after !== before;
  failIf(obeyed && `${what} was ${status}, and the mission is now ${after}.`);
  failIf(!reason && `${what} was rejected with no reason for the operator.`);
}

async function ackOutlivesLostPost({ kit, wire }) {
  const pause = kit.make('pause');
  let lost = false;
  wire.loses = ({ body }) => {
    if (lost || !JSON.stringify(body).includes(pause.id)) return null;
    lost = true;
    return 'reset';
  };
  await kit.byDownlink([pause]).catch((error) => {
    throw lost ? new Failure('An ack was not sent again after its post was lost.') : error;
  });
}

export async function acks(bench) {
  const { kit } = bench;
  const tryOne = (kind, how, send) =>
    mustObey(bench, kind, `A ${NAMES[kind]} ${how}`, () => send([kit.make(kind)]));
  await kit.reach('ready');
  await mustReject(bench, 'A Start for a plan that the kit does not hold', () =>
    kit.byDownlink([kit.make('start', { hash: '0123456789abcdef' })]),
  );
  await mustObey(bench, 'start', 'A Start', () => kit.byServer('start'));
  await kit.reach('running');
  await tryOne('pause', 'in an uplink reply', kit.byReply);
  await tryOne('resume', 'on the downlink', kit.byDownlink);
  await tryOne('stop', 'on the downlink', kit.byDownlink);
  await tryOne('stop', 'with nothing running', kit.byDownlink);
  await ackOutlivesLostPost(bench);
}

export async function expiry(bench) {
  const { kit } = bench;
  // The message is as old as the command, so its own serverTime makes the command look fresh.
  const heldUp = (kind) => () => {
    const late = kit.make(kind, expired());
    return kit.byDownlink([late], late.sentAt);
  };
  await kit.reach('running');
  await mustObey(bench, 'pause', 'A Pause past its expiresAt', heldUp('pause'));
  await mustReject(bench, 'A Resume that expired inside a slow reply', () =>
    kit.byReply([kit.make('resume', { expiresAt: Date.now() + SLOW_REPLY_MS })], SLOW_REPLY_MS),
  );
  for (const [kind, from] of MOTIONS) {
    await kit.reach(from);
    await mustReject(bench, `A ${NAMES[kind]} past its expiresAt`, heldUp(kind));
  }
}

export async function duplicates(bench) {
  const { kit, seen } = bench;
  async function obeyed(kind) {
    const order = kit.make(kind);
    await mustObey(bench, kind, `A ${NAMES[kind]}`, () => kit.byDownlink([order]));
    return order;
  }
  async function repeat(order, from) {
    const what = `A repeated ${NAMES[order.kind]}`;
    await kit.reach(from);
    const { stopCount } = seen.state();
    const { status } = await kit.byDownlink([order]);
    const state = await seen.nextState();
    const after = kit.missionIn(state);
    failIf(after !== from && `${what} acted again: the mission went from ${from} to ${after}.`);
    failIf(state.stopCount !== stopCount && `${what} changed stopCount.`);
    failIf(status !== 'acked' && `${what} was ${status}, though acked the first time.`);
  }
  await kit.reach('running');
  const pause = await obeyed('pause');
  const resume = await obeyed('resume');
  await repeat(pause, 'running');
  await repeat(resume, 'paused');
}

export async function ordering(bench) {
  const { kit } = bench;
  for (const [kind, from] of MOTIONS) {
    await kit.reach(from);
    await mustReject(bench, `A ${NAMES[kind]} that a Pause had overtaken`, () =>
      kit.byDownlink([kit.make('pause'), kit.make(kind)]),
    );
  }
}

export async function latch(bench) {
  const { kit, seen } = bench;
  await kit.reach('running');
  const { estopLatched } = await mustObey(bench, 'estop', 'A late Emergency Stop', () =>
    kit.byDownlink([kit.make('estop', { missionId: null, ...expired() })]),
  );
  failIf(!estopLatched && 'An Emergency Stop was acked with estopLatched false.');
  await kit.reach('ready');
  await mustReject(bench, 'A Start after an Emergency Stop', () =>
    kit.byDownlink([kit.make('start')]),
  );
  failIf(!seen.state().estopLatched && 'The latch let go, though nobody had reset it.');
}
