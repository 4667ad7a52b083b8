import { launch } from './src/platform/launch.js';
import { createServices } from './src/platform/phone/index.js';

launch(createServices);
