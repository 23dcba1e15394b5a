import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';

export function registerHealthRoute(app: FastifyInstance, { pool }: ServerContext): void {
  app.get(
    '/health',
    {
      config: { isPublic: true },
      schema: { summary: 'Check that the server and database answer' },
    },
    async () => {
      await pool.query('select 1');
      return { status: 'ok' };
    },
  );
}
