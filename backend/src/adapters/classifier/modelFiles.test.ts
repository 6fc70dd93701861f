import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { beforeEach, describe, expect, test } from "vitest";
import { startModelHost } from "../../../../test/drafting/modelHost";

let host;

beforeEach(async () => {
  host = await startModelHost();
});

function sendNotFound(response) {
  response.writeHead(404).end();
}

function interruptDownload(response, contents) {
  response.writeHead(200, { "content-length": contents.length });
  response.write(contents.slice(0, 3), () => response.destroy());
}

function stallDownload(response) {
  response.flushHeaders();
}

describe("model files", () => {
  test("downloads the files into a model directory that does not exist yet", async () => {
    const modelDirectory = path.join(host.modelDirectory, "models");
    const app = await host.startApp({ modelDirectory });
    await app.waitForModelStatus("ready");

    expect(readdirSync(modelDirectory).sort()).toEqual(["imagenetLabels", "labeler", "mobileNet"]);
  });

  test("requests nothing when the stored files are intact", async () => {
    host.storeFiles();
    const app = await host.startApp();
    await app.waitForModelStatus("ready");

    expect(host.sendFile).not.toHaveBeenCalled();
  });

  test("replaces a corrupt stored file", async () => {
    host.storeFiles({ mobileNet: "weightz" });
    const app = await host.startApp();
    await app.waitForModelStatus("ready");

    expect(readFileSync(path.join(host.modelDirectory, "mobileNet"), "utf8")).toBe("weights");
  });

  test("starts no worker with a corrupt file that cannot be replaced", async () => {
    host.storeFiles({ mobileNet: "weightz" });
    host.sendFile.mockImplementation(sendNotFound);
    const app = await host.startApp();
    await app.waitForModelStatus("unavailable");

    expect(host.workerTasks.load).not.toHaveBeenCalled();
  });

  test.for([
    ["an interrupted download", interruptDownload],
    ["a download with a wrong checksum", (response) => response.end("<html>Sign in</html>")],
    ["a 404", sendNotFound],
  ])("stores nothing from %s", async ([, sendFile]) => {
    host.sendFile.mockImplementation(sendFile);
    const app = await host.startApp();
    await app.waitForModelStatus("unavailable");

    expect(readdirSync(host.modelDirectory)).toEqual([]);
  });

  test("retries after an interrupted download", async () => {
    host.sendFile.mockImplementationOnce(interruptDownload);
    const app = await host.startApp({ initialRetryDelayMs: 10 });
    await app.waitForModelStatus("ready");

    expect((await app.requestDraft()).body.title).toBe("Sofa");
  });

  test("reports loading while a download is in progress", async () => {
    host.sendFile.mockImplementation(stallDownload);
    const app = await host.startApp();

    expect(await app.getModelStatus()).toBe("loading");
  });

  test("aborts a stalled download after loadTimeoutMs", async () => {
    host.sendFile.mockImplementation(stallDownload);
    const app = await host.startApp({ loadTimeoutMs: 50 });
    await app.waitForModelStatus("unavailable");

    expect(host.logRecords.at(-1).err.message).toContain("loadTimeoutMs");
  });

  test("schedules no retry when the server closes during a download", async () => {
    host.sendFile.mockImplementation(stallDownload);
    const app = await host.startApp();
    await app.server.draftGenerator.close();

    expect(host.logRecords.map(({ msg }) => msg)).toEqual(["Downloading model file"]);
  });
});

describe("without model files", () => {
  let app;

  beforeEach(async () => {
    host.sendFile.mockImplementation(sendNotFound);
    app = await host.startApp();
    await app.waitForModelStatus("unavailable");
  });

  test("logs the cause and how to fill MODEL_DIR", () => {
    expect(host.logRecords.at(-1)).toMatchObject({
      msg: expect.stringContaining("MODEL_DIR"),
      err: { message: expect.stringContaining("404") },
      modelDirectory: host.modelDirectory,
      urls: Object.keys(host.contentsById).map((id) => expect.stringContaining(id)),
    });
  });

  test.for([
    [{ itemName: "Armchair" }, "Armchair"],
    [{ hint: "Trek bike, barely used" }, "Trek bike"],
    [{ hint: "theremin" }, "Theremin"],
    [{ type: "skill", hint: "Spanish" }, "Spanish lessons"],
  ])("drafts from %o alone", async ([fields, expectedTitle]) => {
    expect((await app.requestDraft(fields)).body.title).toBe(expectedTitle);
  });

  test.for([{}, { hint: "", itemName: "" }, { hint: "switch is broken" }, { type: "skill" }])(
    "responds with draft_unavailable to %o",
    async (fields) => {
      expect(await app.requestDraft(fields)).toMatchObject({
        statusCode: 503,
        body: { code: "draft_unavailable" },
      });
    },
  );
});
