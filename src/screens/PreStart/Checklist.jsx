import { blockingChecks, machineChecks, operatorDistance } from '@swathline/domain/checklist.js';
import { isEditable } from '@swathline/domain/missionStates.js';
import { useEffect, useState } from 'react';
import ActionButton from '../../components/ActionButton.jsx';
import CheckRow from '../../components/CheckRow.jsx';
import ConnectionNotice from '../../components/ConnectionNotice.jsx';
import CommandNotice from '../../components/controls/CommandNotice.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import FuelForecast from '../../components/FuelForecast.jsx';
import Notice from '../../components/Notice.jsx';
import Screen from '../../components/Screen.jsx';
import { useActions } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsReachable, useLastCommand } from '../../hooks/useMachine.js';
import { useNow } from '../../hooks/useNow.js';
import { useOperatorFix } from '../../hooks/useOperatorFix.js';
import { useCanControl } from '../../hooks/useRole.js';
import CheckResults from './CheckResults.jsx';
import { distanceCheck } from './distanceCheck.js';
import PlanSummary from './PlanSummary.jsx';
import Verdict from './Verdict.jsx';

/** Back from Live mission leads to the machine, not through the steps that started it. */
function showLive(navigation, machineId, missionId) {
  navigation.reset({
    ...navigation.getState(),
    index: 2,
    routes: [
      { name: 'Fleet' },
      { name: 'Machine', params: { machineId } },
      { name: 'Live', params: { missionId } },
    ],
  });
}

/** `hash` names the route and settings that the operator chose to start. */
export default function Checklist({ mission, machine, hash, navigation }) {
  const { sendCommand } = useActions();
  const now = useNow();
  const format = useFormat();
  const canControl = useCanControl();
  const reachable = useIsReachable(machine.id);
  const command = useLastCommand(mission);
  const distance = operatorDistance(useOperatorFix(), machine);
  // The confirmation holds for one attempt, and lapses if anyone stops the machine meanwhile.
  const [confirmedAtStop, setConfirmedAtStop] = useState(null);

  const confirmed = confirmedAtStop === machine.stopCount;
  const started = !isEditable(mission.state);
  const startedHere = started && ['acked', 'timeout'].includes(command?.status);
  const sending = command?.status === 'pending';
  const changed = mission.hash !== hash || mission.state === 'draft';
  const checks = machineChecks({ machine, mission, now });
  const clearance = distanceCheck(distance, confirmed, format);
  const ready = reachable && !changed && blockingChecks([...checks, clearance]).length === 0;

  useEffect(() => {
    if (startedHere) showLive(navigation, machine.id, mission.id);
  }, [startedHere, navigation, machine.id, mission.id]);

  useEffect(() => navigation.addListener('blur', () => setConfirmedAtStop(null)), [navigation]);

  async function start() {
    const { stopCount } = machine;
    await sendCommand(machine.id, 'start', { missionId: mission.id, hash, stopCount });
    setConfirmedAtStop(null);
  }

  if (started && !sending && !startedHere) {
    return (
      <Screen stopMachineId={machine.id}>
        <EmptyState
          icon="play"
          title={`${machine.startedBy ?? 'Someone'} has already started this mission`}
          action={{
            label: 'Watch live',
            onPress: () => showLive(navigation, machine.id, mission.id),
          }}
        />
      </Screen>
    );
  }

  const footer = canControl && (
    <>
      <CommandNotice mission={mission} />
      {distance.verdict === 'clear' ? null : (
        <CheckRow
          label="Everyone is clear of the machine"
          value={confirmed}
          disabled={sending}
          onChange={(clear) => setConfirmedAtStop(clear ? machine.stopCount : null)}
        />
      )}
      <ActionButton
        large
        icon="play"
        label="Start"
        busy={sending}
        disabled={!ready}
        onPress={start}
      />
    </>
  );

  return (
    <Screen stopMachineId={machine.id} footer={footer}>
      <ConnectionNotice machine={machine} />
      {changed ? (
        <Notice
          tone="warning"
          title={`${mission.savedBy ?? 'The planner'} has changed this mission`}
          message="It is no longer what you chose to start."
          action={{
            label: 'Review settings',
            onPress: () => navigation.popTo('Configure', { missionId: mission.id }),
          }}
        />
      ) : (
        <Verdict checks={checks} clearance={clearance} reachable={reachable} />
      )}
      <CheckResults checks={checks.filter(({ result }) => result !== 'pass')} />
      <FuelForecast mission={mission} machine={machine} />
      {changed ? null : <PlanSummary mission={mission} />}
      <CheckResults
        title="Checks"
        checks={[clearance, ...checks.filter(({ result }) => result === 'pass')]}
      />
    </Screen>
  );
}
