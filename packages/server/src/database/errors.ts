import { ApiError } from "@taptrail/protocol/errors";
import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** Drizzle's wrapper quotes the query parameters in its message, so only its cause is safe to log. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Maps the SQLSTATE classes that request data can cause to an `invalid` error. */
export function translateDatabaseError(error: unknown): ApiError | null {
  const cause = unwrapQueryError(error);
  const sqlState = cause instanceof pg.DatabaseError ? cause.code : undefined;
  if (sqlState === "23505") return new ApiError("invalid", "This already exists");
  if (sqlState === "23503")
    return new ApiError("invalid", "Something that this refers to no longer exists");
  return sqlState?.startsWith("22") ? new ApiError("invalid", "This value can't be saved") : null;
}
