export const ERROR_STATUS = {
  bad_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  gone: 410,
  invalid: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  /** User-facing text. */
  message: string;
  /** User-facing text that gives the cause, to show beneath `message`. */
  detail?: string;
  /** The request field that caused an `invalid` error. */
  field?: string;
  /** Seconds until a `rate_limited` request may be repeated. */
  retryAfter?: number;
}

/** An error of the HTTP contract: thrown by rules and routes, and rethrown by the client. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ErrorCode;
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, details?: Omit<ErrorBody, "code" | "message">) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.body = { ...details, code, message };
  }
}

/** True for 403 and 422, the responses that a retry cannot change. */
export function isRefusal(error: unknown): error is ApiError & { code: "forbidden" | "invalid" } {
  return error instanceof ApiError && (error.code === "forbidden" || error.code === "invalid");
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.code === "unauthorized";
}
