import * as contract from "@overfence/contract";

/** Every endpoint that the contract exports, by a route name such as "GET /trades/:id". */
export const ENDPOINTS = Object.fromEntries(
  Object.values(contract)
    .filter((value) => value?.method && value.url)
    .map((endpoint) => [`${endpoint.method} ${endpoint.url}`, endpoint]),
);

export const ROUTE_NAMES = Object.keys(ENDPOINTS).sort();

/** `id` is the value of the URL's path parameter. */
export function buildUrl(routeName, { id = "", query = {} }) {
  const pathName = ENDPOINTS[routeName].url.replace(/:\w+/, () => encodeURIComponent(id));
  return `${pathName}?${new URLSearchParams(query)}`;
}

export function sendRouteRequest(client, routeName, input) {
  return client.sendRequest(ENDPOINTS[routeName].method, buildUrl(routeName, input), input.body);
}
