import { FlashList } from '@shopify/flash-list';
import { whyNotDeletable } from '@swathline/domain/missionStates.js';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton.jsx';
import DeleteMissionDialog from '../../components/DeleteMissionDialog.jsx';
import Notice from '../../components/Notice.jsx';
import Screen from '../../components/Screen.jsx';
import { COLUMN, GAP, PADDING } from '../../constants/layout.js';
import { useActions, useAppState } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCanControl } from '../../hooks/useRole.js';
import ImportResult from './ImportResult.jsx';
import MissionFilters from './MissionFilters.jsx';
import MissionRow from './MissionRow.jsx';
import NoMissions from './NoMissions.jsx';
import { useMissionList } from './useMissionList.js';

// New missions go on top, and holding the old rows still would hide them.
const SHOW_NEW_ROWS = { disabled: true };

export default function MachineMissions({ machineId }) {
  const { importTasks } = useActions();
  const canControl = useCanControl();
  const online = useAppState((state) => state.link === 'live');
  const currentMissionId = useAppState((state) => state.machines[machineId]?.currentMissionId);
  const [filter, setFilter] = useState('all');
  const [deleting, setDeleting] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const missions = useMissionList(machineId, filter);
  const importing = useAsyncAction(() => importTasks(machineId));
  const list = useRef(null);

  function show(chosen) {
    setFilter(chosen);
    list.current?.scrollToTop();
  }

  async function importNow() {
    setRefusal(null);
    if (await importing.run()) show('all');
  }

  function askToDelete(mission) {
    const reason =
      whyNotDeletable(mission, { currentMissionId }) ??
      (online ? null : 'Reconnect to delete a mission.');
    setRefusal(reason);
    if (!reason) setDeleting(mission);
  }

  const footer = canControl && (
    <ActionButton
      large
      icon="cloud-download"
      label="Import"
      busy={importing.busy}
      disabled={!online}
      onPress={importNow}
    />
  );

  return (
    <Screen scroll={false} footer={footer}>
      <View style={COLUMN}>
        <MissionFilters value={filter} onChange={show} />
        {refusal ? (
          <Notice
            tone="warning"
            message={refusal}
            onDismiss={() => setRefusal(null)}
            style={styles.notice}
          />
        ) : null}
        {importing.error ? (
          <Notice
            tone="fault"
            title="Import failed"
            message={importing.error}
            onDismiss={importing.reset}
            style={styles.notice}
          />
        ) : null}
        {importing.result ? (
          <ImportResult {...importing.result} onDismiss={importing.reset} style={styles.notice} />
        ) : null}
      </View>
      {missions.length === 0 ? (
        <NoMissions filter={filter} onShowAll={() => show('all')} />
      ) : (
        <FlashList
          ref={list}
          data={missions}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={SHOW_NEW_ROWS}
          renderItem={({ item }) => (
            <MissionRow mission={item} onDelete={canControl ? askToDelete : null} />
          )}
        />
      )}
      {deleting && canControl ? (
        <DeleteMissionDialog mission={deleting} onClose={() => setDeleting(null)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: PADDING, marginBottom: GAP } });
