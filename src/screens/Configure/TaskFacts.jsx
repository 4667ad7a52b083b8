import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import MissionBadge from '../../components/MissionBadge.jsx';
import MutedText from '../../components/MutedText.jsx';
import { useFormat } from '../../hooks/useFormat.js';

const ROUTE_ORIGINS = {
  app: 'The planner sent no route, so the app lays the passes. It knows only the boundary and the obstacles shown on the map.',
  planner: 'The route is driven exactly as the planner sent it.',
  remainder: 'Only the unworked part of the route is left. The map shades what was done earlier.',
};

export default function TaskFacts({ mission }) {
  const format = useFormat();
  const { state, savedBy, fieldName, fieldAreaHa, customer, product, routeBy } = mission;
  return (
    <Card title="Task">
      <InfoRow
        icon="document-text"
        label="State"
        detail={savedBy && `Last change by ${savedBy}`}
        right={<MissionBadge state={state} />}
      />
      <InfoRow icon="map" label={fieldName} value={format.area(fieldAreaHa)} />
      {customer ? <InfoRow icon="person" label="Customer" value={customer} /> : null}
      {product ? <InfoRow icon="leaf" label="Product" value={product} /> : null}
      <MutedText>{ROUTE_ORIGINS[routeBy]}</MutedText>
    </Card>
  );
}
