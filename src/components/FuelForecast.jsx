import { energyShortfall } from '@swathline/domain/energy.js';
import { formatDuration, formatPercent } from '../utils/format.js';
import Notice from './Notice.jsx';

export default function FuelForecast({ mission, machine }) {
  const shortfall = energyShortfall(mission, machine);
  if (!shortfall) return null;

  const after = formatDuration(shortfall.afterMs);
  const at = formatPercent(shortfall.atProgressPct);
  return (
    <Notice
      tone="warning"
      icon="battery-dead"
      title="Fuel or battery will not last"
      message={`It runs out after about ${after} of work, at ${at} of the job.`}
    />
  );
}
