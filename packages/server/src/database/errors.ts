import { ApiError } from "@taptrail/protocol/errors";
import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** Drizzle's wrapper quotes the query parameters in its message, so only its cause is safe to log. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function findSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** True for the SQLSTATE classes that fault the statement or its data, so a retry fails too. */
export function isStatementError(error: unknown): boolean {
  return /^(22|23|42)/.test(findSqlState(error) ?? "");
}

/** Maps a lock timeout to `unavailable`, and the SQLSTATEs that request data can cause to `invalid`. */
export function translateDatabaseError(error: unknown): ApiError | null {
  const sqlState = findSqlState(error);
  if (sqlState === "55P03")
    return new ApiError(
      "unavailable",
      "Other changes are still being saved. Try again in a moment.",
    );
  if (sqlState === "23505") return new ApiError("invalid", "This already exists");
  if (sqlState === "23503")
    return new ApiError("invalid", "Something that this refers to no longer exists");
  return sqlState?.startsWith("22") ? new ApiError("invalid", "This value can't be saved") : null;
}
