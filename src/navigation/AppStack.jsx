import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';
import { useAppState } from '../hooks/useApp.js';
import { useCanManage } from '../hooks/useRole.js';
import SignInScreen from '../screens/SignIn/SignInScreen.jsx';
import { PRESENTATION } from './coveredScreens.js';
import { linking } from './linking.js';
import { ROUTES } from './routes.jsx';
import ScreenHeader from './ScreenHeader.jsx';
import ScreenScope from './ScreenScope.jsx';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  presentation: PRESENTATION,
  header: (props) => <ScreenHeader {...props} />,
};
const DOCUMENT_TITLE = { formatter: (options) => `${options?.title} · Swathline` };
const inScope = ({ children }) => <ScreenScope>{children}</ScreenScope>;

export default function AppStack() {
  const { colors, dark } = useTheme();
  const signedIn = useAppState((state) => state.session === 'signedIn');
  const canManage = useCanManage();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={inScope}>
        {signedIn ? (
          Object.entries(ROUTES)
            .filter(([, { managersOnly }]) => canManage || !managersOnly)
            .map(([name, { component, options }]) => (
              <Stack.Screen key={name} name={name} component={component} options={options} />
            ))
        ) : (
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ title: 'Sign in', headerShown: false }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
