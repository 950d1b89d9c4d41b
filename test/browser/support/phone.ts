import { test as baseTest, expect, type Page } from '@playwright/test';

import { seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { createListenerCleanup, isListenHandshake } from '../../support/listenerCleanup';
import { readSentCode } from '../../support/sentRecords';

const SAFE_AREA_INSETS = { 390: { top: 47, bottom: 34 }, 320: { top: 24, bottom: 0 } };

async function waitForStableFrame(page: Page) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  let previousFrame = Buffer.alloc(0);
  await expect(async () => {
    const comparedFrame = previousFrame;
    previousFrame = await page.screenshot({ animations: 'disabled', scale: 'css', type: 'jpeg' });
    expect(previousFrame.equals(comparedFrame)).toBe(true);
  }).toPass({ intervals: [250] });
}

/** Drives the preview in `page` as a phone. */
export async function createPhone(page: Page) {
  // Leaves Metro's sockets unconnected, so that an edit during a run does not reload the page.
  await page.routeWebSocket('**', () => {});
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS[page.viewportSize().width],
  });

  const phone = {
    page,
    async press(name: string | RegExp, role = 'button') {
      await page.getByRole(role, { name, exact: true }).first().click();
    },
    async enterText(label: string, text: string) {
      const input = page.getByRole('textbox', { name: label, exact: true });
      // Focus removes an amount's digit grouping, which would undo the selection that fill() makes.
      await input.focus();
      await input.fill(text);
    },
    openTab: (name: string) => phone.press(new RegExp(`^${name}`), 'tab'),
    getText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).last(),
    waitForText: (text: string | RegExp) => expect(phone.getText(text)).toBeVisible(),
    scrollToText: (text: string | RegExp) =>
      phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' })),
    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),
    async requestCode(emailAddress: string) {
      await phone.enterText('Phone number or email', emailAddress);
      await phone.press('Send code');
      await phone.waitForText('Enter your code');
    },
    async signIn(emailAddress: string) {
      await page.goto('/');
      await phone.requestCode(emailAddress);
      await phone.enterText('6-digit code', readSentCode(emailAddress));
      await expect(page.getByText('Enter your code')).toBeHidden();
    },
    async signInAsNewUser(overrides = {}) {
      const user = await seedUser(admin, overrides);
      await phone.signIn(user.email);
      return user;
    },
    /** Writes screenshots/{theme}-{width}/{name}.png once the screen has stopped changing. */
    async saveScreenshot(name: string) {
      await waitForStableFrame(page);
      const path = `screenshots/${baseTest.info().project.name}/${name}.png`;
      await page.screenshot({ path, animations: 'disabled' });
    },
  };
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

export const test = baseTest.extend<{ phone: Phone }>({
  async phone({ page }, provideFixture) {
    const listenerCleanup = createListenerCleanup();
    await page.route(/TYPE=terminate/, async (route) => {
      await listenerCleanup.handleRequest(route.request().url(), '');
      await route.fulfill();
    });
    page.on('requestfinished', async (request) => {
      const [url, body] = [request.url(), request.postData()];
      if (!body) return;
      if (!isListenHandshake(url)) return listenerCleanup.handleRequest(url, body);
      const [reply] = await Promise.allSettled([
        request.response().then((response) => response.text()),
      ]);
      if (reply.status === 'fulfilled') listenerCleanup.handleHandshake(url, body, reply.value);
    });

    await provideFixture(await createPhone(page));
    await listenerCleanup.removeAllListeners();
  },
});
