import { getCurrentUserEndpoint, updateProfileEndpoint } from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { registerRoute, registerTransactionRoute } from "../../platform/registerRoute";
import { getOwnUpload, releaseUploads } from "../media/uploads";
import { normalizeArea } from "../places/area";
import { getProfile, updateProfile } from "./profile";

export function registerAccountRoutes(app: FastifyInstance): void {
  const { database, gazetteer } = app.context;
  const { currency } = app.context.config;

  registerRoute(app, getCurrentUserEndpoint, ({ userId }) => ({
    ...getProfile(database, userId),
    currency,
  }));

  registerTransactionRoute(app, updateProfileEndpoint, (transaction, { userId, body }) => {
    const previousAvatarUrl = getProfile(transaction, userId).avatarUrl;
    if (body.avatarUrl !== undefined && previousAvatarUrl) {
      releaseUploads(transaction, [previousAvatarUrl]);
    }

    const avatarUrl =
      typeof body.avatarUrl === "string"
        ? getOwnUpload(transaction, userId, body.avatarUrl).url
        : body.avatarUrl;
    updateProfile(transaction, userId, normalizeArea(gazetteer, { ...body, avatarUrl }));
    return { ...getProfile(transaction, userId), currency };
  });
}
