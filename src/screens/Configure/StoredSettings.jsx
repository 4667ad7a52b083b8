import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Notice from '../../components/Notice.jsx';
import WidthNotice from '../../components/WidthNotice.jsx';
import { useAppState } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useFormat.js';
import { missionScreen } from '../../utils/missionScreen.js';
import { NO_VALUE } from '../../utils/units.js';
import { OBSTACLE_ACTIONS, START_MODES } from './choices.js';

const WAYS_ON = { Live: 'Open live mission', Report: 'Open work report' };

const labelOf = (options, chosen) => options.find(({ value }) => value === chosen).label;

/** The settings for someone who may not change them, or for a mission that is under a `lock`. */
export default function StoredSettings({ mission, lock }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, state, config, plannedWidthM } = mission;
  const implement = useAppState((all) => all.implements[config.implementId]?.name);
  const screen = missionScreen(state);
  const wayOn = WAYS_ON[screen] && {
    label: WAYS_ON[screen],
    onPress: () => navigation.replace(screen, { missionId: id }),
  };

  return (
    <>
      {lock ? <Notice icon="lock-closed" message={lock} action={wayOn} /> : null}
      {config.widthM ? <WidthNotice plannedWidthM={plannedWidthM} widthM={config.widthM} /> : null}
      <Card title="Settings">
        <InfoRow icon="construct" label="Implement" value={implement ?? NO_VALUE} />
        <InfoRow icon="resize" label="Working width" value={format.width(config.widthM)} />
        <InfoRow icon="speedometer" label="Working speed" value={format.speed(config.speedKmh)} />
        <InfoRow icon="flag" label="Start point" value={labelOf(START_MODES, config.startMode)} />
        <InfoRow icon="repeat" label="Headland turns" value={config.headlandTurns ? 'On' : 'Off'} />
        <InfoRow
          icon="hand-left"
          label="At an obstacle"
          value={labelOf(OBSTACLE_ACTIONS, config.obstacleAction)}
        />
      </Card>
    </>
  );
}
