import type { EndpointFields } from "@taptrail/protocol/entities/endpoint";
import type { EnvironmentFields } from "@taptrail/protocol/entities/environment";

/** An operation as its file describes it, before any limit applies. `path` is empty without a URL. */
export interface Operation extends Omit<
  EndpointFields,
  "method" | "description" | "isDeprecated" | "responseStatus" | "otherResponses"
> {
  method: string;
}

/** What the reader of each format returns. */
export interface ApiDescription {
  operations: Operation[];
  environments: EnvironmentFields[];
  warnings: string[];
}
