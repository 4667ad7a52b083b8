import { ScrollView, StyleSheet } from 'react-native';
import FilterChips from '../../components/FilterChips.jsx';
import { PADDING } from '../../constants/layout.js';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'ready', label: 'Ready' },
  { value: 'running', label: 'Running' },
  { value: 'finished', label: 'Finished' },
  { value: 'failed', label: 'Failed' },
];

export default function MissionFilters({ value, onChange }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <FilterChips
        label="Show missions"
        value={value}
        options={FILTERS}
        onChange={onChange}
        style={styles.chips}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'nowrap', paddingHorizontal: PADDING, paddingVertical: 6 },
});
