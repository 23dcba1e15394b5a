import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('an article leads to its related screen', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await phone.pressButton('News');
  await phone.getText('Latest').waitFor();
  await checkScreen(page, 'news');
  await phone.pressButton(/Working more hours/);
  await phone.getHeading('When to update it').waitFor();
  await checkScreen(page, 'news-article');

  await phone.pressButton('Go to Income estimate');

  await expect(phone.getHeading(/income estimate/i)).toBeVisible();
});

test('an article that was never opened is readable offline after a restart', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily('empty');
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith('record:/news')),
  );
  await phone.setAirplaneMode(true);
  await phone.restartAndUnlock();

  await phone.pressButton('News');
  await phone.pressButton(/^How to spot a scam text/);

  await expect(phone.getHeading('Signs of a scam')).toBeVisible();
  await checkScreen(page, 'news-article-offline');
});
