import { useState } from 'react';
import ManagedList from '../../components/ManagedList.jsx';
import NameDialog from '../../components/NameDialog.jsx';
import { useActions, useAppState } from '../../hooks/useApp.js';
import KitCard from './KitCard.jsx';
import NoEquipment from './NoEquipment.jsx';
import PairingDialog from './PairingDialog.jsx';
import UnpairDialog from './UnpairDialog.jsx';

export default function MachinesScreen() {
  const { renameMachine } = useActions();
  const machineIds = useAppState((state) => state.machineIds);
  const [{ job, machine }, setDialog] = useState({});
  const close = () => setDialog({});

  return (
    <ManagedList
      items={machineIds}
      idOf={(id) => id}
      renderCard={(id) => <KitCard id={id} onChoose={setDialog} />}
      whenEmpty={
        <NoEquipment
          things="machines"
          icon="hardware-chip"
          message="Make a pairing code here, then type it into the machine's autonomy kit."
        />
      }
      add={{ label: 'Pair a machine', onPress: () => setDialog({ job: 'pair' }) }}
    >
      {job === 'pair' && <PairingDialog machine={machine} onClose={close} />}
      {job === 'unpair' && <UnpairDialog machine={machine} onClose={close} />}
      {job === 'rename' && (
        <NameDialog
          title={`Rename ${machine.name}`}
          label="Machine name"
          name={machine.name}
          onSave={(name) => renameMachine(machine.id, name)}
          onClose={close}
        />
      )}
    </ManagedList>
  );
}
