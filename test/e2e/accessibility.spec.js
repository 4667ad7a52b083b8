import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './support/fixtures.js';
import { test } from './tour/showFarm.js';
import { SIZES, tour } from './tour/tour.js';

async function seriousProblemsOn(page) {
  // The only frame is a camera's picture, so one pass over the page itself is enough.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] });
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
}

for (const size of ['phone', 'desk']) {
  test(`At ${size} size, axe finds nothing serious on any screen in either theme`, async ({
    showFarm,
    page,
  }) => {
    test.slow();
    await page.setViewportSize(SIZES[size]);
    await tour(page, showFarm, async (name, theme) => {
      expect.soft(await seriousProblemsOn(page), `${name}, ${theme}`).toEqual([]);
    });
  });
}
