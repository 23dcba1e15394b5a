import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import {
  getHomeTile,
  returnToHome,
  tileLabelsById,
  waitForFeatureScreen,
} from './support/homeTiles';
import type { PhoneDriver } from './support/PhoneDriver';

async function visitEveryTile(
  phone: PhoneDriver,
  condition: string,
  checkState: (label: string) => Promise<void>,
) {
  test.slow();
  await expect(phone.getButton(/^Details for/)).toBeVisible();
  await checkScreen(phone.page, `${condition}--home`);
  for (const [tileId, label] of Object.entries(tileLabelsById)) {
    await getHomeTile(phone, label).click();
    await waitForFeatureScreen(phone);
    await expect(phone.page.getByRole('heading').first(), label).toBeVisible();
    await checkState(label);
    await checkScreen(phone.page, `${condition}--${tileId}`);
    await returnToHome(phone);
  }
}

for (const template of ['empty', 'long'] as const) {
  test(`every Home tile opens a loaded screen for the ${template} family`, async ({ phone }) => {
    await phone.signInNewFamily(template);

    await visitEveryTile(phone, template, (label) =>
      expect(phone.getButton('Try again'), label).toBeHidden(),
    );
  });
}

test('every Home tile opens a screen that reports being offline', async ({ phone }) => {
  await phone.signInNewFamily();
  await expect(phone.getText('Next payment')).toBeVisible();
  await phone.setAirplaneMode(true);

  await visitEveryTile(phone, 'offline', (label) =>
    expect(phone.page.getByRole('status').filter({ hasText: /offline/i }), label).toBeVisible(),
  );
});

test('every Home tile opens a loaded screen from the server copy when the gateway is down', async ({
  backend,
  phone,
}) => {
  const { crn } = await phone.signInNewFamily();
  await expect(phone.getText('Next payment')).toBeVisible();
  await backend.setFault(crn, 'down');

  await visitEveryTile(phone, 'gateway-down', (label) =>
    expect(phone.getButton('Try again'), label).toBeHidden(),
  );
});
