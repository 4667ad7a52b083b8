import { canContinue, isEnded } from '@swathline/domain/missionStates.js';
import { useState } from 'react';
import ActionButton from '../../components/ActionButton.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import { useAppState } from '../../hooks/useApp.js';
import NextRunDialog from './NextRunDialog.jsx';

const AGAIN = {
  title: 'Run again',
  message: 'A new mission gets the same route and settings. You check them before it starts.',
  remaining: false,
};
const REMAINING = {
  title: 'Continue remaining',
  message:
    'A new mission gets the part of the route that was not worked. You check it before it starts.',
  remaining: true,
};

export default function NextRunButtons({ mission }) {
  const online = useAppState((state) => state.link === 'live');
  const [chosen, setChosen] = useState(null);
  const runs = canContinue(mission.state) ? [AGAIN, REMAINING] : [AGAIN];

  return (
    <>
      <ButtonRow>
        {runs.map((run) => (
          <ActionButton
            key={run.title}
            large
            kind={run === runs.at(-1) ? 'primary' : 'secondary'}
            label={run.title}
            disabled={!online || !isEnded(mission.state)}
            onPress={() => setChosen(run)}
          />
        ))}
      </ButtonRow>
      {chosen ? (
        <NextRunDialog {...chosen} mission={mission} onClose={() => setChosen(null)} />
      ) : null}
    </>
  );
}
