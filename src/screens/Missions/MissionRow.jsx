import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from 'react-native-paper';
import Icon from '../../components/Icon.jsx';
import IconAction from '../../components/IconAction.jsx';
import { COLUMN, GAP, PADDING, RADIUS } from '../../constants/layout.js';
import { missionScreen } from '../../utils/missionScreen.js';
import MissionCard from './MissionCard.jsx';

/** A mission's card. With `onDelete`, a swipe to the left or its button asks to delete it. */
export default function MissionRow({ mission, onDelete }) {
  const navigation = useNavigation();
  const { colors, tones } = useTheme();
  const swipeable = useRef(null);
  // A browser ends every swipe with a click.
  const swiping = useRef(false);

  function open() {
    if (swiping.current) return;
    navigation.navigate(missionScreen(mission.state), { missionId: mission.id });
  }

  function finishSwipe() {
    swipeable.current?.close();
    onDelete(mission);
  }

  const bin = () => (
    <View style={[styles.bin, { backgroundColor: tones.fault.soft }]}>
      <Icon name="trash" size={24} color={tones.fault.onSoft} />
    </View>
  );

  return (
    <View style={styles.row}>
      <Swipeable
        ref={swipeable}
        enabled={Boolean(onDelete)}
        overshootRight={false}
        renderRightActions={bin}
        onSwipeableOpenStartDrag={() => (swiping.current = true)}
        onSwipeableClose={() => (swiping.current = false)}
        onSwipeableWillOpen={finishSwipe}
        containerStyle={styles.swipeable}
      >
        <MissionCard mission={mission} onPress={open} />
        {onDelete ? (
          <IconAction
            icon="trash-outline"
            label={`Delete ${mission.name}`}
            color={colors.onSurfaceVariant}
            onPress={() => onDelete(mission)}
            style={styles.delete}
          />
        ) : null}
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...COLUMN, paddingHorizontal: PADDING, paddingTop: 2, paddingBottom: GAP - 2 },
  swipeable: { overflow: 'visible' },
  bin: {
    width: 80,
    marginLeft: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  delete: { position: 'absolute', top: 4, right: 4 },
});
