import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, Vibration, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { ALERT_TYPE_LABELS, SEVERITY_LABELS } from '../../constants/labels.js';
import { COLUMN, GAP, MAX_LABEL_SCALE, PADDING, RADIUS } from '../../constants/layout.js';
import { useActions, useAppState } from '../../hooks/useApp.js';
import Icon from '../Icon.jsx';
import IconAction from '../IconAction.jsx';

const SHOWN_FOR_MS = { info: 6000, warning: 8000, critical: 15_000 };
// Alternately still and shaking, in ms.
const BUZZ = { info: [0, 200], warning: [0, 400], critical: [0, 400, 200, 400, 200, 400] };

// The banner moves from header to header as screens change, and should buzz only on the first.
const announced = new WeakSet();

function callAttention(alert) {
  if (announced.has(alert)) return;
  announced.add(alert);
  AccessibilityInfo.announceForAccessibility(`${alert.machineName}: ${alert.text}`);
  // A browser refuses to vibrate, with an error, until its page has been touched.
  if (globalThis.navigator?.userActivation?.hasBeenActive !== false) {
    Vibration.vibrate(BUZZ[alert.severity]);
  }
}

/** The newest alert, for a few seconds. */
export default function AlertBanner({ onOpen }) {
  const { tones } = useTheme();
  const { dismissBanner } = useActions();
  const alert = useAppState((state) => state.banner);

  useEffect(() => {
    if (!alert) return undefined;
    callAttention(alert);
    const timer = setTimeout(dismissBanner, SHOWN_FOR_MS[alert.severity]);
    return () => clearTimeout(timer);
  }, [alert, dismissBanner]);

  function open() {
    dismissBanner();
    onOpen(alert);
  }

  if (!alert) return null;

  const severity = SEVERITY_LABELS[alert.severity];
  const { soft, onSoft } = tones[severity.tone];

  return (
    <View style={styles.slot}>
      <View role="alert" aria-label="New alert" style={[styles.banner, { backgroundColor: soft }]}>
        <Pressable
          role="button"
          accessibilityHint="Opens the machine"
          onPress={open}
          style={({ pressed }) => [styles.body, pressed && styles.pressed]}
        >
          <Icon name={ALERT_TYPE_LABELS[alert.type].icon} size={24} color={onSoft} />
          <View style={styles.words}>
            <Text
              variant="labelMedium"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={{ color: onSoft }}
            >
              {severity.label} · {alert.machineName}
            </Text>
            <Text variant="bodyMedium" numberOfLines={2} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {alert.text}
            </Text>
          </View>
        </Pressable>
        <IconAction icon="close" label="Dismiss alert" color={onSoft} onPress={dismissBanner} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { ...COLUMN, paddingHorizontal: PADDING, paddingBottom: 8 },
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: GAP,
    paddingVertical: 8,
  },
  pressed: { opacity: 0.6 },
  words: { flex: 1 },
});
