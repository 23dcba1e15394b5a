import type { ServerContext } from '../context';
import { GatewayFailure } from '../gateway/errors';
import { enqueueJob } from '../jobs/job';
import { refreshPlaceCopy, refreshPlacesJob } from './placeCopy';

/** Resolves when every server process serves the new places, or a retry has been queued. */
export async function handlePlacesChanged(
  context: Pick<ServerContext, 'database' | 'gateway' | 'logger'>,
): Promise<void> {
  try {
    await refreshPlaceCopy(context);
  } catch (error) {
    if (!(error instanceof GatewayFailure)) {
      throw error;
    }
    context.logger.warn({ err: error }, 'Place refresh failed; queued a retry');
    await enqueueJob(context.database, refreshPlacesJob, {});
  }
}
