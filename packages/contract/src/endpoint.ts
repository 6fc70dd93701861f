import type { InferType, Schema } from "yup";

/** `session` also admits suspended accounts; `authenticated` and `moderator` do not. */
export type AccessLevel = "public" | "session" | "authenticated" | "moderator";

export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  url: string;
  summary: string;
  /** Required, so that no route is public by default. */
  access: AccessLevel;
  querySchema?: Schema;
  bodySchema?: Schema;
  /** The text fields of a multipart request. Its file part is always named `photo`. */
  multipartSchema?: Schema;
  responseSchema: Schema;
}

type SchemaOutput<S> = S extends Schema ? InferType<S> : undefined;

type ParameterNames<Url extends string> = Url extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParameterNames<Rest>
  : Url extends `${string}:${infer Name}`
    ? Name
    : never;

export type PathParameters<E extends Endpoint> = Record<ParameterNames<E["url"]>, string>;
export type RequestQuery<E extends Endpoint> = SchemaOutput<E["querySchema"]>;
export type RequestBody<E extends Endpoint> = SchemaOutput<E["bodySchema"]>;
export type ResponseBody<E extends Endpoint> = InferType<E["responseSchema"]>;

/** Preserves the literal types of `url` and `access`, from which handler types are derived. */
export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}
