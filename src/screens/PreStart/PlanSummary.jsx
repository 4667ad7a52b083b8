import { workDurationMs } from '@swathline/domain/progress.js';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.jsx';
import Figure from '../../components/Figure.jsx';
import WidthNotice from '../../components/WidthNotice.jsx';
import { GAP } from '../../constants/layout.js';
import { useAppState } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useFormat.js';
import { formatDuration } from '../../utils/format.js';

export default function PlanSummary({ mission }) {
  const format = useFormat();
  const { config, totalAreaHa } = mission;
  const implement = useAppState((state) => state.implements[config.implementId]);
  const settings = {
    Speed: `${format.speed.toInput(config.speedKmh)} ${format.speed.unit}`,
    Width: format.width(config.widthM),
    Implement: implement?.name ?? 'None',
    Field: mission.fieldName,
    'Start point': config.startMode === 'chosen' ? 'Chosen on map' : 'Nearest',
    'Headland turns': config.headlandTurns ? 'On' : 'Off',
    'At an obstacle': config.obstacleAction === 'slow' ? 'Slow down' : 'Stop',
    [`To work ${format.area(totalAreaHa)}`]: formatDuration(workDurationMs(totalAreaHa, config)),
  };

  return (
    <>
      <WidthNotice plannedWidthM={mission.plannedWidthM} widthM={config.widthM} />
      <Card title="The machine will run">
        <View style={styles.grid}>
          {Object.entries(settings).map(([label, value]) => (
            <Figure key={label} small label={label} value={value} style={styles.cell} />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP },
  cell: { width: '50%', paddingRight: 8 },
});
