import type { PhoneDriver } from './PhoneDriver';

/** Presses a source button and selects `files`, by name, in the browser's file chooser. */
export async function chooseFiles(
  phone: PhoneDriver,
  buttonName: 'Take a photo' | 'Choose a photo' | 'Choose a PDF',
  files: Record<string, Buffer>,
) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  const mimeType = 'application/octet-stream';
  const selection = Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType }));
  await (await fileChooser).setFiles(selection);
}
