import multipart from "@fastify/multipart";
import websocket from "@fastify/websocket";
import { getHealthEndpoint, MAX_JSON_BYTES } from "@overfence/contract";
import fastify, { type FastifyInstance } from "fastify";
import { createContext, type Dependencies } from "./context";
import { registerAccountRoutes } from "./features/accounts/routes";
import { registerAccessControl } from "./features/auth/accessControl";
import { registerPasskeyRoutes } from "./features/auth/passkeyRoutes";
import { registerAuthRoutes } from "./features/auth/routes";
import { registerBadgeRoutes } from "./features/badges/routes";
import { registerChatRoutes } from "./features/chat/routes";
import { registerSocketRoute } from "./features/chat/socketRoute";
import { registerDeactivationRoutes } from "./features/deactivation/routes";
import { registerDiscoverRoutes } from "./features/discover/routes";
import { registerDraftingRoutes } from "./features/drafting/routes";
import { registerListingRoutes } from "./features/listings/routes";
import { registerMatchingRoutes } from "./features/matching/routes";
import { registerMediaRoutes } from "./features/media/routes";
import { registerModerationRoutes } from "./features/moderation/routes";
import { registerNotificationRoutes } from "./features/notifications/routes";
import { registerUnsubscribePage } from "./features/notifications/unsubscribePage";
import { registerPlaceRoutes } from "./features/places/routes";
import { registerPolicyPages } from "./features/policies/routes";
import { registerTradeRoutes } from "./features/trades/routes";
import { handleError, handleNotFound } from "./platform/errorHandler";
import { registerJsonParser } from "./platform/jsonParser";
import { SingleLineLogController } from "./platform/logger";
import { registerOpenApi } from "./platform/openApi";
import { handleClientError, registerUpgradeGuard } from "./platform/protocolErrors";
import { registerRoute } from "./platform/registerRoute";
import { registerSecurityHeaders } from "./platform/securityHeaders";
import { MINUTE_MS } from "./platform/time";

// Allows a full-size upload over a slow mobile connection.
const REQUEST_TIMEOUT_MS = 3 * MINUTE_MS;

export async function buildApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: dependencies.logger,
    logController: new SingleLineLogController(),
    trustProxy: dependencies.config.trustProxy,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
    // Fastify's 503 is not in our error format, and the database is open until requests have ended.
    return503OnClosing: false,
  });
  const context = createContext(dependencies);
  app.decorate("context", context);
  app.addHook("onClose", async () => {
    await context.draftGenerator.close();
    context.gazetteer.close();
    context.database.close();
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  registerJsonParser(app);
  await registerSecurityHeaders(app);
  await app.register(multipart);
  await app.register(websocket, { options: { maxPayload: MAX_JSON_BYTES } });
  await registerOpenApi(app);
  registerAccessControl(app);
  registerUpgradeGuard(app, "/ws");

  registerRoute(app, getHealthEndpoint, () => ({
    ok: true,
    modelStatus: context.draftGenerator.getModelStatus(),
  }));
  registerAccountRoutes(app);
  registerPlaceRoutes(app);
  registerPolicyPages(app);
  registerAuthRoutes(app);
  registerPasskeyRoutes(app);
  registerMediaRoutes(app);
  registerNotificationRoutes(app);
  registerUnsubscribePage(app);
  registerMatchingRoutes(app);
  registerChatRoutes(app);
  registerSocketRoute(app);
  registerBadgeRoutes(app);
  registerDraftingRoutes(app);
  registerListingRoutes(app);
  registerTradeRoutes(app);
  registerDiscoverRoutes(app);
  registerDeactivationRoutes(app);
  registerModerationRoutes(app);
  return app;
}
