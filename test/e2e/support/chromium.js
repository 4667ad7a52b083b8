import { findProgram } from '../../emulator/setupProblem.js';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Playwright's launch options for the browser that is installed, with no traffic of its own. */
export const chromiumOptions = () => ({
  executablePath: findProgram(
    process.env.CHROMIUM ? [process.env.CHROMIUM] : NAMES,
    'Chromium was not found: put it on PATH, or set CHROMIUM to its path.',
  ),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
});
