import type { Job } from '../jobs/job';

export const authCleanupJob: Job = {
  name: 'delete_expired_auth_rows',
  schedule: '17 * * * *',
  async run({ database, clock }) {
    const now = clock.getTime();
    await database.deleteFrom('password_attempts').where('expires_at', '<=', now).execute();
    await database.deleteFrom('devices').where('expires_at', '<=', now).execute();
  },
};
