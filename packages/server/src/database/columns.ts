import { customType } from "drizzle-orm/pg-core";

/** A timestamptz column read and written as an ISO 8601 string, the form that the API uses. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});
