import { Platform } from 'react-native';

// In a browser the stack gives a covered screen no size, so its list would lose its place and then
// mount every row. Under a transparent screen it keeps its size, and only has to be made invisible.
const inBrowser = Platform.OS === 'web';

export const PRESENTATION = inBrowser ? 'transparentModal' : 'card';
export const COVERED = inBrowser && { visibility: 'hidden' };
