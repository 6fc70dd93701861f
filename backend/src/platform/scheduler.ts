import type { FastifyInstance } from "fastify";

export type Job = () => void | Promise<void>;

const JOB_INTERVAL_MS = 30_000;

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
  app.addHook("preClose", async () => {
    clearInterval(timer);
    await Promise.all(runningJobs.values());
  });
}
