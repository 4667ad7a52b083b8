import { useFormikContext } from 'formik';
import Card from '../../components/Card.jsx';
import FieldFrame from '../../components/FieldFrame.jsx';
import FilterChips from '../../components/FilterChips.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import { OBSTACLE_ACTIONS, START_MODES } from './choices.js';

const START_HINTS = {
  nearest: 'Work begins at the pass nearest the machine.',
  chosen: 'Tap the map again to move the point.',
};

export default function DrivingFields({ ref, laysPasses }) {
  const { values, errors, setValues, setFieldValue, isSubmitting } = useFormikContext();
  const turning = laysPasses ? 'Loops on the headland, then works it' : 'Loops on the headland';

  function chooseStartMode(startMode) {
    if (startMode === values.startMode) return;
    setValues({ ...values, startMode, startLat: null, startLon: null });
  }

  return (
    <Card ref={ref}>
      <FieldFrame label="Start point" hint={START_HINTS[values.startMode]} error={errors.startMode}>
        <FilterChips
          label="Start point"
          value={values.startMode}
          options={START_MODES}
          disabled={isSubmitting}
          onChange={chooseStartMode}
        />
      </FieldFrame>
      <SwitchRow
        label="Headland turns"
        detail={values.headlandTurns ? turning : 'Turns on the spot'}
        value={values.headlandTurns}
        disabled={isSubmitting}
        onChange={(on) => setFieldValue('headlandTurns', on)}
      />
      <FieldFrame label="At an obstacle">
        <FilterChips
          label="At an obstacle"
          value={values.obstacleAction}
          options={OBSTACLE_ACTIONS}
          disabled={isSubmitting}
          onChange={(action) => setFieldValue('obstacleAction', action)}
        />
      </FieldFrame>
    </Card>
  );
}
