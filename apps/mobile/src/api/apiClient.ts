import type {
  Endpoint,
  PathParameters,
  RequestBody,
  RequestQuery,
  ResponseBody,
} from "@overfence/contract";
import { create as createAxiosInstance, type AxiosRequestConfig } from "axios";
import { createContext, use } from "react";
import { ApiRequestError, convertToApiRequestError, OFFLINE_MESSAGE } from "./apiRequestError";

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export interface RequestInput<E extends Endpoint> extends Pick<
  AxiosRequestConfig,
  "signal" | "onUploadProgress"
> {
  params?: PathParameters<E>;
  query?: RequestQuery<E>;
  body?: RequestBody<E>;
  formData?: FormData;
}

export interface ApiClient {
  /** Rejects with an ApiRequestError. */
  sendRequest<E extends Endpoint>(endpoint: E, input?: RequestInput<E>): Promise<ResponseBody<E>>;
}

interface ApiClientOptions {
  baseUrl: string;
  token: string | undefined;
  isOffline(): boolean;
  /** Called after each request that was sent; `error` is undefined on success. */
  onSettled(error?: ApiRequestError): void;
}

function buildPath(urlPattern: string, params: Record<string, string> = {}): string {
  return urlPattern.replace(/:(\w+)/g, (_placeholder, name: string) =>
    encodeURIComponent(params[name] ?? ""),
  );
}

/** Signing in, signing out and deleting the account are always attempted. */
function isDisabledOffline({ method, access }: Endpoint): boolean {
  return method !== "GET" && (access === "authenticated" || access === "moderator");
}

export function createApiClient({
  baseUrl,
  token,
  isOffline,
  onSettled,
}: ApiClientOptions): ApiClient {
  const httpClient = createAxiosInstance({
    baseURL: baseUrl,
    // Expo's fetch rejects React Native's {uri} form parts, and reports no upload progress.
    adapter: "xhr",
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  return {
    async sendRequest(endpoint, { params, query, body, formData, ...requestConfig } = {}) {
      if (isOffline() && isDisabledOffline(endpoint))
        throw new ApiRequestError("offline", OFFLINE_MESSAGE);
      try {
        const response = await httpClient.request({
          ...requestConfig,
          method: endpoint.method,
          url: buildPath(endpoint.url, params),
          params: query,
          data: formData ?? body,
          timeout: formData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        });
        onSettled();
        return response.data;
      } catch (cause) {
        const error = convertToApiRequestError(cause);
        if (error.code !== "cancelled") onSettled(error);
        throw error;
      }
    },
  };
}

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  const apiClient = use(ApiClientContext);
  if (!apiClient) throw new Error("useApiClient requires an ancestor ApiProvider");
  return apiClient;
}
