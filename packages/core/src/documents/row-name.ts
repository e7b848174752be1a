import type { Row } from "@taptrail/protocol/entities/registry";
import { formatEndpoint } from "../api-docs/endpoint";

export function getRowName(row: Row | null | undefined): string {
  if (!row) return "";
  if ("name" in row) return row.name;
  if ("title" in row) return row.title;
  return "method" in row ? formatEndpoint(row) : "";
}
