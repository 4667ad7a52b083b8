import { ROLE_LABELS } from '../constants/labels.js';
import StatusBadge from './StatusBadge.jsx';

const ICONS = { viewer: 'eye', operator: 'navigate', manager: 'key' };

export default function RoleBadge({ role }) {
  return <StatusBadge tone="info" icon={ICONS[role]} label={ROLE_LABELS[role]} />;
}
