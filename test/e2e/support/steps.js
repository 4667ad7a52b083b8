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
