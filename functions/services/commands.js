import { COMMAND_TIMEOUT_MS, movesMachine, whyNotMove } from '@swathline/domain/commands.js';
import { read, watch } from '../models/database.js';
import { holding, machineDocs } from '../models/machines.js';
import { putCommand, takeExpiredCommands, waitingIn } from '../models/mailboxes.js';
import { changeMission } from '../models/missions.js';
import { transact } from '../models/transaction.js';
import { machineView } from '../models/views.js';
import { assertFound } from './guards.js';

// An Emergency Stop is repeated every second, so each request waits only for its own turn.
const ESTOP_WAIT_MS = 1000;
const LOOK_EVERY_MS = 1500;

/** A command's outcome at `now`. A late ack can still turn a timeout into an answer. */
export const outcomeOf = ({ status, reason, expiresAt }, now) => ({
  status: status === 'pending' && now >= expiresAt ? 'timeout' : status,
  reason,
});

/** Records the command under its id, which can happen only once, and posts it unless refused. */
function issue(tx, { farm, name }, machineId, command, refusal = null) {
  const record = {
    ...command,
    by: name,
    status: refusal ? 'rejected' : 'pending',
    reason: refusal,
  };
  tx.create(farm.commands(machineId).doc(command.id), record);
  if (!refusal) putCommand(tx, farm, machineId, command);
  return record;
}

function issueMotion(caller, { id, machineId, kind, missionId, deadline, stopCount, hash }) {
  const { farm } = caller;
  return transact(async (tx) => {
    const [earlier, mission, machine, live, mailbox] = await tx.read(
      farm.commands(machineId).doc(id),
      farm.mission(missionId),
      ...machineDocs(farm, machineId),
    );
    if (earlier) return earlier;
    assertFound(machine, 'machine');
    assertFound(mission?.machineId === machineId && !mission.deleted, 'mission');

    const now = Date.now();
    const expiresAt = Math.min(deadline, now + COMMAND_TIMEOUT_MS);
    const command = { id, kind, missionId, sentAt: now, expiresAt, stopCount, hash };
    const refusal = whyNotMove(command, {
      machine: machineView(machine, live),
      mission,
      waiting: waitingIn(mailbox),
      now,
    });
    // A stop that lands meanwhile sends this round again, to be refused.
    if (!refusal) tx.dependOn(farm.mailbox(machineId));
    if (!refusal && kind === 'start') {
      const run = { state: 'reserved', commandId: id, deadline: expiresAt, by: caller.name };
      tx.update(farm.machine(machineId), holding(mission, run));
      // A Save or Delete that read the mission before this must start over too.
      changeMission(tx, farm, mission, {});
    }
    return issue(tx, caller, machineId, command, refusal);
  });
}

function issueStop(caller, { id, machineId, kind, missionId }) {
  const { farm, name } = caller;
  return transact(async (tx, attempt) => {
    // Nothing is read first: the write itself fails for a repeat or an unknown machine.
    if (attempt > 0) {
      const [earlier, machine] = await tx.read(
        farm.commands(machineId).doc(id),
        farm.machine(machineId),
      );
      assertFound(machine, 'machine');
      if (earlier) return earlier;
    }
    const sentAt = Date.now();
    if (kind === 'estop') {
      tx.amend(farm.machine(machineId), { unconfirmedStop: { sentAt, by: name, alerted: false } });
    }
    const expiresAt = sentAt + COMMAND_TIMEOUT_MS;
    return issue(tx, caller, machineId, { id, kind, missionId, sentAt, expiresAt });
  });
}

/** The command's record once it is answered, or null after `waitMs`. */
function answerTo(ref, waitMs) {
  let stop;
  let timers;
  return new Promise((resolve, reject) => {
    const take = (record) => record && record.status !== 'pending' && resolve(record);
    // A listener that stalls must not turn an ack into "No response".
    const look = () => read(ref).then(([record]) => take(record), reject);
    timers = [setTimeout(resolve, waitMs, null), setInterval(look, LOOK_EVERY_MS)];
    stop = watch(ref, take, reject);
  }).finally(() => {
    timers.forEach(clearTimeout);
    stop();
  });
}

/** Relays a command and gives its `{ status, reason }`. The same id never acts twice. */
export async function relayCommand(caller, request) {
  const { farm } = caller;
  const { id, machineId, kind } = request;
  const ref = farm.commands(machineId).doc(id);
  const issued = await (movesMachine(kind) ? issueMotion : issueStop)(caller, request);
  if (issued.kind !== kind) return { status: 'rejected', reason: 'This command id is taken.' };
  if (issued.status !== 'pending') return outcomeOf(issued, Date.now());

  const leftMs = Math.max(0, issued.expiresAt + 1 - Date.now());
  const answered = await answerTo(ref, kind === 'estop' ? Math.min(leftMs, ESTOP_WAIT_MS) : leftMs);
  if (answered) return outcomeOf(answered, Date.now());

  // A machine that is not posting does not empty its own mailbox.
  return transact(async (tx) => {
    const [latest, mailbox] = await tx.read(ref, farm.mailbox(machineId));
    if (mailbox) takeExpiredCommands(tx, farm, mailbox, Date.now());
    return outcomeOf(latest, Date.now());
  });
}
