import { SPEED_KMH } from '@swathline/domain/missionConfig.js';
import Card from '../../components/Card.jsx';
import { useFormat } from '../../hooks/useFormat.js';
import SliderField from './SliderField.jsx';

export default function SpeedField({ ref }) {
  const format = useFormat();
  return (
    <Card ref={ref}>
      <SliderField
        name="speedKmh"
        label="Working speed"
        measure={format.speed}
        range={SPEED_KMH}
        step={0.1}
      />
    </Card>
  );
}
