import { ApiError, ERROR_STATUS } from "@taptrail/protocol/errors";
import { PROTOCOL_HEADER } from "@taptrail/protocol/protocol-number";
import {
  errorBodySchema,
  isAbsentSchema,
  type Route,
  type RouteResponse,
} from "@taptrail/protocol/route";
import * as z from "@taptrail/protocol/zod";
import axios, { type AxiosResponse } from "axios";
import {
  createStatusError,
  UnreachableError,
  UnreadableReplyError,
  type Backend,
  type CallOptions,
  type ServerAccess,
} from "./backend";
import { buildRoutePath } from "./route-path";

const DEFAULT_TIMEOUT_MS = 30_000;

interface CallInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

function createReplyError({ headers, status }: AxiosResponse<unknown>, cause?: unknown): Error {
  const serverProtocol = Number(headers[PROTOCOL_HEADER.toLowerCase()]);
  return serverProtocol > 0 && status < 500
    ? new UnreadableReplyError(serverProtocol, { cause })
    : createStatusError(status, cause);
}

function parseResponse<R extends Route>(
  route: R,
  response: AxiosResponse<unknown>,
): RouteResponse<R> {
  const { status, data } = response;
  const isSuccess = isAbsentSchema(route.response)
    ? status === (route.status ?? 204)
    : status < 300;
  if (isSuccess) {
    const result = z.safeParse<R["response"]>(route.response, data);
    if (result.success) return result.data;
    throw createReplyError(response, result.error);
  }
  const body = errorBodySchema.safeParse(data).data;
  if (body && ERROR_STATUS[body.code] === status) throw new ApiError(body.code, body.message, body);
  throw createReplyError(response);
}

export function createHttpBackend({ serverUrl, token }: ServerAccess): Backend {
  const client = axios.create({
    baseURL: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });
  return {
    async call<R extends Route>(route: R, input: CallInput, options: CallOptions = {}) {
      const { onUploadProgress } = options;
      const response = await client
        .request<unknown>({
          method: route.method,
          url: buildRoutePath<Route>(route, input.params),
          params: input.query,
          data: options.rawBody ?? input.body,
          headers: {
            ...(route.requestType && { "Content-Type": route.requestType }),
            ...options.headers,
          },
          signal: options.signal,
          timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
          onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
        })
        .catch((cause: unknown) => {
          throw axios.isCancel(cause) ? cause : new UnreachableError({ cause });
        });
      return parseResponse(route, response);
    },
  };
}
