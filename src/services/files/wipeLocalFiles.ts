import type { Device } from '../../device/device';
import { UPLOADS_DIRECTORY } from './paths';

/** Deletes every local file except the upload queue's. */
export async function wipeLocalFiles({ device }: { device: Device }): Promise<void> {
  const { files } = device;
  const entryNames = await files.listDirectory('');
  const deletions = entryNames
    .filter((name) => name !== UPLOADS_DIRECTORY)
    .map((name) => files.deletePath(name));
  await Promise.all([...deletions, files.clearTemporaryFiles()]);
}
