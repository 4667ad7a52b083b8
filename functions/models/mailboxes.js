import { LIMITS } from '@swathline/domain/limits.js';
import { FieldValue } from 'firebase-admin/firestore';

export const EMPTY_MAILBOX = { commands: {}, plans: [] };

export const waitingIn = (mailbox) => Object.values(mailbox.commands);

export function putCommand(tx, farm, machineId, command) {
  tx.amend(farm.mailbox(machineId), { [`commands.${command.id}`]: command });
}

export function takeCommand(tx, farm, machineId, id) {
  tx.amend(farm.mailbox(machineId), { [`commands.${id}`]: FieldValue.delete() });
}

export function takeExpiredCommands(tx, farm, mailbox, now) {
  for (const { id, expiresAt } of waitingIn(mailbox)) {
    if (expiresAt <= now) takeCommand(tx, farm, mailbox.id, id);
  }
}

/** Asks the kit to hold this plan for the mission, or none if `hash` is null. */
export function offerPlan(tx, farm, mailbox, missionId, hash) {
  const others = mailbox.plans.filter((plan) => plan.missionId !== missionId);
  if (!hash && others.length === mailbox.plans.length) return;
  mailbox.plans = (hash ? [{ missionId, hash }, ...others] : others).slice(0, LIMITS.plansPerKit);
  tx.update(farm.mailbox(mailbox.id), { plans: mailbox.plans });
}
