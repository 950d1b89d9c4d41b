import { seedConversation, seedMessage, seedUser } from '../../../dev/factories/documents';
import { buildRequirement } from '../../../dev/factories/values';
import { admin } from '../../support/admin';
import { test } from '../support/phone';
import { stallRequests } from '../support/requests';

for (const [screenName, linkName] of [
  ['requirement', /^Looking for/],
  ['public-profile', /view profile$/],
]) {
  test(`${screenName} with no reply`, async ({ page, phone }) => {
    const user = await phone.signInAsNewUser();
    const author = await seedUser(admin, { name: 'Ishita Sen' });
    const conversation = await seedConversation(
      admin,
      buildRequirement({ userId: author.id }),
      user.id,
    );
    await seedMessage(admin, conversation.id, { senderId: user.id });
    await page.waitForFunction(
      (key) => localStorage.getItem(key)?.includes('Looking for'),
      `v1/${user.id}/conversations`,
    );
    await stallRequests(page, '**/Listen/**');
    await page.reload();
    await phone.openTab('Chats');
    await phone.press(/Looking for/);

    await phone.press(linkName, 'link');
    await phone.saveScreenshot(`${screenName}-loading`);
    await phone.waitForText("We couldn't load this");
    await phone.saveScreenshot(`${screenName}-error`);
  });
}
