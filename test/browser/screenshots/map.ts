import { CITY, POSITION } from '../support/mapListings';
import { test, type Phone } from '../support/phone';
import { stallRequests } from '../support/requests';

async function openMap(phone: Phone) {
  await phone.signInAsNewUser({ city: CITY });
  await phone.openTab('Map');
  await phone.waitForText('Zoom in for more');
}

const waitForReply = (phone: Phone) =>
  phone.getText('Finding places').waitFor({ state: 'hidden', timeout: 40_000 });

async function zoomMap({ page }: Phone, wheelDelta: number) {
  await page.mouse.move(4, 300);
  await page.mouse.wheel(0, wheelDelta);
}

test('Map pins, cards and request states', async ({ page, context, phone }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(POSITION);
  await openMap(phone);
  await phone.saveScreenshot('map-truncated');

  await phone.press('Use my location');
  await phone.press(/^₹14,500/);
  await waitForReply(phone);
  await phone.saveScreenshot('map');
  await phone.press('3 places');
  await phone.saveScreenshot('map-same-point');
  await page.mouse.click(4, 200);
  await phone.press(/^₹10,00,000/);
  await phone.saveScreenshot('map-longest-text');

  await phone.press('Filters');
  await phone.press('PG', 'checkbox');
  await phone.press('Apply');
  await phone.waitForText('Nothing here fits');
  await phone.saveScreenshot('map-empty');
  await phone.getText('Clear filters').click();

  await phone.setOffline(true);
  await phone.saveScreenshot('map-offline');
  await phone.setOffline(false);

  await zoomMap(phone, 4000);
  await phone.waitForText('Zoom in to see places');
  await phone.saveScreenshot('map-too-wide');

  await stallRequests(page, '**/Listen/**');
  await phone.press('Zoom in');
  await phone.waitForText('Finding places');
  await phone.saveScreenshot('map-loading');
  await waitForReply(phone);
  await phone.saveScreenshot('map-error');
});

test('Map location states', async ({ page, context, phone }) => {
  await context.grantPermissions([]);
  await openMap(phone);
  await phone.press('Use my location');
  await phone.waitForText('Location not shared');
  await phone.saveScreenshot('map-location-denied');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.5, longitude: -0.12 });
  await phone.press('Use my location');
  await phone.waitForText('outside India');
  await phone.saveScreenshot('map-location-outside-india');
  await phone.getText('outside India').waitFor({ state: 'hidden' });

  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = (_onPosition, onError) =>
      addEventListener('positiontimeout', () =>
        onError({ code: GeolocationPositionError.TIMEOUT }),
      );
  });
  await phone.press('Use my location');
  await phone.saveScreenshot('map-location-busy');
  await page.evaluate(() => dispatchEvent(new Event('positiontimeout')));
  await phone.waitForText("We couldn't find your location");
  await phone.saveScreenshot('map-location-timed-out');
});
