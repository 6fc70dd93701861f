import { readFileSync } from "node:fs";
import path from "node:path";
import escapeHtml from "escape-html";
import type { FastifyInstance } from "fastify";
import { RESOURCES_DIRECTORY } from "../../paths";
import { sendHtmlPage } from "../../platform/htmlPage";

const PAGE_TITLES = {
  rules: "Community rules",
  privacy: "Privacy",
  "delete-account": "Delete your account",
};

export function registerPolicyPages(app: FastifyInstance): void {
  const contactEmail = escapeHtml(app.context.config.contactEmail);
  const contactHtml = `<h2>Contact</h2><p>Write to <a href="mailto:${contactEmail}">${contactEmail}</a>.</p>`;

  for (const [pageName, title] of Object.entries(PAGE_TITLES)) {
    const contentHtml = readFileSync(
      path.join(RESOURCES_DIRECTORY, "pages", `${pageName}.html`),
      "utf8",
    );
    app.get(`/${pageName}`, { schema: { hide: true } }, (_request, reply) =>
      sendHtmlPage(reply, title, contentHtml + contactHtml),
    );
  }
}
