import { ROLES } from '@swathline/domain/access.js';
import { useField } from 'formik';
import Card from '../../components/Card.jsx';
import FieldFrame from '../../components/FieldFrame.jsx';
import FilterChips from '../../components/FilterChips.jsx';
import { ROLE_LABELS } from '../../constants/labels.js';

const OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));
const MEANINGS = {
  viewer: 'Sees live data, but has no control at all, not even Emergency Stop.',
  operator: 'Imports, configures, starts, stops and deletes missions.',
  manager: 'Operates every machine with no end date, and runs the team and the equipment.',
};

export default function RoleChoice() {
  const [{ value }, , { setValue }] = useField('role');

  return (
    <Card title="Role">
      <FieldFrame hint={MEANINGS[value]}>
        <FilterChips label="Role" value={value} options={OPTIONS} onChange={setValue} />
      </FieldFrame>
    </Card>
  );
}
