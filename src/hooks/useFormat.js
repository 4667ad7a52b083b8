import { measuresIn } from '../utils/units.js';
import { useAppState } from './useApp.js';

const MEASURES = { metric: measuresIn('metric'), imperial: measuresIn('imperial') };

/** Measures in the user's units: `format.speed(7.5)` is "7.5 km/h" or "4.7 mph". */
export const useFormat = () => MEASURES[useAppState((state) => state.prefs.units)];
