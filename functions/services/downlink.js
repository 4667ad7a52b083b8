import { dueCommands } from '@swathline/domain/commands.js';
import { read, watch } from '../models/database.js';
import { waitingIn } from '../models/mailboxes.js';
import { assertKit } from './guards.js';
import { holdLease, leaseMs } from './lease.js';

export const commandsFor = (mailbox, now) => dueCommands(waitingIn(mailbox), now);

/** Sends a kit its mailbox on every change, until the lease ends or its secret is revoked. */
export async function streamToKit(kit, { send, signal }) {
  const { farm, machineId } = kit;
  const [machine] = await read(farm.machine(machineId));
  assertKit(machine, kit);

  await holdLease(signal, ({ keep, end, fail }) => {
    let mailbox = null;
    const speak = () => {
      if (!mailbox) return;
      const serverTime = Date.now();
      const commands = commandsFor(mailbox, serverTime);
      send({ serverTime, commands, load: mailbox.plans, leaseMs: leaseMs() });
    };
    const onMailbox = (latest) => {
      mailbox = latest;
      speak();
    };
    const onMachine = (latest) => latest?.secretHash !== machine.secretHash && end();
    keep(watch(farm.mailbox(machineId), onMailbox, fail));
    keep(watch(farm.machine(machineId), onMachine, fail));
    return speak;
  });
}
