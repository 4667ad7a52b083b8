import { isEnded } from '@swathline/domain/missionStates.js';
import { useState } from 'react';
import ActionButton from '../../components/ActionButton.jsx';
import { useAppState } from '../../hooks/useApp.js';
import NextRunDialog from './NextRunDialog.jsx';

const AGAIN = {
  icon: 'repeat',
  title: 'Run again',
  message: 'A new mission gets the same route and settings. You check them before it starts.',
};
const CONTINUE = {
  icon: 'play-forward',
  title: 'Continue remaining',
  message:
    'A new mission gets the part of the route that was not worked. You check it before it starts.',
};

export default function NextRunButton({ mission, remaining, ...look }) {
  const online = useAppState((state) => state.link === 'live');
  const [asking, setAsking] = useState(false);
  const { icon, title, message } = remaining ? CONTINUE : AGAIN;

  return (
    <>
      <ActionButton
        {...look}
        icon={icon}
        label={title}
        disabled={!online || !isEnded(mission.state)}
        onPress={() => setAsking(true)}
      />
      {asking ? (
        <NextRunDialog
          mission={mission}
          remaining={remaining}
          title={title}
          message={message}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}
