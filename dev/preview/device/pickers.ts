import type { PickedFile, Pickers } from '../../../src/device/capture';
import { cameraPermissionSetting } from '../controls/phoneSettings';

const objectUrls: string[] = [];

function toPickedFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  objectUrls.push(uri);
  return { uri, name: file.name, sizeBytes: file.size };
}

function openFileInput(attributes: Partial<HTMLInputElement>): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, attributes, { type: 'file', hidden: true });
    const resolveSelection = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? [], toPickedFile));
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}

export const browserPickers: Pickers = {
  takePhoto: async () =>
    cameraPermissionSetting.getValue()
      ? openFileInput({ accept: 'image/*', capture: 'environment' })
      : 'denied',
  pickPhotos: (selectionLimit) =>
    openFileInput({ accept: 'image/*', multiple: selectionLimit > 1 }),
  pickPdf: () => openFileInput({ accept: 'application/pdf' }),
  readPickedPdf: async ({ uri }) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteTemporaryFiles: async () => objectUrls.splice(0).forEach((uri) => URL.revokeObjectURL(uri)),
};
