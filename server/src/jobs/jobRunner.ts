import { setTimeout as delay } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../context';
import type { Job } from './job';

export interface JobRunner {
  stop(): Promise<void>;
}

const RESTART_DELAY_MS = 1000;

const logLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

function startWorkers(context: ServerContext, jobs: Job<never>[]): Promise<Runner> {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload) => job.run(context, payload as never);
  }
  return run({
    pgPool: context.pool,
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[logLevels[level]](message)),
    // Without batching, a connection lost while a job's result is saved is an unhandled rejection,
    // which ends the process. With batching it only stops the workers.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}

/** Runs `jobs`, and restarts the workers whenever a database error stops them. */
export async function startJobRunner(
  context: ServerContext,
  jobs: Job<never>[],
): Promise<JobRunner> {
  let workers = await startWorkers(context, jobs);
  let isStopping = false;
  let pendingRestart: Promise<void> | undefined;

  function restartAfterExit(): void {
    void Promise.allSettled([workers.promise]).then(() => {
      pendingRestart = restartWorkers();
    });
  }

  async function restartWorkers(): Promise<void> {
    while (!isStopping) {
      await delay(RESTART_DELAY_MS);
      try {
        workers = await startWorkers(context, jobs);
        restartAfterExit();
        return;
      } catch (error) {
        context.logger.warn({ err: error }, 'Job workers failed to restart');
      }
    }
  }

  restartAfterExit();
  return {
    async stop() {
      isStopping = true;
      await pendingRestart;
      // `stop` rejects if the workers have already exited.
      await Promise.allSettled([workers.stop()]);
    },
  };
}
