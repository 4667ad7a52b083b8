import { useWindowDimensions } from 'react-native';
import { TABLET_WIDTH } from '../constants/layout.js';

export const useIsWide = () => useWindowDimensions().width >= TABLET_WIDTH;
