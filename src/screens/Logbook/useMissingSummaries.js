import { useEffect, useState } from 'react';
import { useActions, useAppState } from '../../hooks/useApp.js';

/** Has the server measure, one by one, the missions that it has not yet got round to. */
export function useMissingSummaries(entries) {
  const { loadReport } = useActions();
  const online = useAppState((state) => state.link === 'live');
  const [failed, setFailed] = useState([]);
  const nextId = online
    ? entries.find(({ id, summary }) => !summary && !failed.includes(id))?.id
    : undefined;

  useEffect(() => {
    if (nextId) loadReport(nextId).catch(() => setFailed((ids) => [...ids, nextId]));
  }, [loadReport, nextId]);

  return { measuring: Boolean(nextId) };
}
