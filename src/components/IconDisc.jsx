import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONE_ICONS } from '../constants/labels.js';
import Icon from './Icon.jsx';

export default function IconDisc({ tone = 'info', icon = TONE_ICONS[tone], size = 40, solid }) {
  const shades = useTheme().tones[tone];
  const [ground, ink] = solid ? [shades.solid, shades.onSolid] : [shades.soft, shades.onSoft];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: ground }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
