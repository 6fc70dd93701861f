import fastifyStatic from "@fastify/static";
import { uploadPhotoEndpoint } from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { registerRoute } from "../../platform/registerRoute";
import { readPhotoForm } from "./readPhotoForm";
import { MEDIA_URL_PREFIX, storePhoto } from "./storePhoto";

const PHOTO_PATH_PATTERN = /^\/[\da-f]{32}\.(jpg|webp)$/;

export function registerMediaRoutes(app: FastifyInstance): void {
  void app.register(fastifyStatic, {
    root: app.context.photoDirectory,
    prefix: MEDIA_URL_PREFIX,
    allowedPath: (pathName) => PHOTO_PATH_PATTERN.test(pathName),
    decorateReply: false,
    immutable: true,
    maxAge: "365d",
  });

  registerRoute(
    app,
    uploadPhotoEndpoint,
    async ({ userId, request }) => {
      const { photo } = await readPhotoForm(request);
      return storePhoto(app.context, userId, photo);
    },
    { rateLimit: "uploads" },
  );
}
