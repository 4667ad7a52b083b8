import { FREE } from '../../models/machines.js';
import { takeCommand, waitingIn } from '../../models/mailboxes.js';

/** Settles commands where their acks arrive, so that one counts even if nobody waits for it. */
export async function takeAcks({ tx, farm, machine, mailbox, changeMachine }, acks) {
  for (const { id, status, reason } of acks) {
    const ref = farm.commands(machine.id).doc(id);
    const waiting = waitingIn(mailbox).find((command) => command.id === id);
    const command = waiting ?? (await tx.read(ref))[0];
    if (!waiting && command?.status !== 'pending') continue;

    tx.update(ref, { status, reason });
    takeCommand(tx, farm, machine.id, id);
    delete mailbox.commands[id];

    const { run, unconfirmedStop } = machine;
    if (status === 'rejected' && run?.state === 'reserved' && run.commandId === id) {
      changeMachine(FREE);
    }
    // A machine that obeys that stop, or anything sent since, is under control again.
    if (status === 'acked' && unconfirmedStop && command.sentAt >= unconfirmedStop.sentAt) {
      changeMachine({ unconfirmedStop: null });
    }
  }
}
