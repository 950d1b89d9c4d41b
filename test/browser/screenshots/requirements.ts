import { DAY_MS, getCalendarDate } from '@barsati/domain';

import { seedRequirement, seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { test } from '../support/phone';
import { stallRequests } from '../support/requests';
import { VIEWER } from '../support/seedSeekers';

const CITY = 'Vijayawada';
const LOCALITIES = [{ name: 'Benz Circle', lat: 16.498, lng: 80.654 }];

test('Post Requirement', async ({ page, phone }) => {
  await phone.signInAsNewUser({ ...VIEWER, city: CITY });
  await phone.openTab('Me');
  await phone.press(/^My Requirements/);
  await phone.waitForText('Let a home find you');
  await phone.saveScreenshot('my-requirements-empty');
  await phone.press('Post your requirement');
  await phone.press('Publish');
  await phone.saveScreenshot('post-requirement-errors');

  await phone.press('Add locality');
  await phone.press('Benz Circle');
  await phone.press('Move-in date');
  await page.getByLabel('Date picker').fill(getCalendarDate(Date.now() + 24 * DAY_MS));
  await phone.press('Done');
  await phone.press('Room', 'radio');
  await phone.saveScreenshot('post-requirement');
  await phone.press('Go back');
  await phone.saveScreenshot('post-requirement-discard');
  await phone.press('Keep editing');
  await phone.setOffline(true);
  await phone.saveScreenshot('post-requirement-offline');
  await phone.setOffline(false);

  const failPublishRequests = await stallRequests(page, '**/publishRequirement');
  await phone.press('Publish');
  await phone.saveScreenshot('post-requirement-busy');
  failPublishRequests();
  await phone.waitForText("couldn't reach");
  await phone.saveScreenshot('post-requirement-failed');
  await page.unroute('**/publishRequirement');
  await phone.press('Publish');
  await phone.waitForText('1 of 3 active');
  await phone.saveScreenshot('my-requirements-published');
});

test('Post Requirement with a restored draft', async ({ page, phone }) => {
  const user = await phone.signInAsNewUser({ ...VIEWER, city: CITY });
  await phone.waitForText(/^Hi, /);
  const draft = {
    requirementId: crypto.randomUUID(),
    values: {
      localities: LOCALITIES,
      budgetMin: '8000',
      budgetMax: '12000',
      moveInDate: getCalendarDate(Date.now() - 2 * DAY_MS),
      propertyType: 'room',
      lifestyleTags: VIEWER.lifestyleTags,
      note: '',
    },
  };
  await page.evaluate(
    ([key, json]) => localStorage.setItem(key, json),
    [`v1/${user.id}/requirementDraft`, JSON.stringify(draft)],
  );
  await page.goto('/');
  await phone.openTab('Me');
  await phone.press('Sign out');
  await phone.waitForText('your draft requirement');
  await phone.saveScreenshot('me-sign-out-requirement-draft');
  await phone.press('Cancel');

  await phone.press(/^My Requirements/);
  await phone.press('Post your requirement');
  await phone.waitForText('Choose today or a later date');
  await phone.saveScreenshot('post-requirement-restored');
  await phone.press('Start over');
  await phone.saveScreenshot('post-requirement-start-over');
});

test('My Requirements', async ({ phone }) => {
  const user = await seedUser(admin, { ...VIEWER, city: CITY });
  const fields = { userId: user.id, localities: LOCALITIES, lifestyleTags: VIEWER.lifestyleTags };
  await seedRequirement(admin, { ...fields, status: 'hidden', hiddenReason: 'spam' });
  for (const propertyType of ['flat', 'pg', 'room'])
    await seedRequirement(admin, { ...fields, propertyType });
  await phone.signIn(user.email);
  await phone.openTab('Me');
  await phone.press(/^My Requirements/);
  await phone.waitForText('3 of 3 active');
  await phone.saveScreenshot('my-requirements');
  await phone.setOffline(true);
  await phone.saveScreenshot('my-requirements-offline');
  await phone.setOffline(false);
  await phone.press('Post a requirement');
  await phone.waitForText('reached the limit');
  await phone.saveScreenshot('post-requirement-limit');
  await phone.press('Go back');

  await phone.scrollToText('Looking for a flat');
  await phone.scrollToText('This post is hidden');
  await phone.saveScreenshot('my-requirements-hidden');
  await phone.press(/^Looking for a flat/, 'link');
  await phone.press(/^Posted by/, 'link');
  await phone.waitForText('Edit Profile');
  await phone.saveScreenshot('public-profile-own');
  await phone.press('Go back');
  await phone.press('Edit');
  await phone.waitForText('Note (optional)');
  await phone.saveScreenshot('edit-requirement');
  await phone.press('Go back');
  await phone.press('Close requirement');
  await phone.waitForText('Undo');
  await phone.saveScreenshot('requirement-own-closed');

  await phone.press('Go back');
  await phone.getText('Requirement closed').waitFor({ state: 'hidden' });
  await phone.scrollToText('Looking for a flat');
  await phone.scrollToText(/^Closed$/);
  await phone.saveScreenshot('my-requirements-closed');
});

test('My Requirements with no reply', async ({ page, phone }) => {
  await phone.signInAsNewUser({ city: CITY });
  await phone.waitForText(/^Hi, /);
  await stallRequests(page, '**/Listen/**');
  await phone.openTab('Me');
  await phone.press(/^My Requirements/);
  await phone.saveScreenshot('my-requirements-loading');
  await phone.waitForText('Try again');
  await phone.saveScreenshot('my-requirements-error');
});
