import type { ServerContext } from '../../server/src/context';
import { deleteUnattachedFilesJob } from '../../server/src/files/cleanUpJob';
import type { TestBackend } from './testBackend';

/** Runs the server's clean-up of unattached files as it would run `dayCount` days from now. */
export function runFileCleanUp({ server }: TestBackend, dayCount: number) {
  const clock = { getTime: () => new Date(Date.now() + dayCount * 24 * 60 * 60_000) };
  const context = { database: server.database, clock } as ServerContext;
  return deleteUnattachedFilesJob.run(context, undefined);
}
