import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import { errorResponseSchema, type Endpoint } from "@overfence/contract";
import { convertSchema } from "@sodaru/yup-to-json-schema";
import type { FastifyInstance, FastifySchema } from "fastify";
import type { Schema } from "yup";

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Overfence API", version: "1.0.0" },
      components: { securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } } },
    },
  });
  await app.register(swaggerUi, { routePrefix: "/docs", theme: { title: "Overfence API" } });
}

/** Omits the default that yup derives for each object, which the page would show as its example. */
function convertToJsonSchema(schema: Schema): ReturnType<typeof convertSchema> {
  const json = JSON.stringify(convertSchema(schema), (key, value: unknown) =>
    key === "default" && typeof value === "object" ? undefined : value,
  );
  return JSON.parse(json);
}

function describeMultipartBody(fieldsSchema: Schema): FastifySchema {
  const properties = {
    photo: { type: "string", format: "binary" },
    ...convertToJsonSchema(fieldsSchema).properties,
  };
  return {
    consumes: ["multipart/form-data"],
    body: { type: "object", required: ["photo"], properties },
  };
}

/** Builds the JSON schemas for the OpenAPI page and the serializer, which drops undeclared fields. */
export function createRouteSchema(endpoint: Endpoint): FastifySchema {
  return {
    summary: endpoint.summary,
    tags: endpoint.url.split("/").slice(1, 2),
    security: endpoint.access === "public" ? [] : [{ bearerToken: [] }],
    ...(endpoint.querySchema && { querystring: convertToJsonSchema(endpoint.querySchema) }),
    ...(endpoint.bodySchema && { body: convertToJsonSchema(endpoint.bodySchema) }),
    ...(endpoint.multipartSchema && describeMultipartBody(endpoint.multipartSchema)),
    response: {
      200: convertToJsonSchema(endpoint.responseSchema),
      "4xx": convertToJsonSchema(errorResponseSchema),
    },
  };
}
