import { formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import type { ReactNode } from "react";
import { Sheet } from "@/ui/overlays/sheet";
import { Text } from "@/ui/text";
import { EndpointReference } from "../deferred-views";

/** An endpoint's docs and snippets, read without leaving the editor or Play. */
export function EndpointSheet({
  endpoint,
  onClose,
}: {
  endpoint: Endpoint;
  onClose(): void;
}): ReactNode {
  return (
    <Sheet title={formatEndpoint(endpoint)} width={720} onClose={onClose}>
      {endpoint.summary ? <Text tone="muted">{endpoint.summary}</Text> : null}
      <EndpointReference endpoint={endpoint} />
    </Sheet>
  );
}
