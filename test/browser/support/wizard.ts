import { expect } from '@playwright/test';

import type { Phone } from './phone';

/** Presses Next and waits for step `stepNumber`. */
export async function advanceToStep(phone: Phone, stepNumber: number) {
  await phone.press('Next');
  await phone.waitForText(`Step ${stepNumber} of 4`);
}

export async function chooseBasics(
  phone: Phone,
  { propertyType = 'Room', occupancy = 'Single', furnishing = 'Semi' } = {},
) {
  for (const label of [propertyType, occupancy, furnishing]) await phone.press(label, 'radio');
}

/** Ends on the map, before "Confirm pin". */
export async function searchAddress(phone: Phone, locality: string) {
  await phone.press('Search for the address');
  await phone.page.getByLabel('Search localities').fill(locality);
  await phone.press(locality);
  await phone.waitForText('Place the pin');
}

/** Chooses sample pictures, such as "bedroom-1", in the file chooser that `buttonName` opens. */
export async function choosePhotos(phone: Phone, sampleNames: string[], buttonName = 'Gallery') {
  const fileChooserPromise = phone.page.waitForEvent('filechooser');
  await phone.press(buttonName);
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(sampleNames.map((sampleName) => `dev/seed/photos/${sampleName}.jpg`));
}

export function waitForPhotoCount(phone: Phone, expectedCount: number) {
  return expect(phone.page.getByLabel(/^Remove photo \d/)).toHaveCount(expectedCount);
}

/** Opens the wizard from the Listings tab or My Listings and fills it in, without publishing. */
export async function fillWizard(
  phone: Phone,
  {
    locality = 'Koramangala',
    rent = '12000',
    title = 'Sunny room with a balcony',
    sampleNames = ['bedroom-1', 'living-1', 'kitchen-1'],
    ...basics
  } = {},
) {
  await phone.press('Post a listing');
  await chooseBasics(phone, basics);
  await advanceToStep(phone, 2);
  await searchAddress(phone, locality);
  await phone.press('Confirm pin');
  await advanceToStep(phone, 3);
  await phone.page.getByLabel(/^Rent per month/).fill(rent);
  await advanceToStep(phone, 4);
  await choosePhotos(phone, sampleNames);
  await waitForPhotoCount(phone, sampleNames.length);
  await phone.enterText('Title', title);
}

export async function publishDraft(phone: Phone) {
  await phone.press('Publish');
  await phone.waitForText('Your listing is live');
}
