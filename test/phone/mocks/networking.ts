import { subscribeToSystemEvent, systemEvents, trackNativeTask } from "../bridge";
import { device } from "../device";
import { host } from "../server";
import { readFileBytes } from "./fileSystem";

/** Every request that the app has sent in this test. */
export const sentRequests = [];
/** Each `{routePattern, handleRequest}` replaces the transport of one request. */
export const interceptors = [];

const PROXY_ERROR = { status: 502, headers: {}, text: "<h1>Bad Gateway</h1>" };

async function transmitRequest(request) {
  const formParts = request.formParts?.map((part) =>
    part.uri ? { ...part, bytes: readFileBytes(part.uri) } : part,
  );
  if (device.network === "offline") throw new Error("The network is unreachable");
  if (device.network === "unresponsive") return new Promise(() => {});
  if (request.route === device.blockedRoute) return trackNativeTask(Promise.resolve(PROXY_ERROR));
  return trackNativeTask(host.sendHttpRequest({ ...request, formParts }));
}

async function dispatchRequest(request) {
  const index = interceptors.findIndex(({ routePattern }) => routePattern.test(request.route));
  if (index < 0) return transmitRequest(request);
  const [{ handleRequest }] = interceptors.splice(index, 1);
  return handleRequest(() => transmitRequest(request));
}

function sendRequest(method, _name, url, headers, body, _type, _incremental, timeoutMs, onCreate) {
  const { pathname, searchParams } = new URL(url);
  const requestId = sentRequests.length + 1;
  const emitEvent = (eventName, ...values) => systemEvents.emit(eventName, [requestId, ...values]);
  const request = {
    method,
    url,
    headers,
    route: `${method} ${pathname}`,
    query: Object.fromEntries(searchParams),
    ...(body instanceof FormData ? { formParts: body.getParts() } : { text: body }),
    reportProgress: (percentage) => emitEvent("didSendNetworkData", percentage, 100),
  };
  sentRequests.push(request);
  onCreate(requestId);

  // XMLHttpRequest ignores the events of a request that has completed or was aborted.
  if (timeoutMs > 0)
    setTimeout(() => emitEvent("didCompleteNetworkResponse", "Timeout", true), timeoutMs);
  dispatchRequest(request).then(
    (response) => {
      emitEvent("didReceiveNetworkResponse", response.status, response.headers, url);
      emitEvent("didReceiveNetworkData", response.text);
      emitEvent("didCompleteNetworkResponse", null, false);
    },
    (error) => emitEvent("didCompleteNetworkResponse", error.message, false),
  );
}

/** RCTNetworking, beneath React Native's own XMLHttpRequest. */
export default { addListener: subscribeToSystemEvent, sendRequest, abortRequest() {} };
