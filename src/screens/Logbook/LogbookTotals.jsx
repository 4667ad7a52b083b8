import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.jsx';
import Figure from '../../components/Figure.jsx';
import Notice from '../../components/Notice.jsx';
import { GAP } from '../../constants/layout.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { formatCount, formatDuration } from '../../utils/format.js';
import { totalsOf } from './logbook.js';

export default function LogbookTotals({ entries }) {
  const { area } = useFormat();
  const look = { small: !useIsWide(), style: styles.figure };
  const { missions, netAreaHa, workingMs, unmeasured } = totalsOf(entries);

  return (
    <Card>
      <View style={styles.row}>
        <Figure {...look} label="Missions" value={missions} />
        <Figure {...look} label="Net area" value={area.number(netAreaHa)} unit={area.unit} />
        <Figure {...look} label="Working time" value={formatDuration(workingMs)} />
      </View>
      {unmeasured > 0 ? (
        <Notice
          message={`These totals leave out ${formatCount(unmeasured, 'mission')} not yet measured.`}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  figure: { flexGrow: 1 },
});
