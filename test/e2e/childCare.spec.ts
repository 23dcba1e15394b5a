import { addDays } from '@bluewren/contract/dates';
import { getAgencyDate } from '../../dev/agency/family';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('acceptance 4: "Claim benefit" is disabled for registered care', async ({ page, phone }) => {
  await phone.signInNewFamily();

  await phone.pressButton('Child care');

  await expect(phone.getButton(/^Claim benefit for Noah/)).toBeDisabled();
  await expect(phone.getText(/^You can claim only for approved care/)).toBeVisible();
  await checkScreen(page, 'child-care');
});

test('a claim for approved care joins the earlier claims', async ({ page, phone }) => {
  await phone.signInNewFamily('managed');
  await phone.pressButton('Child care');
  await phone.pressButton(/^Claim benefit/);
  await phone.pickDate('First day of care', addDays(getAgencyDate(), -14));
  await phone.pickDate('Last day of care', addDays(getAgencyDate(), -1));
  await phone.getField('Fees paid').fill('$1,200.5');
  await checkScreen(page, 'child-care-claim');

  await phone.pressButton('Review claim');
  await phone.pressButton('Send claim');
  await phone.getHeading('Child care claim sent').waitFor();
  await checkScreen(page, 'child-care-receipt');
  await phone.pressButton('Done');
  await phone.pressButton('Child care');

  await expect(phone.getText('$1,200.50')).toBeVisible();
  await expect(phone.getText('Submitted')).toBeVisible();
  await checkScreen(page, 'child-care-claims');
});

test('a family with no child care sees what to do next', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');

  await phone.pressButton('Child care');

  await expect(phone.getHeading('No child care on record')).toBeVisible();
  await checkScreen(page, 'child-care-empty');
});
