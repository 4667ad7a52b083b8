import { memo } from 'react';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import MutedText from '../../components/MutedText.jsx';
import {
  ALERT_TYPE_LABELS,
  COMMAND_LABELS,
  COMMAND_STATUS_LABELS,
  SEVERITY_LABELS,
} from '../../constants/labels.js';
import { formatMoment } from '../../utils/format.js';

const ROWS = {
  command({ command, by, status, reason }) {
    const { label, tone } = COMMAND_STATUS_LABELS[status];
    const result = reason && reason !== label ? `${label}: ${reason}` : label;
    return { ...COMMAND_LABELS[command], tone, detail: `By ${by}\n${result}` };
  },
  alert: ({ type, severity, text, count }) => ({
    icon: ALERT_TYPE_LABELS[type].icon,
    tone: SEVERITY_LABELS[severity].tone,
    label: ALERT_TYPE_LABELS[type].label + (count > 1 ? `, ${count} times` : ''),
    detail: text,
  }),
};

export default memo(function Timeline({ entries, startedAt }) {
  return (
    <Card title="Timeline">
      {entries.map((entry, index) => (
        <InfoRow
          key={index}
          {...ROWS[entry.kind](entry)}
          right={<MutedText variant="bodySmall">{formatMoment(entry.at, startedAt)}</MutedText>}
        />
      ))}
      {entries.length === 0 ? <MutedText>No commands or alerts were recorded.</MutedText> : null}
    </Card>
  );
});
