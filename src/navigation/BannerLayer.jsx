import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AlertBanner from '../components/alerts/AlertBanner.jsx';
import { HEADER_HEIGHT } from '../constants/layout.js';

/** Begins below the header, which must go on naming the machine that the controls belong to. */
export default function BannerLayer() {
  const navigation = useNavigation();
  return (
    <View style={styles.layer}>
      <AlertBanner onOpen={({ machineId }) => navigation.navigate('Machine', { machineId })} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
});
