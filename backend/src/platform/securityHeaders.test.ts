import { expect } from "vitest";
import { createClient, createUser, test, uploadPhoto } from "../../../test/server";

const EXPECTED_API_HEADERS = {
  "cache-control": "no-store",
  "content-security-policy": expect.stringContaining("default-src 'none'"),
  "strict-transport-security": expect.stringContaining("max-age"),
  "x-content-type-options": "nosniff",
};

test("an API response has the API's security headers", async ({ server }) => {
  const user = await createUser(server);

  expect((await user.get("/me")).headers).toMatchObject(EXPECTED_API_HEADERS);
});

test("a 401 response has the API's security headers", async ({ server }) => {
  expect((await createClient(server).get("/me")).headers).toMatchObject(EXPECTED_API_HEADERS);
});

test("a page has a policy that allows its own resources", async ({ server }) => {
  const { headers } = await createClient(server).get("/docs");

  expect(headers["content-security-policy"]).toContain("default-src 'self'");
});

test("a photo may be cached, but its type may not be guessed", async ({ server }) => {
  const user = await createUser(server);

  const { headers } = await user.get((await uploadPhoto(user)).url);

  expect(headers).toMatchObject({
    "cache-control": expect.stringContaining("max-age"),
    "x-content-type-options": "nosniff",
  });
});
