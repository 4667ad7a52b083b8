import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Notice from '../../components/Notice.jsx';
import { useAppState } from '../../hooks/useApp.js';
import { useCanManage } from '../../hooks/useRole.js';

const MANAGER_LINKS = [
  { screen: 'Team', icon: 'people', detail: 'Who may watch and run what' },
  { screen: 'Machines', icon: 'hardware-chip', detail: 'Pair, rename and unpair kits' },
  { screen: 'Implements', icon: 'construct', detail: 'Names and working widths' },
];

const PLANNER_CONNECTED = { icon: 'cloud-done', tone: 'ok', detail: 'Connected' };
const NO_PLANNER = {
  icon: 'cloud-offline',
  tone: 'unknown',
  detail: 'Not connected. Whoever set up Swathline for your farm can connect it.',
};

export default function FarmCard() {
  const navigation = useNavigation();
  const farm = useAppState((state) => state.farm);
  const belongs = useAppState((state) => Boolean(state.user?.orgId));
  const canManage = useCanManage();

  if (!belongs) {
    return (
      <Notice
        title="You are not on a farm's team"
        message="Ask a manager to add your e-mail address."
      />
    );
  }

  return (
    <Card title={farm?.name ?? 'Your farm'}>
      {canManage &&
        MANAGER_LINKS.map(({ screen, ...row }) => (
          <InfoRow
            key={screen}
            label={screen}
            aria-label={screen}
            onPress={() => navigation.navigate(screen)}
            {...row}
          />
        ))}
      {farm && (
        <InfoRow
          label="Cloud planner"
          {...(farm.plannerConnected ? PLANNER_CONNECTED : NO_PLANNER)}
        />
      )}
    </Card>
  );
}
