import { setPasswordByMail } from '../emulator/people.js';
import { expect, test } from './support/fixtures.js';
import { button, text } from './support/steps.js';

test('a forgotten password is reset by e-mail, and the sign-in lasts until sign-out', async ({
  page,
  farm,
  allowedErrors,
}) => {
  allowedErrors.push(/400.*signInWithPassword/);
  const { email } = farm.manager;
  const password = page.getByLabel('Password', { exact: true });
  await page.goto('/');
  await page.getByLabel('E-mail').fill(email);
  await password.fill(`not ${farm.manager.password}`);
  await password.press('Enter');
  await expect(text(page, 'Sign-in failed')).toBeVisible();

  await button(page, 'Forgot password?').click();
  await button(page, 'Send link').click();
  await button(page, 'Close').click();
  await password.fill((await setPasswordByMail(email)).password);
  await button(page, 'Retry').click();
  await button(page, 'Settings').click();
  await page.reload();
  await expect(text(page, email)).toBeVisible();

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('single sign-on that is refused can be retried, and then opens the fleet', async ({
  page,
  farm,
}) => {
  async function providerAfter(name) {
    const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, name).click()]);
    return popup;
  }
  await farm.addKit({ name: 'Sprayer' });
  await page.goto('/');
  await button(await providerAfter('Use single sign-on'), 'Refuse').click();
  await expect(text(page, 'Sign-in failed')).toBeVisible();

  const provider = await providerAfter('Retry');
  await provider.getByLabel('E-mail').fill(farm.manager.email);
  await button(provider, 'Continue').click();
  await expect(text(page, 'Sprayer')).toBeVisible();
});
