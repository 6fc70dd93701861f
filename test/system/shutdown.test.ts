import { expect, test } from "vitest";
import { connectSocket, signInByEmail } from "../../bench/durability/httpClient";
import { deployServer } from "./support/fixtures";
import { openRawConnection, POLL_OPTIONS, waitForClose } from "./support/network";

const ABNORMAL_CLOSE_CODE = 1006;
const REQUEST_BODY = JSON.stringify({ email: "ada@example.com" });

async function connectSignedInSocket(deployment) {
  return connectSocket(deployment, await signInByEmail(deployment, "ada@example.com"));
}

/** Returns a keep-alive connection on which the server is waiting for REQUEST_BODY. */
async function startRequest(deployment) {
  const connection = await openRawConnection(deployment);
  connection.write(
    "POST /auth/email-code HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n" +
      `Content-Length: ${REQUEST_BODY.length}\r\nExpect: 100-continue\r\n\r\n`,
  );
  await expect.poll(connection.getReceivedText, POLL_OPTIONS).toContain("100 Continue");
  return connection;
}

function isServing(deployment) {
  return fetch(`${deployment.url}/health`).then(
    ({ ok }) => ok,
    () => false,
  );
}

test.each(["SIGTERM", "SIGINT"])("%s ends an idle keep-alive connection", async (signal) => {
  const deployment = await deployServer();
  const connection = await openRawConnection(deployment);
  connection.write("GET /health HTTP/1.1\r\nHost: localhost\r\n\r\n");
  await expect.poll(connection.getReceivedText, POLL_OPTIONS).toContain("keep-alive");

  expect(await deployment.stop(signal)).toBe(0);
});

test("shutdown finishes an in-flight request", async () => {
  const deployment = await deployServer();
  const connection = await startRequest(deployment);

  const exitCode = deployment.stop();
  await expect.poll(() => isServing(deployment), POLL_OPTIONS).toBe(false);
  connection.write(REQUEST_BODY);

  await expect.poll(connection.getReceivedText, POLL_OPTIONS).toContain("200 OK");
  expect(await exitCode).toBe(0);
});

// Ctrl-C under `npm start` can deliver SIGINT twice: from the terminal and from npm.
test("a repeated signal does not abort the shutdown", async () => {
  const deployment = await deployServer();
  const connection = await startRequest(deployment);
  deployment.child.kill("SIGINT");
  await expect.poll(() => isServing(deployment), POLL_OPTIONS).toBe(false);

  const exitCode = deployment.stop("SIGINT");
  connection.write(REQUEST_BODY);

  expect(await exitCode).toBe(0);
});

test("a request whose body never arrives does not block the shutdown", async () => {
  const deployment = await deployServer();
  await startRequest(deployment);

  expect(await deployment.stop()).toBe(0);
});

test("shutdown closes a socket with a close frame", async () => {
  const deployment = await deployServer();
  const closeCode = waitForClose(await connectSignedInSocket(deployment));

  await deployment.stop();

  expect(await closeCode).not.toBe(ABNORMAL_CLOSE_CODE);
});

test("a socket that never answers the close frame does not block the shutdown", async () => {
  const deployment = await deployServer();
  const socket = await connectSignedInSocket(deployment);
  socket.pause();

  const exitCode = await deployment.stop();
  socket.terminate();

  expect(exitCode).toBe(0);
});
