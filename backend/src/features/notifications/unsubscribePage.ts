import { timingSafeEqual } from "node:crypto";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { AppContext } from "../../context";
import { sendHtmlPage } from "../../platform/htmlPage";
import { NotFoundError } from "../../platform/httpError";
import { computeKeyedHash } from "../../platform/keyedHash";
import { updateProfile } from "../accounts/profile";

const CONFIRMATION_HTML = `<p>Stop e-mails about matches, offers and messages that you missed?</p>
<form method="post"><button>Unsubscribe</button></form>`;
const RESULT_HTML = "<p>You can switch these e-mails back on in the app's Settings.</p>";

function computeSignature({ database }: AppContext, userId: string): string {
  return computeKeyedHash(database, "unsubscribe", userId);
}

export function createUnsubscribeUrl(context: AppContext, userId: string): string {
  const query = new URLSearchParams({ userId, signature: computeSignature(context, userId) });
  return `${context.config.publicUrl}/unsubscribe?${query}`;
}

function readSignedUserId(request: FastifyRequest): string {
  const query = request.query as Record<string, unknown>;
  const userId = String(query.userId);
  const actual = Buffer.from(String(query.signature));
  const expected = Buffer.from(computeSignature(request.server.context, userId));
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new NotFoundError("link");
  }
  return userId;
}

export function registerUnsubscribePage(app: FastifyInstance): void {
  const routeOptions = { schema: { hide: true } };

  // The scope confines the form parser to these routes.
  void app.register(async (scope) => {
    scope.addContentTypeParser(
      "application/x-www-form-urlencoded",
      { parseAs: "string" },
      scope.defaultTextParser,
    );

    // GET changes nothing, because mail scanners follow links.
    scope.get("/unsubscribe", routeOptions, (request, reply) => {
      readSignedUserId(request);
      return sendHtmlPage(reply, "Unsubscribe", CONFIRMATION_HTML);
    });
    scope.post("/unsubscribe", routeOptions, (request, reply) => {
      const userId = readSignedUserId(request);
      app.context.database.runTransaction((transaction) =>
        updateProfile(transaction, userId, { notifyEmail: false }),
      );
      return sendHtmlPage(reply, "You're unsubscribed", RESULT_HTML);
    });
  });
}
