export const host: typeof import("./host") = globalThis.host;

export const {
  acceptTrade,
  createAcceptedTrade,
  createProposedTrade,
  createTraders,
  createUser,
  DAY_MS,
  FIXED_DRAFT,
  HOME_AREA,
  HttpError,
  listItems,
  openSocket,
  proposeSwap,
  publishTestListing,
  readBody,
} = host;

/** The current test's server, which has its own database. */
export let server: Awaited<ReturnType<typeof host.startTestServer>>;

export async function startServer() {
  server = await host.startTestServer();
}
