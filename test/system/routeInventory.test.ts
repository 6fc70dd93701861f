import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { expect } from "vitest";
import { test } from "../server";
import { ROUTE_NAMES } from "./support/endpoints";
import { startConfiguredServer } from "./support/fixtures";

/** Except for the socket, access control does not cover these. A new entry needs a review. */
const NON_CONTRACT_ROUTE_NAMES = [
  "GET /ws",
  "GET /media/*",
  "GET /rules",
  "GET /privacy",
  "GET /delete-account",
  "GET /unsubscribe",
  "POST /unsubscribe",
  "GET /.well-known/apple-app-site-association",
  "GET /.well-known/assetlinks.json",
];

async function listFastifyRouteNames() {
  const routeNames = [];
  function observeRoutes({ fastify }) {
    fastify.addHook("onRoute", ({ method, url }) => {
      routeNames.push(...[method].flat().map((methodName) => `${methodName} ${url}`));
    });
  }
  subscribe("fastify.initialization", observeRoutes);
  await startConfiguredServer();
  unsubscribe("fastify.initialization", observeRoutes);
  // Fastify derives each HEAD route from a GET route, and /docs is the OpenAPI plugin's.
  return routeNames.filter((routeName) => !/^(HEAD |GET \/docs)/.test(routeName));
}

test("Fastify has the contract's routes, the known pages, and no other route", async () => {
  const routeNames = await listFastifyRouteNames();

  expect(routeNames.sort()).toEqual([...ROUTE_NAMES, ...NON_CONTRACT_ROUTE_NAMES].sort());
});

test("a HEAD request needs the session that its GET route needs", async ({ server }) => {
  const response = await fetch(`${server.url}/me`, { method: "HEAD" });

  expect(response.status).toBe(401);
});

test("the OpenAPI document lists every endpoint", async ({ server }) => {
  const { paths } = await (await fetch(`${server.url}/docs/json`)).json();

  const routeNames = Object.entries(paths).flatMap(([url, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${url.replace(/{(\w+)}/g, ":$1")}`,
    ),
  );

  expect(routeNames.sort()).toEqual(ROUTE_NAMES);
});

test("the server has every script and stylesheet of the OpenAPI page", async ({ server }) => {
  const page = await server.app.inject("/docs");
  const assetUrls = [...page.body.matchAll(/(?:src|href)="([^"]+)"/g)].map(
    ([, reference]) => new URL(reference, `${server.url}/docs`),
  );

  expect(assetUrls.map(String)).toContainEqual(expect.stringContaining("swagger-ui-bundle.js"));
  for (const { origin, pathname } of assetUrls) {
    expect(origin).toBe(server.url);
    expect((await server.app.inject(pathname)).statusCode, pathname).toBe(200);
  }
});

test("no object default replaces the OpenAPI page's generated examples", async ({ server }) => {
  const { body } = await server.app.inject("/docs/json");

  expect(body).not.toContain('"default":{');
});
