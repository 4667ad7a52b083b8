import { useState } from 'react';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import NameDialog from '../../components/NameDialog.jsx';
import { useActions, useAppState } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import MachineId from './MachineId.jsx';
import PairingCode from './PairingCode.jsx';

/** Pairs a new machine, or gives the kit of `machine` a new secret. */
export default function PairingDialog({ machine, onClose }) {
  const { createPairingCode } = useActions();
  const [pairing, setPairing] = useState(null);
  const step = useAppState(({ machines, now }) => {
    if (!pairing) return machine ? 'renewing' : 'naming';
    if (machines[pairing.machineId]?.pairedAt > (machine?.pairedAt ?? 0)) return 'paired';
    return now < pairing.expiresAt ? 'waiting' : 'expired';
  });
  const name = machine?.name ?? pairing?.name;

  async function makeCode(forName) {
    const made = await createPairingCode(machine ? { machineId: machine.id } : { name: forName });
    setPairing({ ...made, name: forName });
  }
  const another = useAsyncAction(() => makeCode(name));
  const confirm = { label: 'Get a code', busy: another.busy, onPress: another.run };

  if (step === 'naming') {
    return (
      <NameDialog
        title="Pair a machine"
        message="Give it the name that your team knows it by."
        label="Machine name"
        saveLabel={confirm.label}
        onSave={makeCode}
        staysOpen
        onClose={onClose}
      />
    );
  }

  const dialog = {
    renewing: {
      title: `Renew the secret of ${name}?`,
      message: 'You get a code to type into the kit. The old secret works until the code is used.',
      confirm,
    },
    waiting: {
      title: 'Type this code into the kit',
      children: <PairingCode {...pairing} />,
      cancelLabel: 'Close',
    },
    expired: {
      title: 'The code has expired',
      message: `No kit used it in time. Check that ${name} is switched on and has a connection.`,
      confirm,
    },
    paired: {
      title: `${name} is paired`,
      message: machine ? 'Its old secret no longer works.' : 'It now appears in Fleet.',
      children: <MachineId id={pairing?.machineId} />,
      cancelLabel: 'Done',
    },
  }[step];

  return <ConfirmDialog error={another.error} onCancel={onClose} {...dialog} />;
}
