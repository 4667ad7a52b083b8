import { NO_RESPONSE } from '@swathline/domain/commands.js';
import { isEditable, isEnded } from '@swathline/domain/missionStates.js';
import { useEffect } from 'react';
import { COMMAND_LABELS } from '../../constants/labels.js';
import { useActions } from '../../hooks/useApp.js';
import { useLastCommand } from '../../hooks/useMachine.js';
import Notice from '../Notice.jsx';

const TOOK_EFFECT = {
  start: (state) => !isEditable(state),
  pause: (state) => state === 'paused',
  resume: (state) => state === 'running',
  stop: isEnded,
};

/** A command that was rejected, or that went unanswered until the machine's report settles it. */
export default function CommandNotice({ mission }) {
  const { dismissCommand } = useActions();
  const { kind, status, reason } = useLastCommand(mission) ?? {};
  const { machineId, state } = mission;
  const settled = status === 'timeout' && TOOK_EFFECT[kind](state);

  useEffect(() => {
    if (settled) dismissCommand(machineId);
  }, [settled, dismissCommand, machineId]);

  if (status !== 'timeout' && status !== 'rejected') return null;

  const { label } = COMMAND_LABELS[kind];
  const words =
    status === 'timeout'
      ? { tone: 'warning', title: NO_RESPONSE, message: `It may still have acted on ${label}.` }
      : { tone: 'fault', title: `${label} was rejected`, message: reason };

  return <Notice {...words} onDismiss={() => dismissCommand(machineId)} />;
}
