import { isRead } from '@swathline/domain/alerts.js';
import { useMemo } from 'react';
import { useAppState } from './useApp.js';

export function useUnreadCount() {
  const alerts = useAppState((state) => state.alerts);
  const reads = useAppState((state) => state.reads);
  return useMemo(
    () => Object.values(alerts).filter((alert) => !isRead(alert, reads)).length,
    [alerts, reads],
  );
}
