import { expect, onTestFinished } from "vitest";
import { createClient, readBody, startTestServer } from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";

test.for([
  ["/rules", "No weapons, drugs or live animals"],
  ["/privacy", "keyed hash of your e-mail address"],
  ["/delete-account", "Delete my account"],
])("%s is a public page that says %j", async ([url, expectedText], { server }) => {
  const response = await createClient(server).get(url);

  expect(response.headers["content-type"]).toBe("text/html; charset=utf-8");
  expect(String(response.body)).toContain(expectedText);
});

test.for(["/rules", "/privacy", "/delete-account"])(
  "%s gives MAIL_FROM as the default contact address",
  async (url, { server }) => {
    const page = await readBody(createClient(server).get(url));

    expect(String(page)).toContain('href="mailto:hello@overfence.example"');
  },
);

test("CONTACT_EMAIL replaces the contact address", async () => {
  const server = await startTestServer({ environment: { CONTACT_EMAIL: "help@example.org" } });
  onTestFinished(() => server.dispose());

  const page = await readBody(createClient(server).get("/privacy"));

  expect(String(page)).toContain('href="mailto:help@example.org"');
});
