import type { Page } from '@playwright/test';
import type { FamilyTemplate } from '../../../dev/agency/family';
import type { BackendClient, FamilyLogin, FamilyOptions } from '../../support/backendClient';
import { TEST_PIN } from '../../support/testPin';
import { sendPreviewControl } from './previewControls';

/** Operates the app in the preview by roles and labels, as a person would. */
export class PhoneDriver {
  constructor(
    readonly page: Page,
    private readonly backend: BackendClient,
  ) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getTab(name: string) {
    return this.page.getByRole('tab', { name: new RegExp(`^${name}`) });
  }

  getField(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Finds text on the active screen; screens below it in the stack stay mounted. */
  getText(text: string | RegExp) {
    const exposedElements = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(exposedElements);
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async pickDate(fieldLabel: string, date: string) {
    await this.pressButton(new RegExp(`^${fieldLabel},`));
    const dialog = this.page.getByRole('dialog', { name: fieldLabel, exact: true });
    await dialog.getByLabel(fieldLabel).fill(date);
    await dialog.getByRole('button', { name: 'Done' }).click();
  }

  async enterPin(pin = TEST_PIN) {
    for (const digit of pin) {
      await this.pressButton(digit);
    }
  }

  async submitRegistration({ crn, password }: Pick<FamilyLogin, 'crn' | 'password'>) {
    await this.getField('Customer reference number').fill(crn);
    await this.getField('Online services password').fill(password);
    await this.pressButton('Continue');
  }

  /** Goes from Welcome to Home as `login`. */
  async completeSetup(login: FamilyLogin) {
    await this.pressButton('Set up');
    await this.submitRegistration(login);
    await this.getHeading('Create a PIN').waitFor();
    await this.enterPin();
    await this.getHeading('Enter it again').waitFor();
    await this.enterPin();
    await this.getTab('Home').waitFor();
  }

  /** Creates a family at the agency and sets the app up for it. */
  async signInNewFamily(template?: FamilyTemplate, options?: FamilyOptions) {
    const login = await this.backend.createFamily(template, options);
    await this.completeSetup(login);
    return login;
  }

  async restartAndUnlock() {
    await this.page.reload();
    await this.getHeading('Enter your PIN').waitFor();
    await this.enterPin();
    await this.getTab('Home').waitFor();
  }

  sendControl(name: string, payload?: unknown) {
    return sendPreviewControl(this.page, name, payload);
  }

  setAirplaneMode(isEnabled: boolean) {
    return this.sendControl('airplaneMode', isEnabled);
  }
}
