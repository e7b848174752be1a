import type { DocumentedEntry, EndpointFields } from "@taptrail/protocol/entities/endpoint";
import type { EnvironmentFields } from "@taptrail/protocol/entities/environment";

type EntryDocs = Omit<DocumentedEntry, "key" | "value">;

/** An operation as its file describes it, before any limit applies. `path` is empty without a URL. */
export interface Operation extends Omit<EndpointFields, "method"> {
  method: string;
}

/** What the reader of each format returns. */
export interface ApiDescription {
  name: string;
  operations: Operation[];
  environments: EnvironmentFields[];
  warnings: string[];
}

/** The docs of a header or a param, without the keys that would say nothing. */
export function createEntryDocs(docs: Required<EntryDocs>): EntryDocs {
  const { description, isRequired, isDeprecated } = docs;
  return {
    ...(description !== "" && { description }),
    ...(isRequired && { isRequired }),
    ...(isDeprecated && { isDeprecated }),
  };
}
