import { COMMAND_TIMEOUT_MS, movesMachine, NO_RESPONSE } from '@swathline/domain/commands.js';

const REPEAT_MS = 1000;

/**
 * Sends a command and gives its `{ status, reason }` within 8 s. Nothing is sent after that.
 * - Start and Resume go once.
 * - Pause and Stop go again, under the same id, if the network throws them back.
 * - Emergency Stop goes by both paths every second, whatever became of the earlier tries.
 */
export function deliverCommand(api, command) {
  const timers = [];
  // Timers stand still while a phone sleeps, and one that fires on waking must send nothing.
  const endsAt = Date.now() + COMMAND_TIMEOUT_MS;
  let settled = false;

  return new Promise((settle) => {
    const take = (outcome) => ['acked', 'rejected'].includes(outcome.status) && settle(outcome);
    const inTime = (send) => () => Date.now() < endsAt && send();
    const call = () =>
      api.call('sendCommand', command, endsAt - Date.now()).then(take, (error) => {
        // A refusal on one path says nothing of the other, so an Emergency Stop keeps trying.
        if (settled || command.kind === 'estop') return;
        if (!error.unanswered) settle({ status: 'rejected', reason: error.message });
        else if (!movesMachine(command.kind)) timers.push(setTimeout(inTime(call), REPEAT_MS));
      });
    const byEveryPath = () => {
      api.postEmergencyStop(command).then(take, () => {});
      call();
    };

    timers.push(setTimeout(settle, COMMAND_TIMEOUT_MS, { status: 'timeout', reason: NO_RESPONSE }));
    if (command.kind === 'estop') {
      timers.push(setInterval(inTime(byEveryPath), REPEAT_MS));
      byEveryPath();
    } else {
      call();
    }
  }).finally(() => {
    settled = true;
    timers.forEach((timer) => clearTimeout(timer));
  });
}
