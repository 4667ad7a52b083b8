import { canControl, canManage } from '@swathline/domain/access.js';
import { useAppState } from './useApp.js';

export const useCanControl = () => useAppState((state) => canControl(state.user));
export const useCanManage = () => useAppState((state) => canManage(state.user));
