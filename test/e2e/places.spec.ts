import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

async function searchText(phone: PhoneDriver, text: string) {
  await phone.getField('Suburb or postcode').fill(text);
  await phone.pressButton('Search');
}

test('acceptance 12: with location denied, a search for postcode 2000 shows service centres', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily('empty');
  await phone.sendControl('locationPermission', false);
  await phone.pressButton('Service centres');

  await phone.pressButton(/^Use my location/);
  await expect(phone.getText('Search by suburb or postcode instead.')).toBeVisible();
  await expect(phone.getField('Suburb or postcode')).toBeFocused();
  await checkScreen(page, 'places-location-denied');
  await searchText(phone, '2000');

  await expect(phone.getButton(/^1 Darlinghurst Service Centre/)).toBeVisible();
  await checkScreen(page, 'places-service-centres');
});

test('merchants near the phone can be filtered by category and opened', async ({ page, phone }) => {
  await phone.signInNewFamily('managed');
  await phone.sendControl('position', { lat: -23.7064, lng: 133.8673 });
  await phone.pressButton('Merchants');
  await phone.pressButton(/^Use my location/);
  await expect(phone.getHeading('Near you')).toBeVisible();
  await checkScreen(page, 'places-merchants');

  await page.getByRole('radio', { name: 'Pharmacy' }).click();
  await phone.pressButton(/^1 \w+ Chemist/);
  await phone.getButton('Copy address').waitFor();
  await checkScreen(page, 'places-detail');
  await phone.pressButton('Copy address');

  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /, Alice Springs NT 0870$/,
  );
});

test('the person chooses among the suburbs named Richmond', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await phone.pressButton('Service centres');
  await searchText(phone, 'Richmond');
  await expect(phone.getHeading('Which one do you mean?')).toBeVisible();
  await checkScreen(page, 'places-choose-locality');

  await phone.pressButton('Richmond TAS 7025');

  await expect(phone.getButton(/^1 Hobart Service Centre/)).toBeVisible();
});

test('the last search is readable offline after a restart', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await phone.pressButton('Service centres');
  await searchText(phone, 'Mt Druitt');
  await phone.getHeading('Near Mount Druitt NSW 2770').waitFor();

  await phone.setAirplaneMode(true);
  await phone.restartAndUnlock();
  await phone.pressButton('Service centres');

  await expect(phone.getButton(/^1 Mount Druitt Service Centre/)).toBeVisible();
  await checkScreen(page, 'places-offline');
});
