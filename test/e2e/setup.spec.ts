import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install registers, creates a PIN and shows the next payment', async ({
  page,
  phone,
  backend,
}) => {
  await expect(phone.getHeading('Bluewren')).toBeVisible();
  await checkScreen(page, 'welcome');

  await phone.completeSetup(await backend.createFamily());

  await expect(phone.getText('Next payment')).toBeVisible();
  await expect(phone.getText(/^\$[\d,]+\.\d\d$/).first()).toBeVisible();
  await checkScreen(page, 'home');
});

test('acceptance 2: 5 wrong PINs lock the app and show Registration', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await page.reload();
  await phone.enterPin('13');
  await checkScreen(page, 'pin-login');
  await phone.enterPin('57');

  for (const expectedMessage of ['4 tries left', '3 tries left', '2 tries left']) {
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await phone.enterPin('1357');
  }
  await expect(page.getByRole('alert')).toContainText('1 try left');
  await checkScreen(page, 'pin-login-last-try');
  await phone.enterPin('1357');

  await expect(phone.getHeading('Confirm who you are')).toBeVisible();
  await expect(phone.getText('Locked after 5 wrong PINs')).toBeVisible();
});

test('changes the language from Welcome', async ({ page, phone }) => {
  await phone.pressButton('Language: English');
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await phone.pressButton('Quay lại');

  await expect(phone.getButton('Thiết lập')).toBeVisible();
});

test('opens each registration help link at its answer', async ({ page, phone }) => {
  await phone.pressButton('Set up');

  for (const [linkName, expectedQuestion] of [
    [/^Not registered online yet/, 'I’m not registered online yet'],
    [/^Where is my number/, 'Where is my customer reference number?'],
    [/^Forgot your password/, 'I forgot my password'],
  ] as const) {
    await phone.pressButton(linkName);
    await expect(
      page.getByRole('button', { name: expectedQuestion, expanded: true }),
    ).toBeInViewport();
    await phone.pressButton('Back');
  }
});

test('groups the CRN as it is typed', async ({ phone }) => {
  await phone.pressButton('Set up');

  await phone.getField('Customer reference number').pressSequentially('123456789t');

  await expect(phone.getField('Customer reference number')).toHaveValue('123 456 789T');
});

test('hints at a check letter mismatch and still sends the details as typed', async ({
  page,
  phone,
}) => {
  await phone.pressButton('Set up');
  const registrationRequest = page.waitForRequest('**/auth/register');

  await phone.submitRegistration({ crn: ' 123-456-789-a ', password: ' pass word ' });

  await expect(phone.getText(/the letter does not fit these digits/)).toBeVisible();
  expect((await registrationRequest).postDataJSON()).toMatchObject({
    crn: '123456789A',
    password: ' pass word ',
  });
});

test('explains each invalid field', async ({ page, phone }) => {
  await phone.pressButton('Set up');

  await phone.submitRegistration({ crn: '12345', password: '' });

  await expect(page.getByRole('alert')).toContainText([
    'Enter 9 digits and then a letter.',
    'Enter your online services password.',
  ]);
});

test('locks registration for 15 minutes after 3 failures, across a restart', async ({
  page,
  phone,
  backend,
}) => {
  const { crn } = await backend.createFamily('empty');
  await phone.pressButton('Set up');
  await phone.submitRegistration({ crn, password: 'wrong password' });
  await expect(page.getByRole('alert')).toContainText(/Details not recognised.*2 more tries/);
  await checkScreen(page, 'registration');
  await phone.pressButton('Continue');
  await expect(page.getByRole('alert')).toContainText('1 more try');
  await phone.pressButton('Continue');
  await expect(page.getByRole('timer')).toBeVisible();

  await page.reload();
  await phone.pressButton('Set up');

  await expect(page.getByRole('timer')).toHaveText(/^Try again in 14:\d\d$/);
  await expect(phone.getButton('Continue')).toBeDisabled();
  await checkScreen(page, 'registration-lockout');
  await phone.sendControl('clockOffsetMs', 15 * 60_000);
  await expect(phone.getButton('Continue')).toBeEnabled();
});

for (const [faultMode, expectedTitle] of [
  ['down', 'The agency’s system is not available'],
  ['hang', 'That took too long'],
] as const) {
  test(`names the gateway fault "${faultMode}" and offers "Try again"`, async ({
    phone,
    backend,
  }) => {
    const login = await backend.createFamily('empty');
    await backend.setFault(login.crn, faultMode);
    await phone.pressButton('Set up');
    await phone.submitRegistration(login);
    await expect(phone.getText(expectedTitle)).toBeVisible({ timeout: 30_000 });

    await backend.setFault(login.crn, 'none');
    await phone.pressButton('Try again');

    await expect(phone.getHeading('Create a PIN')).toBeVisible();
  });
}

test('states the wait when the server’s limit is reached', async ({ page, phone, backend }) => {
  const login = await backend.createFamily('empty');
  for (let index = 0; index < 10; index += 1) {
    await backend.publicApi.post('/auth/register', { crn: login.crn, password: 'wrong' });
  }
  await phone.pressButton('Set up');

  await phone.submitRegistration(login);

  await expect(page.getByRole('alert')).toContainText('Try again in 15 minutes.');
});

test('disables registration while offline', async ({ phone }) => {
  await phone.pressButton('Set up');

  await phone.setAirplaneMode(true);

  await expect(phone.getText('Needs connection')).toBeVisible();
  await expect(phone.getButton('Continue')).toBeDisabled();
});

test('gives the reason for each refused PIN', async ({ page, phone, backend }) => {
  await phone.pressButton('Set up');
  await phone.submitRegistration(await backend.createFamily('empty'));

  for (const [digits, expectedReason] of [
    ['25801357', 'did not match'],
    ['0000', 'same digit 4 times'],
    ['1212', 'repeated pair'],
    ['1234', 'count up or down'],
  ] as const) {
    await phone.enterPin(digits);
    await expect(page.getByRole('alert')).toContainText(expectedReason);
    await expect(phone.getHeading('Create a PIN')).toBeVisible();
  }
  await checkScreen(page, 'create-pin');
});

test('Forgot PIN leads to Registration', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await page.reload();

  await phone.pressButton('Forgot PIN');
  await checkScreen(page, 'forgot-pin');
  await phone.pressButton('Set up again');

  await expect(phone.getHeading('Confirm who you are')).toBeVisible();
});
