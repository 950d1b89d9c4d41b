import { DAY_MS, getCalendarDate } from '@barsati/domain';
import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createPhone, type Phone } from './support/phone';
import { fillWizard, publishDraft } from './support/wizard';

async function signUp(phone: Phone, name: string) {
  await phone.signIn(`${randomUUID()}@example.com`);
  await phone.enterText('Name', name);
  await phone.press('Where are you looking or renting out?');
  await phone.enterText('Search cities', 'madras');
  await phone.press('Chennai');
  await phone.press('Professional', 'radio');
  await phone.press('Save');
  await phone.waitForText('Find your place in Chennai');
}

test('two users go from sign-in to a filled listing with no console error', async ({ browser }) => {
  test.slow();
  const title = `Sea-facing room ${randomUUID().slice(0, 4)}`;
  const consoleErrors = [];

  async function openPhone() {
    const page = await browser.newPage();
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' &&
        consoleErrors.push(`${message.text()} ${message.location().url}`),
    );
    return createPhone(page);
  }
  const poster = await openPhone();
  const seeker = await openPhone();

  await test.step('the poster publishes a room with three photos', async () => {
    await signUp(poster, 'Meera Nair');
    await fillWizard(poster, { locality: 'Adyar', rent: '12,000', title });
    await publishDraft(poster);
  });

  await test.step('the seeker finds it by locality and filters', async () => {
    await signUp(seeker, 'Ananya Rao');
    await seeker.press('Search by locality');
    await seeker.enterText('Search localities', 'adyar');
    await seeker.press('Adyar');
    await seeker.press('Filters');
    await seeker.press('Room', 'checkbox');
    await seeker.enterText('Maximum rent', '15k');
    await seeker.press('Apply');
    await seeker.press(new RegExp(`^${title}`), 'link');
  });

  await test.step('they chat', async () => {
    await seeker.press('Chat');
    await seeker.enterText('Message', 'Is it still free?');
    await seeker.press('Send');
    await poster.press('Go back');
    await poster.openTab('Chats');
    await poster.press(/^Ananya Rao/);
    await poster.enterText('Message', 'Yes, come and see it');
    await poster.press('Send');
    await seeker.waitForText('Yes, come and see it');
  });

  await test.step('they agree on a visit', async () => {
    await seeker.press('Plan a visit');
    await seeker.press('Date');
    await seeker.page.getByLabel('Date picker').fill(getCalendarDate(Date.now() + 2 * DAY_MS));
    await seeker.press('Done');
    await seeker.press('Time');
    await seeker.page.getByLabel('Time picker').fill('11:30');
    await seeker.press('Done');
    await seeker.press('Propose visit');
    await poster.press('Accept');
    await seeker.waitForText(/^Confirmed$/);
  });

  await test.step('the poster marks the room filled, and the thread shows it', async () => {
    await poster.press('Go back');
    await poster.openTab('Me');
    await poster.press('My Listings');
    await poster.press('Mark filled');
    await seeker.waitForText(/^Filled/);
  });

  expect(consoleErrors).toEqual([]);
});
