import { createServices } from '../src/platform/browser/index.js';
import { openApp } from './openApp.jsx';

// A test's stack runs on free ports, which its web server writes into the page.
openApp(createServices, window.location.hostname, window.stackPorts);
