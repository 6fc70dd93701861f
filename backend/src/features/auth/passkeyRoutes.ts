import {
  deletePasskeyEndpoint,
  listPasskeysEndpoint,
  registerPasskeyEndpoint,
  signInWithPasskeyEndpoint,
  startPasskeyRegistrationEndpoint,
  startPasskeySignInEndpoint,
} from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { createSinglePage } from "../../platform/pagination";
import { registerRoute, registerTransactionRoute } from "../../platform/registerRoute";
import { deletePasskey, listPasskeys } from "./passkeyRepository";
import {
  registerPasskey,
  signInWithPasskey,
  startPasskeyRegistration,
  startPasskeySignIn,
} from "./passkeys";

/** iOS and Android use a domain's passkeys only in the apps that these files name. */
function registerAssociationFiles(app: FastifyInstance): void {
  const { iosAppId, androidPackageName, androidFingerprints } = app.context.config.passkeys;
  const routeOptions = { schema: { hide: true } };

  app.get("/.well-known/apple-app-site-association", routeOptions, () => ({
    webcredentials: { apps: iosAppId ? [iosAppId] : [] },
  }));
  app.get("/.well-known/assetlinks.json", routeOptions, () =>
    androidFingerprints.map((fingerprint) => ({
      relation: [
        "delegate_permission/common.handle_all_urls",
        "delegate_permission/common.get_login_creds",
      ],
      target: {
        namespace: "android_app",
        package_name: androidPackageName,
        sha256_cert_fingerprints: [fingerprint],
      },
    })),
  );
}

export function registerPasskeyRoutes(app: FastifyInstance): void {
  const { context } = app;

  registerAssociationFiles(app);
  registerRoute(app, startPasskeyRegistrationEndpoint, ({ userId }) =>
    startPasskeyRegistration(context, userId),
  );
  registerRoute(app, registerPasskeyEndpoint, ({ userId, body }) =>
    registerPasskey(context, userId, body),
  );
  registerRoute(app, startPasskeySignInEndpoint, () => startPasskeySignIn(context), {
    rateLimit: "requests",
  });
  registerRoute(app, signInWithPasskeyEndpoint, ({ body }) => signInWithPasskey(context, body), {
    rateLimit: "requests",
  });
  registerRoute(app, listPasskeysEndpoint, ({ userId }) =>
    createSinglePage(listPasskeys(context.database, userId)),
  );
  registerTransactionRoute(app, deletePasskeyEndpoint, (transaction, { userId, params }) =>
    deletePasskey(transaction, userId, params.id),
  );
}
