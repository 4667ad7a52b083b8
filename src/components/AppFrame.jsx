import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_FILES } from '../constants/fonts.js';
import { lightTheme, nightTheme } from '../constants/theme.js';
import Icon from './Icon.jsx';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

SplashScreen.preventAutoHideAsync();

/** Fonts, theme, gestures and safe areas. The splash stays up until they and `ready` allow. */
export default function AppFrame({ theme = 'system', ready = true, children }) {
  const systemTheme = useColorScheme();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const shown = ready && (fontsLoaded || Boolean(fontError));
  const dark = (theme === 'system' ? systemTheme : theme) === 'dark';

  useEffect(() => {
    if (shown) SplashScreen.hide();
  }, [shown]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={dark ? nightTheme : lightTheme} settings={PAPER_SETTINGS}>
          <StatusBar style="light" />
          {shown ? children : null}
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
