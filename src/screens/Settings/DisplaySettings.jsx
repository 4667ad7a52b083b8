import Card from '../../components/Card.jsx';
import FieldFrame from '../../components/FieldFrame.jsx';
import FilterChips from '../../components/FilterChips.jsx';
import { useActions, useAppState } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useFormat.js';

const UNITS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];
const THEMES = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Day' },
  { value: 'dark', label: 'Night' },
];

export default function DisplaySettings() {
  const { setPrefs } = useActions();
  const prefs = useAppState((state) => state.prefs);
  const { area, speed, width } = useFormat();

  return (
    <Card title="Display">
      <FieldFrame
        label="Units"
        hint={`Areas in ${area.unit}, speeds in ${speed.unit}, widths in ${width.unit}`}
      >
        <FilterChips
          label="Units"
          value={prefs.units}
          options={UNITS}
          onChange={(units) => setPrefs({ units })}
        />
      </FieldFrame>
      <FieldFrame label="Theme" hint="Automatic follows this device's setting">
        <FilterChips
          label="Theme"
          value={prefs.theme}
          options={THEMES}
          onChange={(theme) => setPrefs({ theme })}
        />
      </FieldFrame>
    </Card>
  );
}
