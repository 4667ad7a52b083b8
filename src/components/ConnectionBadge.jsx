import { CONNECTION_LABELS } from '../constants/labels.js';
import { useConnection } from '../hooks/useMachine.js';
import StatusBadge from './StatusBadge.jsx';

export default function ConnectionBadge({ machineId }) {
  return <StatusBadge {...CONNECTION_LABELS[useConnection(machineId)]} />;
}
