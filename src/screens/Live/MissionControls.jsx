import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton.jsx';
import CommandNotice from '../../components/controls/CommandNotice.jsx';
import { COMMAND_LABELS } from '../../constants/labels.js';
import { useActions } from '../../hooks/useApp.js';
import { useIsReachable, useLastCommand } from '../../hooks/useMachine.js';
import Question from './Question.jsx';
import ResumeQuestion from './ResumeQuestion.jsx';

export default function MissionControls({ mission, machine }) {
  const { sendCommand } = useActions();
  const reachable = useIsReachable(machine.id);
  const command = useLastCommand(mission);
  const [asked, setAsked] = useState(null);

  const { stopCount } = machine;
  const paused = mission.state === 'paused';
  const pending = command?.status === 'pending' ? command.kind : null;
  const close = () => setAsked(null);

  function send(kind, seen) {
    close();
    sendCommand(machine.id, kind, { missionId: mission.id, ...seen });
  }

  // Any stop since the question was put withdraws it: the answer would be about an older moment.
  if (asked?.kind === 'resume' && asked.stopCount === stopCount && paused) {
    return (
      <ResumeQuestion
        mission={mission}
        machine={machine}
        reachable={reachable}
        onConfirm={() => send('resume', { hash: mission.hash, stopCount })}
        onCancel={close}
      />
    );
  }

  if (asked?.kind === 'stop') {
    return (
      <Question
        title="Stop this mission?"
        detail="What is left can be continued as a new one."
        confirm={{
          label: 'Stop mission',
          kind: 'danger',
          disabled: !reachable,
          onPress: () => send('stop'),
        }}
        onCancel={close}
      />
    );
  }

  const control = (kind, allowed) => ({
    ...COMMAND_LABELS[kind],
    large: true,
    compact: true,
    busy: pending === kind,
    disabled: !reachable || !allowed,
    onPress: () => (kind === 'pause' ? send(kind) : setAsked({ kind, stopCount })),
    style: styles.button,
  });

  // Resume sits where Cancel will appear, so that a double tap cannot move the machine.
  return (
    <>
      <CommandNotice mission={mission} />
      <View style={styles.row}>
        <ActionButton {...control('resume', paused && !pending)} />
        <ActionButton {...control('pause', !paused || pending === 'resume')} />
        <ActionButton kind="secondary" {...control('stop', true)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
