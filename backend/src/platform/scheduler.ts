import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyInstance } from "fastify";

export type Job = () => void | Promise<void>;

const JOB_INTERVAL_MS = 30_000;
// A job that is still running after this time resumes from the database at the next start.
const JOB_SHUTDOWN_TIMEOUT_MS = 3000;

/** Runs each job when `app` starts listening and then at an interval, never overlapping itself. */
export function scheduleJobs(app: FastifyInstance, jobs: Record<string, Job>): void {
  const runningJobs = new Map<string, Promise<void>>();
  let timer: NodeJS.Timeout | undefined;

  function startIdleJobs(): void {
    for (const [jobName, runJob] of Object.entries(jobs)) {
      if (runningJobs.has(jobName)) continue;
      const completion = Promise.resolve()
        .then(runJob)
        .catch((error: unknown) => app.log.error({ err: error, jobName }, "Scheduled job failed"))
        .finally(() => runningJobs.delete(jobName));
      runningJobs.set(jobName, completion);
    }
  }

  app.addHook("onListen", async () => {
    startIdleJobs();
    timer = setInterval(startIdleJobs, JOB_INTERVAL_MS);
  });
  app.addHook("preClose", async () => clearInterval(timer));
  // onClose hooks run in reverse order, so this one precedes the closing of the database.
  app.addHook("onClose", async () => {
    const timeout = sleep(JOB_SHUTDOWN_TIMEOUT_MS, undefined, { ref: false });
    await Promise.race([Promise.all(runningJobs.values()), timeout]);
  });
}
