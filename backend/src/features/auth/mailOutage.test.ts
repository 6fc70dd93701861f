import { expect } from "vitest";
import { test } from "../../../../test/server";
import { createVisitor, requestCode } from "../../../../test/server/emailSignIn";
import { createErrorResponse } from "../../../../test/server/userActions";

const EMAIL = "ada@example.com";

test("asks the user to try again when the SMTP server is down", async ({ server }) => {
  await server.mailbox.close();

  const response = await createVisitor(server).post("/auth/email-code", { email: EMAIL });

  expect(response).toMatchObject(createErrorResponse(503, "mail_unavailable"));
  expect(response.body.message).toContain("try again");
});

test("failed deliveries do not count against the hourly limit", async ({ server }) => {
  const visitor = createVisitor(server);
  await server.mailbox.close();
  for (let index = 0; index < 5; index++) await visitor.post("/auth/email-code", { email: EMAIL });

  const response = await visitor.post("/auth/email-code", { email: EMAIL });

  expect(response.statusCode).toBe(503);
});

test("a failed delivery leaves the previous code valid", async ({ server }) => {
  const visitor = createVisitor(server);
  const code = await requestCode(server, visitor, EMAIL);
  await server.mailbox.close();
  await visitor.post("/auth/email-code", { email: EMAIL });

  const response = await visitor.post("/auth/verify", { email: EMAIL, code });

  expect(response.statusCode).toBe(200);
});
