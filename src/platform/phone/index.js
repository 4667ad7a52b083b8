import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { sharedServices } from '../sharedServices.js';
import CameraFrame from './CameraFrame.jsx';
import { createCrashReports } from './crashReports.js';
import MapView from './MapView.jsx';
import { shareFile } from './shareFile.js';

export function createServices(settings) {
  return {
    ...sharedServices(settings, getReactNativePersistence(AsyncStorage)),
    ...(settings.bugsnagKey && { crashReports: createCrashReports(settings.bugsnagKey) }),
    MapView,
    CameraFrame,
    shareFile,
  };
}
