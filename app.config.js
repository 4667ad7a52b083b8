import { LIGHT } from './src/constants/palette.js';

const forest = LIGHT.colors.header;
const appId = process.env.APP_ID || 'app.swathline';

export default {
  name: 'Swathline',
  slug: 'swathline',
  scheme: 'swathline',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    // A backup would carry one person's sign-in and cached fleet to another phone.
    allowBackup: false,
    permissions: ['android.permission.VIBRATE'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: forest,
    },
  },
  web: { favicon: './assets/favicon.png', themeColor: forest },
  plugins: [
    'expo-sqlite',
    'expo-web-browser',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: forest },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Swathline shows where you stand and how far you are from a machine before it starts. Your position never leaves this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
};
