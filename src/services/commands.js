import { COMMAND_TIMEOUT_MS, movesMachine, NO_RESPONSE } from '@swathline/domain/commands.js';

const REPEAT_MS = 1000;
// Android queues a sixth request to one host, so a try that hangs must make way for the next.
const SHORT_TRY_MS = 3000;

/** Spends the second of the hold on opening the connection and checking the operator. */
export const prepareEmergencyStop = (api) =>
  api.postEmergencyStop({ holding: true }, SHORT_TRY_MS).catch(() => {});

/**
 * Sends a command and gives its `{ status, reason }` within 8 s. Nothing is sent after that.
 * - Start and Resume go once.
 * - Pause and Stop go again, under the same id, if the network throws them back.
 * - Emergency Stop goes by both paths every second, whatever became of the earlier tries. The first
 *   try has the whole 8 s, for a link that is only slow.
 */
export function deliverCommand(api, command) {
  const timers = [];
  // Timers stand still while a phone sleeps, and one that fires on waking must send nothing.
  const endsAt = Date.now() + COMMAND_TIMEOUT_MS;
  let settled = false;

  return new Promise((settle) => {
    const take = (outcome) => ['acked', 'rejected'].includes(outcome.status) && settle(outcome);
    const inTime = (send) => () => {
      const leftMs = endsAt - Date.now();
      if (leftMs > 0) send(leftMs);
    };
    const call = (timeout) =>
      api.call('sendCommand', command, timeout).then(take, (error) => {
        // A refusal on one path says nothing of the other, so an Emergency Stop keeps trying.
        if (settled || command.kind === 'estop') return;
        if (!error.unanswered) settle({ status: 'rejected', reason: error.message });
        else if (!movesMachine(command.kind)) timers.push(setTimeout(inTime(call), REPEAT_MS));
      });
    const byEveryPath = (timeout) => {
      api.postEmergencyStop(command, timeout).then(take, () => {});
      call(timeout);
    };
    const briefly = (leftMs) => byEveryPath(Math.min(leftMs, SHORT_TRY_MS));

    timers.push(setTimeout(settle, COMMAND_TIMEOUT_MS, { status: 'timeout', reason: NO_RESPONSE }));
    if (command.kind === 'estop') {
      timers.push(setInterval(inTime(briefly), REPEAT_MS));
      byEveryPath(COMMAND_TIMEOUT_MS);
    } else {
      call(COMMAND_TIMEOUT_MS);
    }
  }).finally(() => {
    settled = true;
    timers.forEach((timer) => clearTimeout(timer));
  });
}
