import { expect } from "vitest";
import { createClient, test } from "../../../test/server";

test("a request is logged once, with its path and status", async ({ server }) => {
  await createClient(server).get("/listings?lat=51.55&lng=-0.05");

  const entries = server.logLines.map((line) => JSON.parse(line)).filter(({ reqId }) => reqId);

  expect(entries).toMatchObject([
    { req: { method: "GET", path: "/listings" }, res: { statusCode: 401 } },
  ]);
});
