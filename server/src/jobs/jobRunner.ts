import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../context';
import type { Job } from './job';

const logLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

export function startJobRunner(context: ServerContext, jobs: Job<never>[]): Promise<Runner> {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload) => job.run(context, payload as never);
  }
  return run({
    pgPool: context.pool,
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[logLevels[level]](message)),
    taskList,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}
