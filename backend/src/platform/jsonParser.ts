import type { FastifyInstance } from "fastify";

/** Accepts an empty body, because many clients send the JSON Content-Type with every request. */
export function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      void parseJson(request, body || "{}", done);
    },
  );
}
