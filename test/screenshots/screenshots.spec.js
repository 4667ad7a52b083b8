import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { LOGINS } from '../../dev/demo/logins.js';
import { test } from '../e2e/tour/showFarm.js';
import { SIZES, tour } from '../e2e/tour/tour.js';

const ROOT = join(import.meta.dirname, '../..');
const FOLDER = join(ROOT, 'screenshots');

// A tapped button's ripple fades within this time.
const RIPPLE_MS = 300;

const IN_DOCS = {
  fleet: 'fleet-360-light',
  machine: 'machine-360-light',
  missions: 'missions-360-light',
  configure: 'configure-360-light',
  'pre-start': 'pre-start-360-light',
  'live-mission': 'live-mission-360-light',
  obstacle: 'obstacle-360-light',
  'connection-lost': 'connection-lost-360-dark',
  report: 'report-360-light',
  logbook: 'logbook-360-light',
  office: 'fleet-1440-light',
};

test.use({ logins: LOGINS });

test('Every screen is captured at three widths, in both themes', async ({
  showFarm,
  newDevice,
}) => {
  await rm(FOLDER, { recursive: true, force: true });

  for (const [size, viewport] of Object.entries(SIZES)) {
    const page = await newDevice({ viewport, deviceScaleFactor: size === 'phone' ? 1.5 : 1 });
    await tour(page, showFarm, async (name, theme) => {
      await page.waitForTimeout(RIPPLE_MS);
      await page.screenshot({ path: join(FOLDER, `${name}-${viewport.width}-${theme}.png`) });
    });
    await page.close();
  }

  for (const [name, capture] of Object.entries(IN_DOCS)) {
    await cp(join(FOLDER, `${capture}.png`), join(ROOT, `docs/images/${name}.png`));
  }
});
