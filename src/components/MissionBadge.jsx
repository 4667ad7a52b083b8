import { MISSION_STATE_LABELS } from '../constants/labels.js';
import StatusBadge from './StatusBadge.jsx';

export default function MissionBadge({ state }) {
  return <StatusBadge {...MISSION_STATE_LABELS[state]} />;
}
