import fastify from "fastify";
import { expect, onTestFinished, test, vi } from "vitest";
import { scheduleJobs } from "../../backend/src/platform/scheduler";

async function startScheduler(jobs) {
  const app = fastify();
  scheduleJobs(app, jobs);
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  onTestFinished(async () => {
    await app.close();
    vi.useRealTimers();
  });
  await app.listen({ host: "127.0.0.1", port: 0 });
  return app;
}

const runForever = () => new Promise(() => {});

test("a failed job runs again at the next interval", async () => {
  const failingJob = vi.fn().mockRejectedValue(new Error("Disk full"));
  await startScheduler({ failingJob });

  await vi.advanceTimersToNextTimerAsync();

  expect(failingJob).toHaveBeenCalledTimes(2);
});

test("a running job is not started again", async () => {
  const slowJob = vi.fn(runForever);
  await startScheduler({ slowJob });

  await vi.advanceTimersToNextTimerAsync();

  expect(slowJob).toHaveBeenCalledTimes(1);
});

test("a job that never ends does not block the shutdown", async () => {
  const app = await startScheduler({ runForever });

  await expect(app.close()).resolves.toBeUndefined();
});
