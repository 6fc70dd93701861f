import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { WebSocket } from "ws";
import { findOrCreateUser, updateModeratorFlag } from "../../backend/src/features/accounts/users";
import { createTestSession } from "../../dev/server/devRoutes";

export const HOME_AREA = { lat: 51.55, lng: -0.05, areaLabel: "Hackney" };

/** Each method resolves with `{statusCode, headers, body}`; a JSON body is parsed, any other is a Buffer. */
export function createClient(server, { token = undefined, ipAddress = undefined } = {}) {
  async function sendRequest(method, url, payload) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const response = await server.app.inject({
      method,
      url,
      payload,
      headers,
      remoteAddress: ipAddress,
    });
    const isJson = response.headers["content-type"]?.includes("json");
    return {
      statusCode: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }
  return {
    sendRequest,
    get: (url) => sendRequest("GET", url),
    post: (url, body) => sendRequest("POST", url, body),
    put: (url, body) => sendRequest("PUT", url, body),
    patch: (url, body) => sendRequest("PATCH", url, body),
    delete: (url) => sendRequest("DELETE", url),
  };
}

/** Returns the body of a response that has to succeed. */
export async function readBody(responsePromise) {
  const { statusCode, body } = await responsePromise;
  if (statusCode !== 200)
    throw new Error(`Expected status 200, received ${statusCode}: ${JSON.stringify(body)}`);
  return body;
}

/** Returns the items of every page of a list. */
export async function listItems(client, url, cursor = undefined) {
  const pageUrl = cursor ? `${url}${url.includes("?") ? "&" : "?"}cursor=${cursor}` : url;
  const { items, nextCursor } = await readBody(client.get(pageUrl));
  return nextCursor ? [...items, ...(await listItems(client, url, nextCursor))] : items;
}

/** Returns a signed-in client with a complete profile. It skips the e-mail code, for speed. */
export async function createUser(
  server,
  { email = `${randomUUID()}@example.com`, isModerator = false, ...profile } = {},
) {
  const { database } = server.app.context;
  const id = database.runTransaction((transaction) => findOrCreateUser(transaction, email));
  if (isModerator) updateModeratorFlag(database, email, true);
  const { token } = createTestSession(server.app, id);
  const client = createClient(server, { token });
  const { displayName } = await readBody(
    client.patch("/me", {
      displayName: "Neighbour",
      acceptedRules: true,
      ...HOME_AREA,
      ...profile,
    }),
  );
  return { ...client, id, email, token, displayName };
}

/** Opens a real WebSocket. Its methods resolve after the server has handled all earlier frames. */
export async function openSocket(server, user) {
  const socket = new WebSocket(`ws://127.0.0.1:${server.port}/ws?token=${user.token}`);
  const events = [];
  socket.on("message", (data) => events.push(JSON.parse(data)));
  await once(socket, "open");

  async function flushFrames() {
    // A ping in the same TCP segment as a frame is answered first, so the second pong is the barrier.
    for (let roundTrip = 0; roundTrip < 2; roundTrip++) {
      socket.ping();
      await once(socket, "pong");
    }
  }

  return {
    socket,
    /** Returns the data of each received event of `type`; without `type`, every whole event. */
    async listEvents(type = undefined) {
      await flushFrames();
      return type
        ? events.filter((event) => event.type === type).map(({ data }) => data)
        : [...events];
    },
    async sendMessage(data) {
      socket.send(JSON.stringify({ type: "message.send", data }));
      await flushFrames();
    },
  };
}
