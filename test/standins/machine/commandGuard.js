import { movesMachine } from '@swathline/domain/commands.js';

/** A check that applies to Start and Resume only. `whyNot` gives a sentence if it fails. */
const beforeMoving = (name, whyNot) => ({
  name,
  check(command, kit) {
    const reason = movesMachine(command.kind) && whyNot(command, kit);
    return reason ? { id: command.id, status: 'rejected', reason } : null;
  },
});

function wrongMission({ kind, missionId, hash }, kit) {
  if (kind === 'resume') {
    const paused = kit.mission?.state === 'paused' && kit.plan.hash === hash;
    return !paused && 'This mission is not paused on the machine.';
  }
  if (kit.underWay) return 'Another mission is under way.';
  return kit.missionsRun.has(missionId) && 'This mission has run before.';
}

/** In order. The first to give an ack settles the command, which then does not act. */
export const COMMAND_CHECKS = [
  { name: 'duplicate', check: ({ id }, kit) => kit.answers.get(id) },
  beforeMoving('expiry', ({ expiresAt }, { clock }) => {
    if (clock.latest() === null) return 'The machine has just restarted. Try again.';
    return clock.latest() >= expiresAt && 'The command reached the machine too late.';
  }),
  beforeMoving(
    'stopCount',
    ({ stopCount }, kit) =>
      stopCount !== kit.stopCount && 'The machine was told to stop in the meantime.',
  ),
  beforeMoving(
    'plan',
    ({ hash, missionId }, { plans }) =>
      plans.get(hash)?.missionId !== missionId && 'The machine does not hold this route.',
  ),
  beforeMoving(
    'latch',
    (_, kit) => kit.estopLatched && 'The emergency stop is latched. Reset it on the machine.',
  ),
  beforeMoving('mission', wrongMission),
  beforeMoving('safety', (_, kit) => kit.whyUnsafe()),
];

/** The checks of a faulty kit, for showing that a test notices. */
export const checksWithout = (...names) =>
  COMMAND_CHECKS.filter(({ name }) => !names.includes(name));

function refusedByFault({ id, kind }, kit) {
  const refused = kit.faults.has('rejects') && kind !== 'stop' && kind !== 'estop';
  return refused ? { id, status: 'rejected', reason: 'The cab switch is set to manual.' } : null;
}

/** Acts on a command if it passes `checks`, and queues its ack either way. */
export function answerCommand(command, kit, checks) {
  if (kit.faults.has('ignoresCommands')) return;
  const earlier = kit.answers.get(command.id);
  // The machine may have finished or paused itself since its last point.
  if (!earlier) kit.drive();

  const settled =
    checks.map(({ check }) => check(command, kit)).find(Boolean) ?? refusedByFault(command, kit);
  const ack = settled ?? { id: command.id, status: 'acked', reason: null };
  if (ack !== earlier) {
    kit.answers.set(command.id, ack);
    kit.emit('command', { ...command, acted: !settled, reason: ack.reason, at: Date.now() });
  }
  if (!settled) kit.obey(command);

  const queued = kit.outbox.holdsAck(ack.id);
  kit.outbox.addAck(ack);
  if (!queued) kit.emit('news');
}
