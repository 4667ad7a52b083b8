import { blockingChecks, machineChecks } from '@swathline/domain/checklist.js';
import StatusBadge from '../../components/StatusBadge.jsx';
import { useNow } from '../../hooks/useNow.js';
import Question from './Question.jsx';

export default function ResumeQuestion({ mission, machine, reachable, onConfirm, onCancel }) {
  const blocking = blockingChecks(machineChecks({ machine, mission, now: useNow() }));
  const ready = reachable && blocking.length === 0;

  return (
    <Question
      title="Is the area clear?"
      detail={ready && 'Checks passed. The machine will move at once.'}
      confirm={{ label: 'Yes, resume', disabled: !ready, onPress: onConfirm }}
      onCancel={onCancel}
    >
      {blocking.map(({ id, label, detail }) => (
        <StatusBadge key={id} tone="fault" label={`${label}: ${detail}`} />
      ))}
    </Question>
  );
}
