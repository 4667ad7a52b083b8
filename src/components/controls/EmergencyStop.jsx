import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text, useTheme } from 'react-native-paper';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { CONTROL_TARGET, GAP, MAX_LABEL_SCALE, RADIUS } from '../../constants/layout.js';
import { useActions, useAppState } from '../../hooks/useApp.js';
import Icon from '../Icon.jsx';

const HOLD_MS = 1000;
// A gloved thumb in a moving cab wanders a long way in a second.
const MAX_DRIFT = 150;
// The fill tells how much longer to hold, so it runs even where motion is reduced.
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const READER_ACTIONS = [{ name: 'activate', label: 'Send Emergency Stop' }];

export default function EmergencyStop({ machineId, style }) {
  const { colors, tones } = useTheme();
  const { emergencyStop, prepareEmergencyStop } = useActions();
  const [heldId, setHeldId] = useState(null);
  // A hold stays with the machine it began on, whatever the screen shows by its end.
  const targetId = heldId ?? machineId;
  const name = useAppState((state) => state.machines[targetId]?.name ?? 'the machine');
  const sending = useAppState((state) => state.emergencyStops[targetId]?.status === 'pending');
  const held = useSharedValue(0);
  const fill = useAnimatedStyle(() => ({ transform: [{ scaleX: held.get() }] }));

  const send = () => emergencyStop(targetId);

  const hold = Gesture.LongPress()
    .withTestId('emergency-stop')
    .minDuration(HOLD_MS)
    .maxDistance(MAX_DRIFT)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onBegin(() => {
      setHeldId(machineId);
      held.set(withTiming(1, FILLING));
      prepareEmergencyStop();
    })
    .onStart(send)
    .onFinalize(() => {
      setHeldId(null);
      held.set(withTiming(0));
    });

  // A click that no pointer made comes from a keyboard or a switch, which cannot hold.
  function sendUnlessPointer({ nativeEvent }) {
    if (!nativeEvent.detail && !nativeEvent.pointerType) send();
  }

  const text = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_LABEL_SCALE,
    style: { color: tones.fault.onSolid },
  };

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        tabIndex={0}
        aria-label="Emergency Stop"
        accessibilityHint={`Stops ${name} at once`}
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={send}
        onAccessibilityTap={send}
        onClick={sendUnlessPointer}
        style={[style, styles.button, { backgroundColor: tones.fault.solid }]}
      >
        <Animated.View style={[styles.fill, { backgroundColor: colors.holdFill }, fill]} />
        <Icon name="hand-left" size={28} color={tones.fault.onSolid} />
        <View style={styles.words}>
          <Text variant="titleLarge" {...text}>
            Emergency Stop
          </Text>
          <Text variant="labelSmall" {...text}>
            {sending ? 'Sending by every path…' : `Hold 1 s to stop ${name}`}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    minHeight: CONTROL_TARGET + 4,
    paddingHorizontal: GAP,
    borderRadius: RADIUS,
    overflow: 'hidden',
    cursor: 'pointer',
  },
  fill: { position: 'absolute', inset: 0, transformOrigin: 'left' },
  words: { flexShrink: 1 },
});
