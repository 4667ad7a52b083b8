import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import PickerField from '../../components/PickerField.jsx';
import { GAP } from '../../constants/layout.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { choicesIn } from './logbook.js';

export default memo(function LogbookFilters({ entries, filter, onChange }) {
  const wide = useIsWide();
  const { machines, fields, days } = useMemo(() => choicesIn(entries), [entries]);
  const picker = (key, label, anyLabel, options) => (
    <PickerField
      label={label}
      value={filter[key]}
      options={[{ value: '', label: anyLabel }, ...options]}
      onChange={(value) => onChange({ ...filter, [key]: value })}
      style={wide ? styles.quarter : styles.half}
    />
  );

  return (
    <View style={styles.grid}>
      {picker('machineId', 'Machine', 'All machines', machines)}
      {picker('fieldId', 'Field', 'All fields', fields)}
      {picker('from', 'From', 'Any date', days)}
      {picker('to', 'To', 'Any date', days)}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, rowGap: 8 },
  half: { flexGrow: 1, width: '40%' },
  quarter: { flex: 1 },
});
