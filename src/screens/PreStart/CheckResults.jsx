import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import StatusBadge from '../../components/StatusBadge.jsx';

// In the order shown.
const RESULTS = {
  block: { label: 'Blocks start', tone: 'fault' },
  warn: { label: 'Warning', tone: 'warning' },
  pass: { label: 'Passed', tone: 'ok' },
};

export default function CheckResults({ title, checks }) {
  if (checks.length === 0) return null;

  return (
    <Card title={title}>
      {Object.entries(RESULTS).flatMap(([result, badge]) =>
        checks
          .filter((check) => check.result === result)
          .map(({ id, label, detail }) => (
            <InfoRow
              key={id}
              accessible
              role="group"
              aria-label={`${label}: ${badge.label}. ${detail}`}
              label={label}
              detail={detail}
              right={<StatusBadge {...badge} />}
            />
          )),
      )}
    </Card>
  );
}
