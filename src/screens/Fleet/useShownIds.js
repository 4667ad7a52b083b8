import { useMemo } from 'react';
import { useAppState } from '../../hooks/useApp.js';
import { selectNeedyIds, selectSearchTexts } from './survey.js';

/** The machines that match `query`: those that need a person first, then the rest by name. */
export function useShownIds(query) {
  const sought = query.trim().toLowerCase();
  const byName = useAppState((state) => state.machineIds);
  const needy = useAppState(selectNeedyIds);
  const texts = useAppState((state) => (sought ? selectSearchTexts(state) : null));

  return useMemo(
    () => [...new Set([...needy, ...byName])].filter((id) => !texts || texts[id].includes(sought)),
    [needy, byName, texts, sought],
  );
}
