import { test, type Phone } from '../support/phone';

async function openNotificationSettings(phone: Phone) {
  await phone.openTab('Me');
  await phone.press('Notification settings');
  await phone.waitForText('Notifications are off');
}

test('Notification settings', async ({ page, phone }) => {
  await phone.signInAsNewUser({ settings: { notifySearchAlerts: false } });
  await openNotificationSettings(phone);
  await phone.saveScreenshot('notifications-off');

  await phone.press('Turn on notifications');
  await phone.saveScreenshot('notifications');
  await phone.setOffline(true);
  await phone.saveScreenshot('notifications-offline');
  await phone.setOffline(false);

  await page.goto('/?pushPermission=denied');
  await openNotificationSettings(phone);
  await phone.saveScreenshot('notifications-denied');
});
