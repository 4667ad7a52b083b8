import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '../../components/Card.jsx';
import MissionBadge from '../../components/MissionBadge.jsx';
import MutedText from '../../components/MutedText.jsx';
import { useFormat } from '../../hooks/useFormat.js';
import { formatDateTime, formatDuration } from '../../utils/format.js';

export default memo(function LogbookEntry({ mission }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, name, machineName, fieldName, state, endedAt, summary } = mission;

  return (
    <Card onPress={() => navigation.navigate('Report', { missionId: id })} style={styles.card}>
      <View style={styles.top}>
        <Text variant="titleSmall" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <MissionBadge state={state} />
      </View>
      <MutedText numberOfLines={2}>
        {fieldName} · {machineName}
      </MutedText>
      <View style={styles.bottom}>
        <MutedText>{formatDateTime(endedAt)}</MutedText>
        <Text variant="labelMedium">
          {summary
            ? `${format.area(summary.netAreaHa)} · ${formatDuration(summary.workingMs)}`
            : 'Not yet measured'}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 4 },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  name: { flex: 1 },
  bottom: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
