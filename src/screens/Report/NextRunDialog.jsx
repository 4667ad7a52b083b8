import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import PickerField from '../../components/PickerField.jsx';
import { useActions, useAppState } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

/** Asks which machine takes a copy of the mission, or of what is `remaining`, and opens the copy. */
export default function NextRunDialog({ mission, title, message, remaining, onClose }) {
  const navigation = useNavigation();
  const { copyMission } = useActions();
  const ids = useAppState((state) => state.machineIds);
  const names = useAppState(
    useShallow((state) => state.machineIds.map((id) => state.machines[id].name)),
  );
  const [picked, pick] = useState(mission.machineId);
  const machineId = ids.includes(picked) ? picked : null;

  const { run, busy, error } = useAsyncAction(async () => {
    const copy = await copyMission({ missionId: mission.id, machineId, remaining });
    onClose();
    navigation.navigate('Configure', { missionId: copy.id });
  });

  return (
    <ConfirmDialog
      title={title}
      message={message}
      error={error}
      confirm={{ label: 'Create', busy, disabled: !machineId, onPress: run }}
      onCancel={onClose}
    >
      <PickerField
        label="Machine"
        placeholder="Choose a machine"
        value={machineId}
        options={ids.map((value, index) => ({ value, label: names[index] }))}
        onChange={pick}
      />
    </ConfirmDialog>
  );
}
