import escapeHtml from "escape-html";
import type { FastifyReply } from "fastify";

/** Sends a plain page. The caller escapes any text that it interpolates into `bodyHtml`. */
export function sendHtmlPage(reply: FastifyReply, title: string, bodyHtml: string): FastifyReply {
  return reply.type("text/html; charset=utf-8").send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(title)} · Overfence</title>
<style>
  body { font: 17px/1.55 system-ui, sans-serif; max-width: 40rem; margin: 2rem auto; padding: 0 1rem; }
  button { font: inherit; padding: 0.7rem 1.2rem; }
</style>
<main>
<h1>${escapeHtml(title)}</h1>
${bodyHtml}
</main>
</html>`);
}
