import { test as base, expect } from '@playwright/test';
import { makeFarm } from '../../emulator/farm.js';
import { startCameras } from '../../standins/camera/index.js';

export { expect };

export const test = base.extend({
  baseURL: ({}, provide) => provide(process.env.APP_URL),

  /** A farm of this test's own, so that tests can run side by side. */
  async farm({}, provide) {
    const farm = await makeFarm();
    await provide(farm);
    await farm.close();
  },

  // Automatic, so that it outlives the pages: a feed that is cut off logs an error.
  cameraRig: [
    async ({}, provide) => {
      const rig = await startCameras();
      await provide(rig);
      await rig.stop();
    },
    { auto: true },
  ],

  /** The text of each alert that the local push channel has brought to the page. */
  async pushes({ page }, provide) {
    const texts = [];
    page.on('console', (line) => texts.push(...(line.text().match(/(?<=^Push: ).*/) ?? [])));
    await provide(texts);
  },

  /** Patterns that a test adds for the errors that it provokes, such as a refused request. */
  allowedErrors: ({}, provide) => provide([]),

  /** Every error that any of the test's pages has thrown or logged. */
  consoleErrors: ({}, provide) => provide([]),

  context: ({ context, consoleErrors }, provide) => provide(watched(context, consoleErrors)),

  /** Opens a page on another device, with a sign-in and a cache of its own. */
  async newDevice({ browser, consoleErrors }, provide) {
    const contexts = [];
    await provide(async (options) => {
      contexts.push(watched(await browser.newContext(options), consoleErrors));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  cleanConsole: [
    async ({ consoleErrors, allowedErrors }, provide) => {
      await provide();
      const allowed = (text) => allowedErrors.some((pattern) => pattern.test(text));
      expect(
        consoleErrors.filter((text) => !allowed(text)),
        'errors in the console',
      ).toEqual([]);
    },
    { auto: true },
  ],
});

function watched(context, errors) {
  return context
    .on('weberror', (thrown) => errors.push(thrown.error().stack))
    .on('console', (line) => {
      if (line.type() === 'error') errors.push(`${line.text()} (${line.location().url})`);
    });
}
