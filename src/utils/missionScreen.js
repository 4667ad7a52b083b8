import { isActive, isEnded } from '@swathline/domain/missionStates.js';

/** The screen that shows a mission in this state. */
export function missionScreen(state) {
  if (isActive(state)) return 'Live';
  return isEnded(state) ? 'Report' : 'Configure';
}
