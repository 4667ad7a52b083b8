import { SYSTEM_LABELS } from '../constants/labels.js';
import AlertsScreen from '../screens/Alerts/AlertsScreen.jsx';
import CamerasScreen from '../screens/Cameras/CamerasScreen.jsx';
import ConfigureScreen from '../screens/Configure/ConfigureScreen.jsx';
import ImplementsScreen from '../screens/Equipment/ImplementsScreen.jsx';
import MachinesScreen from '../screens/Equipment/MachinesScreen.jsx';
import FleetActions from '../screens/Fleet/FleetActions.jsx';
import FleetScreen from '../screens/Fleet/FleetScreen.jsx';
import LiveMissionScreen from '../screens/Live/LiveMissionScreen.jsx';
import LogbookScreen from '../screens/Logbook/LogbookScreen.jsx';
import MachineScreen from '../screens/Machine/MachineScreen.jsx';
import SystemScreen from '../screens/Machine/SystemScreen.jsx';
import MissionsScreen from '../screens/Missions/MissionsScreen.jsx';
import PreStartScreen from '../screens/PreStart/PreStartScreen.jsx';
import ReportScreen from '../screens/Report/ReportScreen.jsx';
import SettingsScreen from '../screens/Settings/SettingsScreen.jsx';
import MemberScreen from '../screens/Team/MemberScreen.jsx';
import TeamScreen from '../screens/Team/TeamScreen.jsx';

const titled = (component, path, title) => ({ component, path, options: { title } });

const ofMachine = (component, path, title) => ({
  ...titled(component, `machines/:machineId/${path}`, title),
  parent: 'Machine',
});

const ofMission = (component, path, title) =>
  titled(component, `missions/:missionId/${path}`, title);

const forManagers = (component, path, title, parent = 'Settings') => ({
  ...titled(component, `settings/${path}`, title),
  parent,
  managersOnly: true,
});

/** The signed-in screens. `parent` is where Back leads when one was opened by its address. */
export const ROUTES = {
  Fleet: {
    component: FleetScreen,
    path: '',
    options: { title: 'Fleet', headerRight: () => <FleetActions /> },
  },
  Machine: titled(MachineScreen, 'machines/:machineId', 'Machine'),
  System: {
    ...ofMachine(SystemScreen, 'systems/:system'),
    options: ({ route }) => ({ title: SYSTEM_LABELS[route.params.system]?.label ?? 'System' }),
  },
  Cameras: ofMachine(CamerasScreen, 'cameras', 'Cameras'),
  Missions: ofMachine(MissionsScreen, 'missions', 'Missions'),
  Configure: ofMission(ConfigureScreen, 'configure', 'Configure mission'),
  PreStart: ofMission(PreStartScreen, 'pre-start/:hash', 'Pre-start checklist'),
  Live: ofMission(LiveMissionScreen, 'live', 'Live mission'),
  Report: ofMission(ReportScreen, 'report', 'Work report'),
  Logbook: titled(LogbookScreen, 'logbook', 'Logbook'),
  Alerts: titled(AlertsScreen, 'alerts', 'Alerts'),
  Settings: titled(SettingsScreen, 'settings', 'Settings'),
  Team: forManagers(TeamScreen, 'team', 'Team'),
  Member: forManagers(MemberScreen, 'team/member/:memberId?', 'Team member', 'Team'),
  Machines: forManagers(MachinesScreen, 'machines', 'Machines'),
  Implements: forManagers(ImplementsScreen, 'implements', 'Implements'),
};
