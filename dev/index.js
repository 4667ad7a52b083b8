import Constants from 'expo-constants';
import { createServices } from '../src/platform/phone/index.js';
import { openApp } from './openApp.jsx';

// The stack runs on the computer that serves this bundle.
openApp(createServices, Constants.expoConfig.hostUri.split(':')[0]);
