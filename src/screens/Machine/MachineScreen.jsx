import ActionButton from '../../components/ActionButton.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import RecordGate from '../../components/RecordGate.jsx';
import Screen from '../../components/Screen.jsx';
import MachineOverview from './MachineOverview.jsx';

export default function MachineScreen({ navigation, route }) {
  const { machineId } = route.params;
  const leadsTo = (name) => ({
    label: name,
    onPress: () => navigation.navigate(name, { machineId }),
  });
  const footer = (
    <ButtonRow>
      <ActionButton large kind="secondary" icon="videocam" {...leadsTo('Cameras')} />
      <ActionButton large icon="list" {...leadsTo('Missions')} />
    </ButtonRow>
  );

  return (
    <RecordGate kind="machine" id={machineId}>
      <Screen scroll={false} stopMachineId={machineId} footer={footer}>
        <MachineOverview key={machineId} machineId={machineId} navigation={navigation} />
      </Screen>
    </RecordGate>
  );
}
