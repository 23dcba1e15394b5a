import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('a requested income statement becomes issued and opens its letter', async ({
  page,
  phone,
  backend,
}) => {
  const { crn } = await phone.signInNewFamily();
  await phone.pressButton('Statements');
  await phone.getHeading('No requests yet').waitFor();
  await checkScreen(page, 'statements-empty');

  await phone.pressButton(/^Income statement/);
  await phone.pressButton('Review request');
  await expect(phone.getText('Choose a financial year.')).toBeVisible();
  await checkScreen(page, 'statement-request');
  await page.getByRole('combobox', { name: 'Financial year' }).selectOption({ index: 2 });
  await phone.pressButton('Review request');
  await phone.pressButton('Send request');
  await phone.getHeading('Statement request sent').waitFor();
  await checkScreen(page, 'statement-receipt');
  await phone.pressButton('Done');
  await phone.pressButton('Statements');
  await expect(phone.getText('Requested')).toBeVisible();

  await backend.runAgencyJobs(crn);

  await phone.getText('Issued').waitFor();
  await checkScreen(page, 'statements');
  await phone.getText('Issued').click();
  await expect(page.getByRole('document', { name: /^Your income statement/ })).toContainText(
    'Total paid to you',
  );
});
