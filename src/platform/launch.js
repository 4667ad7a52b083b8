import { registerRootComponent } from 'expo';
import App from '../../App.js';
import AppFrame from '../components/AppFrame.jsx';
import SetupScreen from '../screens/Setup/SetupScreen.jsx';
import { readSettings } from '../services/settings.js';

/** Starts the app on one platform's services, or says which of this build's settings are wrong. */
export function launch(createServices) {
  const { settings, problems } = readSettings();
  const root = settings ? (
    <App services={createServices(settings)} />
  ) : (
    <AppFrame>
      <SetupScreen problems={problems} />
    </AppFrame>
  );
  registerRootComponent(() => root);
}
