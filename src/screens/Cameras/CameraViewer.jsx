import { useState } from 'react';
import CameraFeed from '../../components/camera/CameraFeed.jsx';
import Card from '../../components/Card.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import FilterChips from '../../components/FilterChips.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import { useActions, useAppState } from '../../hooks/useApp.js';

export default function CameraViewer({ machineId }) {
  const { setPrefs } = useActions();
  const cameras = useAppState((state) => state.machines[machineId]?.cameras);
  const lowBandwidth = useAppState((state) => state.prefs.lowBandwidth);
  const [chosenId, setChosenId] = useState(null);
  const camera = cameras.find(({ id }) => id === chosenId) ?? cameras[0];

  if (!camera) {
    return (
      <EmptyState
        icon="videocam-off"
        title="This machine has no cameras"
        message="A kit names its cameras when it is paired. After fitting one, a manager can renew the kit's secret to add it."
      />
    );
  }

  return (
    <>
      <FilterChips
        label="Camera"
        value={camera.id}
        options={cameras.map(({ id, label }) => ({ value: id, label }))}
        onChange={setChosenId}
      />
      <CameraFeed camera={camera} />
      <Card>
        <SwitchRow
          icon="cellular"
          label="Low-bandwidth mode"
          detail="A snapshot every 2 s instead of video"
          value={lowBandwidth}
          onChange={(on) => setPrefs({ lowBandwidth: on })}
        />
      </Card>
    </>
  );
}
