import { useEffect, useReducer, useState } from 'react';
import { useActions, useAppState } from '../../hooks/useApp.js';

/** A mission's report, fetched again when late points renew it or the phone is back online. */
export function useReport({ id, updatedAt }) {
  const { loadReport } = useActions();
  const online = useAppState((state) => state.link === 'live');
  const [attempt, retry] = useReducer((count) => count + 1, 0);
  const [report, setReport] = useState(null);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    let wanted = true;
    loadReport(id).then(
      (loaded) => wanted && setReport(loaded),
      ({ message }) => wanted && setFailure({ attempt, message }),
    );
    return () => {
      wanted = false;
    };
  }, [loadReport, id, updatedAt, online, attempt]);

  return { report, error: failure?.attempt === attempt ? failure.message : null, retry };
}
