import type { Family } from './family';
import type { Agency, AgencyJob } from './feature';

const POLL_INTERVAL_MS = 100;

/** Runs `job` after the agency's processing delay, even if the agency restarts in between. */
export function scheduleJob<Payload>(
  agency: Agency,
  family: Family,
  job: AgencyJob<Payload>,
  payload: Payload,
): void {
  family.jobs.push({ name: job.name, payload, dueAtMs: Date.now() + agency.processingDelayMs });
}

/** Runs the family's jobs that are due at or before `deadlineMs`. */
export async function runDueJobs(
  agency: Agency,
  family: Family,
  definitions: AgencyJob<never>[],
  deadlineMs: number,
): Promise<void> {
  const dueJobs = family.jobs.filter((job) => job.dueAtMs <= deadlineMs);
  family.jobs = family.jobs.filter((job) => job.dueAtMs > deadlineMs);
  for (const { name, payload } of dueJobs) {
    const definition = definitions.find((candidate) => candidate.name === name);
    await definition?.run(agency, family, payload as never);
    agency.store.saveFamily(family);
  }
}

export function startJobTimer(agency: Agency, definitions: AgencyJob<never>[]): () => void {
  const timer = setInterval(() => {
    for (const family of agency.store.listFamilies()) {
      runDueJobs(agency, family, definitions, Date.now()).catch(console.error);
    }
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
