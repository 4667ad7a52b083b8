import { workDurationMs } from '@swathline/domain/progress.js';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Figure from '../../components/Figure.jsx';
import FieldMap from '../../components/map/FieldMap.jsx';
import StatusBadge from '../../components/StatusBadge.jsx';
import { GAP, PADDING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useTrails } from '../../hooks/useTrail.js';
import { formatDuration } from '../../utils/format.js';
import { NO_VALUE } from '../../utils/units.js';

const MAKERS = {
  app: { label: 'Made by the app', tone: 'warning', icon: 'phone-portrait' },
  planner: { label: "Planner's route", tone: 'info', icon: 'cloud-done' },
  remainder: { label: 'Remaining route', tone: 'info', icon: 'play-forward' },
};

export default function PlanPreview({ mission, boundary, plan, config, onChooseStart }) {
  const { colors } = useTheme();
  const format = useFormat();
  const small = !useIsWide();
  const earlierTrails = useTrails(mission.earlierIds);
  const { route, passes, totalAreaHa, pending } = plan;
  const { widthM, startLon, startLat } = config;
  const durationMs = config.speedKmh > 0 ? workDurationMs(totalAreaHa, config) : null;

  return (
    <View style={styles.preview}>
      <View style={styles.map}>
        <FieldMap
          boundary={boundary}
          route={route}
          widthM={widthM}
          earlierTrails={earlierTrails}
          startPoint={startLat === null ? undefined : [startLon, startLat]}
          onPressPosition={onChooseStart}
          style={styles.map}
        />
        <StatusBadge {...MAKERS[mission.routeBy]} style={styles.maker} />
      </View>
      <View
        aria-busy={pending}
        style={[
          styles.figures,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        <Figure small={small} label="Passes" value={passes ?? NO_VALUE} />
        <Figure
          small={small}
          label="Area"
          value={format.area.number(totalAreaHa)}
          unit={format.area.unit}
        />
        <Figure small={small} label="Est. duration" value={formatDuration(durationMs)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, overflow: 'hidden' },
  map: { flex: 1 },
  maker: { position: 'absolute', right: 8, bottom: 4, pointerEvents: 'none' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: GAP,
    paddingHorizontal: PADDING,
    paddingVertical: 6,
    borderBottomWidth: 1,
  },
});
