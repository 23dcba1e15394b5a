import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderFeature } from '../../../test/support/renderApp';
import { createPdfBytes } from '../../../test/support/storedFileFixtures';
import { VaultDraft } from '../../services/vault/VaultDraft';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function renderDraft() {
  const { device } = await renderFeature('vault');
  device.pickers.setSelection({ bytes: createPdfBytes(), name: 'Lease.pdf' });
  await pressButton('Add a document');
  await pressButton('Choose a PDF');
  await screen.findByDisplayValue('Lease.pdf');
  return device;
}

test('refuses a blank name when renaming', async () => {
  await renderDraft();
  await pressButton('Save to vault');
  await pressButton('Actions for Lease.pdf');
  await pressButton('Rename');

  fireEvent.changeText(await screen.findByLabelText('Name'), '  ');
  await pressButton('Save name');

  expect(await screen.findByText('Enter a name for this document.')).toBeOnTheScreen();
});

test('leaving an unsaved document asks first, then deletes its file', async () => {
  const device = await renderDraft();

  await pressButton('Back');
  await pressButton('Leave');

  expect(await screen.findByText('Your vault is empty')).toBeOnTheScreen();
  await waitFor(() => expect(device.files.contents.size).toBe(0));
});

test('opens an image from its copy on the phone', async () => {
  const { services, account } = await renderFeature('vault');
  await screen.findByText('Your vault is empty');
  const document = { bytes: ONE_PIXEL_PNG, mime: 'image/jpeg', name: null } as const;
  const draft = await VaultDraft.createDraft(services, account, document);
  const { fileKey } = await act(() => draft.saveItem('Payslip'));

  fireEvent.press(await screen.findByText('Payslip'));

  expect(await screen.findByLabelText('Payslip')).toHaveProp('source', {
    uri: `file:///private/cache/${fileKey}.png`,
  });
});
