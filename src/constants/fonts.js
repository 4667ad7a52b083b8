import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular/index.js';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold/index.js';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold/index.js';
import Ionicons from '@expo/vector-icons/Ionicons.js';

export const FONT_FILES = {
  IBMPlexSans_400Regular,
  IBMPlexSans_600SemiBold,
  IBMPlexSans_700Bold,
  ...Ionicons.font,
};

export const FONT = {
  regular: 'IBMPlexSans_400Regular',
  semiBold: 'IBMPlexSans_600SemiBold',
  bold: 'IBMPlexSans_700Bold',
};
