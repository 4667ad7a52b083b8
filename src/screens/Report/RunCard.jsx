import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.jsx';
import Figure from '../../components/Figure.jsx';
import Heading from '../../components/Heading.jsx';
import MissionBadge from '../../components/MissionBadge.jsx';
import MutedText from '../../components/MutedText.jsx';
import Notice from '../../components/Notice.jsx';
import { GAP } from '../../constants/layout.js';
import { useFormat } from '../../hooks/useFormat.js';
import { formatDateTime, formatDuration, formatMoment } from '../../utils/format.js';
import { NO_VALUE } from '../../utils/units.js';

export default function RunCard({ mission, summary }) {
  const format = useFormat();
  const { fieldName, customer, product, state, startedAt, endedAt, lastError } = mission;
  const when = startedAt
    ? `${formatDateTime(startedAt)} to ${formatMoment(endedAt, startedAt)}`
    : formatDateTime(endedAt);
  const order = [customer, product].filter(Boolean).join(' · ');
  const figures = {
    'Working time': formatDuration(summary.workingMs),
    'Paused time': formatDuration(summary.pausedMs),
    'Work rate': format.workRate(summary.haPerHour),
    'Energy used':
      summary.energyUsedPct == null ? NO_VALUE : `${summary.energyUsedPct.toFixed(1)}%`,
    'Working width': format.width(mission.config.widthM),
    'Cross-track p95': format.offset(summary.crossTrackP95Cm),
  };

  return (
    <Card>
      <View>
        <View style={styles.top}>
          <Heading style={styles.name}>{fieldName}</Heading>
          <MissionBadge state={state} />
        </View>
        <MutedText>{when}</MutedText>
        {order ? <MutedText>{order}</MutedText> : null}
      </View>
      {lastError ? (
        <Notice
          tone={state === 'failed' ? 'fault' : 'unknown'}
          icon="alert-circle"
          message={lastError}
        />
      ) : null}
      <View style={styles.grid}>
        {Object.entries(figures).map(([label, value]) => (
          <Figure key={label} small label={label} value={value} style={styles.cell} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  name: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP },
  cell: { width: '50%' },
});
