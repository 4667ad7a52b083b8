import { ScrollView, StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton.jsx';
import Heading from '../../components/Heading.jsx';
import IconAction from '../../components/IconAction.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import { COMMAND_STATUS_LABELS, TONE_ICONS } from '../../constants/labels.js';
import { useAppState } from '../../hooks/useApp.js';
import { formatCount } from '../../utils/format.js';

// Machines that may still be moving come first.
const ORDER = ['timeout', 'rejected', 'pending', 'acked'];

function Result({ name, status, reason }) {
  const { label, tone, icon = TONE_ICONS[tone] } = COMMAND_STATUS_LABELS[status];
  const detail = status === 'rejected' ? `${label}: ${reason}` : label;
  return (
    <InfoRow
      accessible
      role="group"
      aria-label={`${name}: ${detail}`}
      icon={icon}
      tone={tone}
      label={name}
      detail={detail}
    />
  );
}

export default function PauseAll({ working, results, onPause, onDismiss }) {
  const live = useAppState((state) => state.link === 'live');
  const having = (status) => results.filter((result) => result.status === status);

  return (
    <>
      {results.length > 0 ? (
        <View>
          <View style={styles.head}>
            <Heading aria-live="polite" style={styles.title}>
              {having('acked').length} of {formatCount(results.length, 'machine')} paused
            </Heading>
            <IconAction icon="close" label="Dismiss results" onPress={onDismiss} />
          </View>
          <ScrollView
            nestedScrollEnabled
            tabIndex={0}
            style={styles.results}
            contentContainerStyle={styles.rows}
          >
            {ORDER.flatMap(having).map((result) => (
              <Result key={result.id} {...result} />
            ))}
          </ScrollView>
        </View>
      ) : null}
      {working > 0 ? (
        <ActionButton
          large
          kind="secondary"
          icon="pause"
          label="Pause all"
          disabled={!live}
          busy={having('pending').length > 0}
          onPress={onPause}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  results: { maxHeight: 180 },
  rows: { gap: 4 },
});
