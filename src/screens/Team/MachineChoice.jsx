import { useField } from 'formik';
import Card from '../../components/Card.jsx';
import CheckRow from '../../components/CheckRow.jsx';
import FieldFrame from '../../components/FieldFrame.jsx';
import FilterChips from '../../components/FilterChips.jsx';
import { useAppState } from '../../hooks/useApp.js';

const OPTIONS = [
  { value: 'all', label: 'All machines' },
  { value: 'chosen', label: 'Only some' },
];

function MachineRow({ id, ...props }) {
  const name = useAppState((state) => state.machines[id]?.name);
  const model = useAppState((state) => state.machines[id]?.model);
  return <CheckRow label={name} detail={model} {...props} />;
}

export default function MachineChoice() {
  const fleet = useAppState((state) => state.machineIds);
  const [{ value: chosen }, { touched, error }, { setValue }] = useField('machineIds');
  const toggle = (id, on) =>
    setValue(fleet.filter((one) => (one === id ? on : chosen.includes(one))));

  return (
    <Card title="Machines">
      <FieldFrame hint={!chosen && 'Machines paired later are included.'} error={touched && error}>
        <FilterChips
          label="Machines"
          value={chosen ? 'chosen' : 'all'}
          options={OPTIONS}
          onChange={(scope) => setValue(scope === 'all' ? null : (chosen ?? []))}
        />
      </FieldFrame>
      {chosen &&
        fleet.map((id) => (
          <MachineRow
            key={id}
            id={id}
            value={chosen.includes(id)}
            onChange={(on) => toggle(id, on)}
          />
        ))}
    </Card>
  );
}
