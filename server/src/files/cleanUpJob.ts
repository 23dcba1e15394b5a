import type { Job } from '../jobs/job';

export const UNATTACHED_RETENTION_DAYS = 7;

const DAY_MS = 24 * 60 * 60_000;

export const deleteUnattachedFilesJob: Job = {
  name: 'deleteUnattachedFiles',
  schedule: '17 * * * *',
  async run({ database, clock }) {
    const cutoff = new Date(clock.getTime().getTime() - UNATTACHED_RETENTION_DAYS * DAY_MS);
    await database
      .deleteFrom('files')
      .where('attached_to', 'is', null)
      .where('created_at', '<', cutoff)
      .execute();
  },
};
