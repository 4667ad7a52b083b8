import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import Notice from '../../components/Notice.jsx';
import { formatCount } from '../../utils/format.js';

const PAGE = 50;

function SkippedTask({ name, reason }) {
  return (
    <View style={styles.task}>
      <Text variant="labelMedium">{name}</Text>
      <Text variant="bodyMedium">{reason}</Text>
    </View>
  );
}

export default function ImportResult({ created, updated, known, skipped, onDismiss, style }) {
  const [listed, setListed] = useState(0);
  const counts = [
    `${created} new`,
    updated > 0 && `${updated} updated`,
    `${known} already known`,
    skipped.length > 0 && `${skipped.length} skipped`,
  ];
  const listMore = () => setListed(listed + PAGE);

  if (created + updated + known + skipped.length === 0) {
    return (
      <Notice
        title="The planner has no tasks for this machine"
        onDismiss={onDismiss}
        style={style}
      />
    );
  }
  return (
    <>
      <Notice
        tone={skipped.length > 0 ? 'warning' : 'ok'}
        title={counts.filter(Boolean).join(', ')}
        action={skipped.length > 1 && { label: `Show all ${skipped.length}`, onPress: listMore }}
        onDismiss={onDismiss}
        style={style}
      >
        {skipped.length > 0 ? <SkippedTask {...skipped[0]} /> : null}
      </Notice>
      {listed > 0 ? (
        <ConfirmDialog
          title={formatCount(skipped.length, 'skipped task')}
          confirm={listed < skipped.length && { label: 'Show more', onPress: listMore }}
          cancelLabel="Close"
          onCancel={() => setListed(0)}
        >
          {skipped.slice(0, listed).map((task, index) => (
            <SkippedTask key={index} {...task} />
          ))}
        </ConfirmDialog>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ task: { marginTop: 4 } });
