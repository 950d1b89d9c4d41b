import { DAY_MS, getCalendarDate } from '@barsati/domain';

import { seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { test, type Phone } from '../support/phone';
import { stallRequests } from '../support/requests';
import { seedChat } from '../support/seedChat';

async function openChats(phone: Phone, visit = null) {
  const user = await seedUser(admin);
  await seedChat(user, {
    name: 'Rohan Verma',
    photo: 'living-2',
    listing: { title: '2 BHK near the metro', rent: 32_000 },
    visit,
    messages: [
      ['user', 'Is there parking for a scooter?'],
      ['owner', 'Yes, it is included. Come and see the flat?'],
    ],
  });
  await phone.signIn(user.email);
  await phone.openTab('Chats');
  return user;
}

test('proposing a visit', async ({ page, phone }) => {
  const user = await openChats(phone);
  await phone.press(/^Rohan Verma/);
  await phone.press('Plan a visit');
  await phone.press('Propose visit');
  await phone.saveScreenshot('visit-form-invalid');

  const values = { Date: getCalendarDate(Date.now() + 3 * DAY_MS), Time: '18:30' };
  for (const [fieldName, value] of Object.entries(values)) {
    await phone.press(fieldName);
    await page.getByLabel(`${fieldName} picker`).fill(value);
    await phone.press('Done');
  }
  await phone.saveScreenshot('visit-form');
  await phone.setOffline(true);
  await phone.waitForText('Connect to plan a visit');
  await phone.saveScreenshot('visit-form-offline');
  await phone.setOffline(false);

  const failRequests = await stallRequests(page, '**/proposeVisit');
  await phone.press('Propose visit');
  await phone.saveScreenshot('visit-form-busy');
  failRequests();
  await phone.waitForText("We couldn't reach Barsati");
  await phone.saveScreenshot('visit-form-error');

  await page.unroute('**/proposeVisit');
  await phone.press('Propose visit');
  await page.getByText('Proposed', { exact: true }).waitFor();
  await page.getByText("Once it's confirmed").waitFor({ state: 'hidden' });
  await phone.saveScreenshot('visit-sent');

  const conversations = await admin.firestore
    .collection('conversations')
    .where('visit.proposerId', '==', user.id)
    .get();
  await conversations.docs[0].ref.update({ 'visit.status': 'declined' });
  await phone.waitForText(/^Declined$/);
  await phone.saveScreenshot('visit-declined');
});

test('accepting and cancelling a visit', async ({ page, phone }) => {
  await openChats(phone, { proposer: 'owner', status: 'proposed', isUnseen: true });
  await phone.waitForText('Rohan Verma');
  await phone.saveScreenshot('visit-unseen');
  await phone.press(/^Rohan Verma/);
  await phone.waitForText('Propose another time');
  await phone.saveScreenshot('visit-received');

  await phone.press('Accept');
  await page.getByText('Confirmed', { exact: true }).waitFor();
  await phone.saveScreenshot('visit-confirmed');

  await phone.press('Change');
  await phone.saveScreenshot('visit-change');
  await phone.press('Cancel visit');
  await phone.saveScreenshot('visit-cancel-confirmation');
  await phone.press('Yes, cancel it');
  await page.getByText('Cancelled', { exact: true }).waitFor();
  await page.getByText('Cancel this visit?').waitFor({ state: 'hidden' });
  await phone.saveScreenshot('visit-cancelled');
});
