import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import MutedText from '../../components/MutedText.jsx';
import ValueSlider from '../../components/ValueSlider.jsx';
import { formatDuration, formatTime } from '../../utils/format.js';

const STEPS = 400;

/** `at` is the time shown, or null at the slider's end, where the map shows the result. */
export default function ReplaySlider({ replay: { from, to }, at, onChange }) {
  const stepMs = (to - from) / STEPS;
  const shown = at
    ? `${formatTime(at)} · after ${formatDuration(at - from)}`
    : 'Drag back to watch the job';

  return (
    <View style={styles.replay}>
      <View style={styles.row}>
        <Text variant="labelMedium">Replay</Text>
        <MutedText>{shown}</MutedText>
      </View>
      <ValueSlider
        label="Replay"
        valueText={at ? shown : 'The end of the job'}
        min={0}
        max={STEPS}
        step={1}
        value={at ? Math.round((at - from) / stepMs) : STEPS}
        onChange={(step) => onChange(step < STEPS ? from + step * stepMs : null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  replay: { marginBottom: -12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
