import english from '../../../src/i18n/translations/en.json' with { type: 'json' };
import type { PhoneDriver } from './PhoneDriver';

export const tileLabelsById: Record<string, string> = english.features;

export function getHomeTile(phone: PhoneDriver, label: string) {
  return phone.getButton(new RegExp(`^${label}(, \\d+ unread)?$`));
}

function getHomeGreeting(phone: PhoneDriver) {
  return phone.getHeading(/^Good (morning|afternoon|evening)/);
}

export async function waitForFeatureScreen(phone: PhoneDriver) {
  await getHomeGreeting(phone).waitFor({ state: 'hidden' });
  await phone.page
    .getByRole('progressbar', { name: 'Loading' })
    .first()
    .waitFor({ state: 'hidden' });
}

export async function returnToHome(phone: PhoneDriver) {
  await phone.getButton('Back').or(phone.getTab('Home')).click();
  await getHomeGreeting(phone).waitFor();
}
