import { beforeEach, describe, expect, test, vi } from "vitest";
import { SOFA_SCORES } from "../../../../test/drafting/harness";
import { startModelHost } from "../../../../test/drafting/modelHost";
import { createJpeg } from "../../../../test/server";

const FAILED_RESPONSE = { statusCode: 503, body: { code: "draft_failed" } };

let host;

beforeEach(async () => {
  host = await startModelHost();
});

async function startReadyApp(options = {}) {
  const app = await host.startApp(options);
  await app.waitForModelStatus("ready");
  return app;
}

/** Makes the next task wait, and returns the function that completes it. */
function blockNextTask() {
  let resolveScores;
  const scoresPromise = new Promise((resolve) => (resolveScores = resolve));
  host.workerTasks.classify.mockReturnValueOnce(scoresPromise);
  return () => resolveScores(SOFA_SCORES);
}

describe.for([
  ["terminates", "exit"],
  ["throws", "throw"],
])("a worker that %s during a task", ([, result]) => {
  beforeEach(() => {
    host.workerTasks.classify.mockReturnValueOnce(result);
  });

  test("fails that draft", async () => {
    const app = await startReadyApp();

    expect(await app.requestDraft()).toMatchObject(FAILED_RESPONSE);
  });

  test("does not affect the next draft", async () => {
    const app = await startReadyApp();
    await app.requestDraft();

    expect((await app.requestDraft()).body.title).toBe("Sofa");
  });

  test("does not fail a draft that names its item", async () => {
    const app = await startReadyApp();

    expect((await app.requestDraft({ itemName: "Lamp" })).body.title).toBe("Lamp");
  });
});

describe("a full queue", () => {
  let app;
  let completeTask;
  let pendingResponse;

  beforeEach(async () => {
    app = await startReadyApp({ maxPendingCount: 1 });
    completeTask = blockNextTask();
    pendingResponse = app.requestDraft();
    await vi.waitUntil(() => host.workerTasks.classify.mock.calls.length === 1, 50_000);
  });

  test("rejects a further draft with draft_busy", async () => {
    const response = await app.requestDraft();
    completeTask();

    expect(response).toMatchObject({ statusCode: 503, body: { code: "draft_busy" } });
  });

  test("accepts drafts again once it drains", async () => {
    await app.requestDraft();
    completeTask();
    await pendingResponse;

    expect((await app.requestDraft()).body.title).toBe("Sofa");
  });
});

test("fails a draft whose task exceeds taskTimeoutMs", async () => {
  const app = await startReadyApp({ taskTimeoutMs: 50 });
  blockNextTask();

  expect(await app.requestDraft()).toMatchObject(FAILED_RESPONSE);
});

test("completes a queued draft when the worker terminates during an earlier one", async () => {
  const app = await startReadyApp();
  host.workerTasks.classify.mockReturnValueOnce("exit");
  const responses = await Promise.all([app.requestDraft(), app.requestDraft()]);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 503]);
});

test("retries when the worker fails to load the models", async () => {
  host.workerTasks.load.mockReturnValueOnce("throw");
  await startReadyApp({ initialRetryDelayMs: 10 });

  expect(host.workerTasks.load).toHaveBeenCalledTimes(2);
});

test("reports the models as unavailable when the worker bundle is missing", async () => {
  const app = await host.startApp({ workerPath: `${host.modelDirectory}/missing.js` });
  await app.waitForModelStatus("unavailable");

  expect(host.logRecords.at(-1).err.message).toContain("missing.js");
});

test.for([
  { width: 1, height: 1 },
  { width: 2000, height: 2 },
])("crops a photo of $width by $height pixels", async (size) => {
  const app = await startReadyApp();
  await app.requestDraft({}, await createJpeg(size));

  expect(host.workerTasks.classify).toHaveBeenCalledOnce();
});
