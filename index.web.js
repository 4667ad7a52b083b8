import { launch } from './src/platform/launch.js';
import { createServices } from './src/platform/browser/index.js';

launch(createServices);
