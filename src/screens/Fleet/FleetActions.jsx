import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import IconAction from '../../components/IconAction.jsx';
import { useUnreadCount } from '../../hooks/useUnreadCount.js';

export default function FleetActions() {
  const { colors, tones } = useTheme();
  const navigation = useNavigation();
  const unread = useUnreadCount();
  const leadsTo = (name) => ({
    label: name,
    color: colors.onHeader,
    onPress: () => navigation.navigate(name),
  });
  const { solid, onSolid } = tones.warning;

  return (
    <View style={styles.row}>
      <IconAction icon="book-outline" {...leadsTo('Logbook')} />
      <View>
        <IconAction
          icon="notifications-outline"
          {...leadsTo('Alerts')}
          label={unread ? `Alerts, ${unread} unread` : 'Alerts'}
        />
        {unread ? (
          <Text
            aria-hidden
            variant="labelSmall"
            allowFontScaling={false}
            style={[styles.count, { backgroundColor: solid, color: onSolid }]}
          >
            {unread > 99 ? '99+' : unread}
          </Text>
        ) : null}
      </View>
      <IconAction icon="settings-outline" {...leadsTo('Settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  count: {
    position: 'absolute',
    top: 4,
    left: 25,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    overflow: 'hidden',
    lineHeight: 18,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
