import { createLatch, runInApp } from "./app";
import { systemEvents } from "./bridge";
import { device } from "./device";
import { interceptors, sentRequests } from "./mocks/networking";
import { terminateSockets } from "./mocks/webSocketModule";

// A route is a method and a path with optional parameters, such as "PUT /saves/:id".
function createRoutePattern(route) {
  return new RegExp(`^${route.replace(/:\w+/g, "[^/]+")}$`);
}

function interceptNextRequest(route, handleRequest) {
  interceptors.push({ routePattern: createRoutePattern(route), handleRequest });
}

/** Without `route`, returns every request. */
export function listRequests(route = ".*") {
  return sentRequests.filter((request) => createRoutePattern(route).test(request.route));
}

/** The server never sees the request, and the app receives an error response with `message`. */
export function failNextRequest(route, message = "Something broke on our side.") {
  stubNextResponse(route, 500, { code: "internal_error", message });
}

export function stubNextResponse(route, status, body) {
  interceptNextRequest(route, () => ({ status, headers: {}, text: JSON.stringify(body) }));
}

/** A proxy answers every request to `route` with its own error page. */
export function blockRoute(route) {
  device.blockedRoute = route;
}

/** The server handles the request, and the connection drops before the response arrives. */
export function dropNextResponse(route) {
  interceptNextRequest(route, async (transmitRequest) => {
    await transmitRequest();
    throw new Error("The connection was reset");
  });
}

/** Returns a function that lets the request reach the server. */
export function holdNextRequest(route) {
  const { released, release } = createLatch();
  interceptNextRequest(route, (transmitRequest) => released.then(transmitRequest));
  return release;
}

/** The server handles the request at once. Returns a function that delivers its response. */
export function holdNextResponse(route) {
  const { released, release } = createLatch();
  interceptNextRequest(route, async (transmitRequest) => {
    const response = await transmitRequest();
    await released;
    return response;
  });
  return release;
}

export function setNetwork(network) {
  device.network = network;
  if (network === "offline") terminateSockets();
  return runInApp(() => systemEvents.emit("network"));
}

/** Drops the socket without a change that NetInfo would report. */
export function dropSocket() {
  return runInApp(terminateSockets);
}
