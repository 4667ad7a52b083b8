import { expect, test } from '@playwright/test';
import { signIn, text } from '../support/steps.js';
import { screensOf, SIGN_IN } from './screens.js';

export const SIZES = {
  phone: { width: 360, height: 740 },
  tablet: { width: 820, height: 1100 },
  desk: { width: 1440, height: 860 },
};

/** A screen first shows what is cached, and changes nothing until the server has been heard. */
async function loaded(page) {
  await expect(page.getByRole('main').last()).toBeVisible({ timeout: 30_000 });
  await expect(text(page, /^(Connecting|Loading .*)…$/)).toHaveCount(0, { timeout: 30_000 });
}

async function open(page, { at, act, shows }) {
  await page.goto(at);
  await loaded(page);
  await act?.(page);
  await page.mouse.move(0, 0);
  await expect(shows(page).first()).toBeVisible({ timeout: 30_000 });
  await loaded(page);
  // Colours cannot be judged while a dialog fades in.
  for (const surface of await page.getByTestId('modal-surface').all()) {
    await expect(surface).toHaveCSS('opacity', '1');
  }
}

/** Runs `look` by day and by night, switched as the device's own setting would. */
async function inBothThemes(page, look) {
  const ground = () => page.getByRole('main').evaluate(({ style }) => style.backgroundColor);

  async function switchTo(colorScheme) {
    const before = await ground();
    await page.emulateMedia({ colorScheme });
    await expect.poll(ground, { intervals: [50] }).not.toBe(before);
  }

  await look('light');
  await switchTo('dark');
  await look('dark');
  await switchTo('light');
}

/** Signs in, opens every screen of the show farm, and calls `look(name, theme)` on each. */
export async function tour(page, showFarm, look) {
  const visit = (screen) =>
    test.step(screen.name, async () => {
      await open(page, screen);
      await inBothThemes(page, (theme) => look(screen.name, theme));
      screen.undo?.();
    });
  const onPhone = page.viewportSize().width === SIZES.phone.width;

  await visit(SIGN_IN);
  await signIn(page, showFarm.manager);
  for (const screen of screensOf(showFarm)) {
    if (onPhone || !screen.phoneOnly) await visit(screen);
  }
}
