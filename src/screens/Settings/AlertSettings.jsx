import { ALERT_TYPES } from '@swathline/domain/alerts.js';
import { Linking } from 'react-native';
import Card from '../../components/Card.jsx';
import MutedText from '../../components/MutedText.jsx';
import Notice from '../../components/Notice.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import { ALERT_TYPE_LABELS } from '../../constants/labels.js';
import { useActions, useAppState } from '../../hooks/useApp.js';

const PUSH_HINTS = {
  denied: {
    tone: 'warning',
    title: 'Notifications are turned off',
    message:
      'Alerts still appear in the app. Allow notifications on this device to get them while the app is closed.',
    // A browser has no settings that a page can open.
    action: Linking.openSettings && {
      label: 'Open phone settings',
      onPress: () => Linking.openSettings(),
    },
  },
  none: {
    title: 'Push notifications are not set up',
    message:
      'Keep Swathline open while a machine works: an alert then shows a banner and vibrates.',
  },
};

export default function AlertSettings() {
  const { setPrefs } = useActions();
  const enabled = useAppState((state) => state.prefs.enabled);
  const hint = useAppState((state) => PUSH_HINTS[state.push]);

  return (
    <Card title="Notify me about">
      {hint && <Notice icon="notifications-off" {...hint} />}
      {ALERT_TYPES.map((type) => (
        <SwitchRow
          key={type}
          {...ALERT_TYPE_LABELS[type]}
          value={enabled[type]}
          onChange={(on) => setPrefs({ enabled: { ...enabled, [type]: on } })}
        />
      ))}
      <MutedText>
        A type that is switched off stays silent, but is still listed in Alerts.
      </MutedText>
    </Card>
  );
}
