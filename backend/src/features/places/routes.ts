import {
  listNearbyPlacesEndpoint,
  roundCoordinates,
  searchPlacesEndpoint,
} from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import { createSinglePage } from "../../platform/pagination";
import { registerRoute } from "../../platform/registerRoute";
import { readOptionalPoint } from "./area";

export function registerPlaceRoutes(app: FastifyInstance): void {
  const { gazetteer } = app.context;

  registerRoute(app, searchPlacesEndpoint, ({ query }) =>
    createSinglePage(gazetteer.searchByName(query.q, readOptionalPoint(query))),
  );
  registerRoute(app, listNearbyPlacesEndpoint, ({ query }) =>
    createSinglePage(gazetteer.listNearbyPlaces(roundCoordinates(query))),
  );
}
