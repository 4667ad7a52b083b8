import { useAppState } from './useApp.js';

/** Server time. It renders its component again every second. */
export const useNow = () => useAppState((state) => state.now);
