import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import FieldMap from '../../components/map/FieldMap.jsx';
import { useAppState } from '../../hooks/useApp.js';
import { selectMarkers } from './survey.js';
import { useWorkedFields } from './useWorkedFields.js';

export default function FleetMap({ ids, navigation }) {
  const markers = useAppState(selectMarkers);
  const fields = useWorkedFields();
  const shown = useMemo(() => {
    const wanted = new Set(ids);
    return markers.filter(({ id }) => wanted.has(id));
  }, [markers, ids]);
  const open = useCallback(
    (machineId) => navigation.navigate('Machine', { machineId }),
    [navigation],
  );

  return (
    <FieldMap follow boundary={fields} machines={shown} onPressMachine={open} style={styles.map} />
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
