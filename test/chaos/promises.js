import { COMMAND_TIMEOUT_MS, movesMachine } from '@swathline/domain/commands.js';
import { connectionOf } from '@swathline/domain/connection.js';
import { isActive, isEditable } from '@swathline/domain/missionStates.js';

// 10 s, and the second by which a phone's reckoning of server time may err early.
const LOOKS_LIVE_MS = 11_000;

/** Checks every state that a phone shows, as it shows it. */
export function watchPhone({ machine, facts, violate }, operator) {
  const { name, phone } = operator;
  operator.onScreen = ({ machines, missions }) => {
    const shown = machines[machine.id];
    const begun = Object.values(missions).filter(({ state }) => !isEditable(state));
    for (const { id, state } of begun) {
      if (!facts.mission.some((fact) => fact.id === id && fact.state === state)) {
        violate(`${name} showed a mission ${state}, which the machine never reported`);
      }
    }
    if (begun.filter(({ state }) => isActive(state)).length > 1) {
      violate('the machine had two missions');
    }
    if (!shown) return;
    if (shown.estopLatched && !facts.command.some(({ kind }) => kind === 'estop')) {
      violate(`${name} showed a latch that the machine never reported`);
    }
    const old = Date.now() - shown.lastSeenAt > LOOKS_LIVE_MS;
    if (old && connectionOf(shown, phone.now()) === 'online') {
      violate(`${name} showed old data as live`);
    }
  };
}

/** Holds what the machine did against what the operators asked for and were told. */
export function checkCommands({ facts, violate }) {
  const tapOf = (id) => facts.tap.find((tap) => tap.id === id);
  const acts = facts.command.filter(({ acted }) => acted);

  acts.forEach(({ id, kind, at }, index) => {
    const earlier = acts.slice(0, index);
    if (earlier.some((act) => act.id === id)) violate(`a ${kind} acted twice`);
    if (!movesMachine(kind)) return;
    if (at > tapOf(id).at + COMMAND_TIMEOUT_MS) violate(`a ${kind} acted late`);
    const laterTaps = facts.tap.slice(facts.tap.indexOf(tapOf(id)));
    if (earlier.some((act) => !movesMachine(act.kind) && laterTaps.includes(tapOf(act.id)))) {
      violate(`a ${kind} acted after a later stop`);
    }
  });

  for (const { id, kind, status } of facts.tap) {
    const acted = acts.some((act) => act.id === id);
    if (status === (acted ? 'rejected' : 'acked')) violate(`a ${kind} was wrongly shown ${status}`);
  }
}
