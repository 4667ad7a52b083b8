import { expect } from '@playwright/test';

/** Screens that were left stay in the page, hidden, so text is looked for only where it shows. */
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Signs in through the form, and ends on Fleet or on the screen at `path`. */
export async function signIn(page, { email, password }, path) {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
  await expect(page).toHaveTitle(/Fleet/);
  if (path) await page.goto(path);
}

/** From the pre-start checklist to Live mission. */
export async function confirmAndStart(page) {
  await page.getByRole('checkbox', { name: 'Everyone is clear of the machine' }).click();
  await button(page, 'Start').click();
  await expect(page).toHaveURL(/\/live$/);
}

/** The card, in any list, that holds these words. */
export const card = (page, words) => page.getByRole('button').filter({ hasText: words });

/** A figure or a check, by all that a screen reader says of it, such as "Passes: 12". */
export const reading = (page, name) => page.getByRole('group', { name, exact: true });

export const dialogButton = (page, name) => button(page.getByRole('dialog'), name);

export const onMap = (page, layer) => page.getByTestId(`map-${layer}`).filter({ visible: true });

/** The number in the figure with this label. */
export async function figure(page, label) {
  const spoken = await reading(page, RegExp(`^${label}: \\d`)).getAttribute('aria-label');
  return parseFloat(spoken.split(': ')[1]);
}

export async function swipeLeft(target) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, height } = await target.boundingBox();
  await mouse.down();
  await mouse.move(x, y + height / 2, { steps: 8 });
  await mouse.up();
}

/** Holds the button down until the machine has latched. */
export async function holdEmergencyStop(page, machine) {
  await button(page, 'Emergency Stop').hover();
  await page.mouse.down();
  await expect.poll(() => machine.estopLatched, { intervals: [100] }).toBe(true);
  await page.mouse.up();
}
