import { systemLevel } from '@swathline/domain/systems.js';
import { StyleSheet } from 'react-native';
import Age from '../../components/Age.jsx';
import Card from '../../components/Card.jsx';
import ConnectionNotice from '../../components/ConnectionNotice.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Notice from '../../components/Notice.jsx';
import StatusBadge from '../../components/StatusBadge.jsx';
import { LEVEL_LABELS, SYSTEM_LABELS } from '../../constants/labels.js';
import { useAppState } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMachine } from '../../hooks/useMachine.js';
import { describeValue } from '../../utils/systemValues.js';

export default function SystemReport({ machineId, system }) {
  const format = useFormat();
  const machine = useMachine(machineId);
  const level = useAppState((state) => systemLevel(machine, system, state.now));
  const { message, values = {}, updatedAt } = machine.systems[system] ?? {};
  const readings = Object.entries(values).sort(([a], [b]) => a.localeCompare(b));
  const status = LEVEL_LABELS[level];
  const unknown = level === 'unknown';

  return (
    <>
      <ConnectionNotice machine={machine} />
      <Card>
        <InfoRow
          icon={SYSTEM_LABELS[system].icon}
          tone={status.tone}
          label="Status"
          right={<StatusBadge {...status} />}
        />
        <InfoRow icon="chatbox-ellipses" label="Last message" detail={message || 'None'} />
        <InfoRow icon="time" label="Last update" value={<Age at={updatedAt} />} />
      </Card>
      {readings.length > 0 ? (
        <Card title={unknown ? 'Last known values' : 'Values'} style={styles.values}>
          {unknown ? <Notice tone="unknown" message="These may no longer be true." /> : null}
          {readings.map(([name, value]) => (
            <InfoRow key={name} {...describeValue(name, value, format)} />
          ))}
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ values: { gap: 4 } });
