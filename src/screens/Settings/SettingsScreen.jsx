import Screen from '../../components/Screen.jsx';
import AccountCard from './AccountCard.jsx';
import AlertSettings from './AlertSettings.jsx';
import DisplaySettings from './DisplaySettings.jsx';
import FarmCard from './FarmCard.jsx';
import SignOut from './SignOut.jsx';

export default function SettingsScreen() {
  return (
    <Screen>
      <AccountCard />
      <FarmCard />
      <AlertSettings />
      <DisplaySettings />
      <SignOut />
    </Screen>
  );
}
