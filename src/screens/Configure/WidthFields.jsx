import { WIDTH_M } from '@swathline/domain/missionConfig.js';
import { useFormikContext } from 'formik';
import Card from '../../components/Card.jsx';
import PickerField from '../../components/PickerField.jsx';
import WidthNotice from '../../components/WidthNotice.jsx';
import { useAppState } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useFormat.js';
import SliderField from './SliderField.jsx';

const NOT_LISTED = { value: '', label: 'Not listed' };

function ImplementPicker() {
  const { values, setValues, isSubmitting } = useFormikContext();
  const format = useFormat();
  const byId = useAppState((state) => state.implements);
  const options = Object.values(byId)
    .filter(({ id, retired }) => !retired || id === values.implementId)
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ id, name, defaultWidthM }) => ({
      value: id,
      label: `${name} (${format.width(defaultWidthM)})`,
    }));

  const choose = (id) =>
    setValues({
      ...values,
      implementId: id || null,
      widthM: byId[id]?.defaultWidthM ?? values.widthM,
    });

  return (
    <PickerField
      label="Implement"
      value={values.implementId}
      options={[...options, NOT_LISTED]}
      disabled={isSubmitting}
      error={byId[values.implementId]?.retired && 'This implement is retired. Choose another.'}
      onChange={choose}
    />
  );
}

export default function WidthFields({ ref, plannedWidthM, widthProblem }) {
  const { values, errors } = useFormikContext();
  const format = useFormat();
  const unset = values.widthM === null;
  return (
    <Card ref={ref}>
      <ImplementPicker />
      <SliderField
        name="widthM"
        label="Working width"
        measure={format.width}
        range={WIDTH_M}
        step={0.5}
        hint={unset && 'The task names no width. Set one, or choose an implement.'}
        problem={widthProblem}
      />
      {unset || errors.widthM ? null : (
        <WidthNotice plannedWidthM={plannedWidthM} widthM={values.widthM} />
      )}
    </Card>
  );
}
