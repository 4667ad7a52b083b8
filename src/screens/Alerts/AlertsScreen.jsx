import AlertList from '../../components/alerts/AlertList.jsx';
import Screen from '../../components/Screen.jsx';

export default function AlertsScreen() {
  return (
    <Screen scroll={false}>
      <AlertList />
    </Screen>
  );
}
