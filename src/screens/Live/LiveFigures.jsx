import { isActive } from '@swathline/domain/missionStates.js';
import { areaDoneHa, etaAt, progressPct } from '@swathline/domain/progress.js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import ConnectionBadge from '../../components/ConnectionBadge.jsx';
import Figure from '../../components/Figure.jsx';
import MissionBadge from '../../components/MissionBadge.jsx';
import MutedText from '../../components/MutedText.jsx';
import ProgressBar from '../../components/ProgressBar.jsx';
import { MISSION_STATE_LABELS } from '../../constants/labels.js';
import { MAX_LABEL_SCALE, PADDING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useConnection, useHasLivePosition } from '../../hooks/useMachine.js';
import { useNow } from '../../hooks/useNow.js';
import { formatDuration, formatMoment, formatPercent, formatTime } from '../../utils/format.js';
import { NO_VALUE } from '../../utils/units.js';

// This near, a time needs no date even if it is past midnight.
const HALF_DAY_MS = 12 * 3_600_000;

export default function LiveFigures({ mission, machine }) {
  const now = useNow();
  const format = useFormat();
  const wide = useIsWide();
  const online = useConnection(machine.id) === 'online';
  const live = useHasLivePosition(machine.id) && isActive(mission.state);
  const { state, startedAt, endedAt, totalAreaHa } = mission;
  const percent = progressPct(mission, machine);

  const finishAt = endedAt ?? etaAt(mission, machine, now);
  const finish =
    Math.abs(finishAt - now) < HALF_DAY_MS ? formatTime(finishAt) : formatMoment(finishAt, now);

  const reading = (measure, metric) =>
    live ? { value: measure.number(metric), unit: measure.unit } : { value: NO_VALUE };
  const figures = [
    { label: 'Elapsed', value: formatDuration(startedAt && (endedAt ?? now) - startedAt) },
    { label: endedAt ? 'Ended' : 'Est. finish', value: finish },
    { label: 'Speed', ...reading(format.speed, machine.speedKmh) },
    { label: 'Cross-track', ...reading(format.offset, Math.abs(machine.crossTrackCm)) },
  ];

  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Text variant="headlineMedium" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {formatPercent(percent)}
        </Text>
        <MutedText variant="labelMedium" style={styles.area}>
          {format.area.number(areaDoneHa(mission, machine))} of {format.area(totalAreaHa)}
        </MutedText>
        <View style={styles.badges}>
          {online ? null : <ConnectionBadge machineId={machine.id} />}
          <MissionBadge state={state} />
        </View>
      </View>
      <ProgressBar percent={percent} tone={MISSION_STATE_LABELS[state].tone} />
      <View style={styles.row}>
        {figures.map((figure) => (
          <Figure key={figure.label} small={!wide} style={wide && styles.roomy} {...figure} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 8 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  area: { flexGrow: 1 },
  badges: { flexDirection: 'row', gap: 6 },
  roomy: { minWidth: '47%', marginTop: PADDING },
});
