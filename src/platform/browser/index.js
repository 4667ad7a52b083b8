import { maybeCompleteAuthSession } from 'expo-web-browser';
import { browserLocalPersistence } from 'firebase/auth';
import { sharedServices } from '../sharedServices.js';
import CameraFrame from './CameraFrame.jsx';
import MapView from './MapView.jsx';
import { shareFile } from './shareFile.js';

export function createServices(settings) {
  // The single sign-on pop-up ends on this same app, which hands the answer to its opener.
  if (settings.signOn) maybeCompleteAuthSession();

  return { ...sharedServices(settings, browserLocalPersistence), MapView, CameraFrame, shareFile };
}
