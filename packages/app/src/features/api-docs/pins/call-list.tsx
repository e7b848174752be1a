import { formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import type { Call } from "@taptrail/core/api-docs/pins";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import type { ReactNode } from "react";
import { Card } from "@/ui/card";
import type { CommandList } from "@/ui/command";
import { MenuButton } from "@/ui/overlays/menu";
import { Column, Row } from "@/ui/stack";
import { EndpointRow } from "../list/endpoint-row";

interface CallListProps {
  calls: readonly Call[];
  onOpen(endpoint: Endpoint): void;
  listCommands?(call: Call, index: number): CommandList;
}

export function CallList({ calls, onOpen, listCommands }: CallListProps): ReactNode {
  return (
    <Card>
      {calls.map((call, index) => (
        <Row key={call.endpoint.id} gap={0}>
          <Column fill>
            <EndpointRow endpoint={call.endpoint} onPress={() => onOpen(call.endpoint)} />
          </Column>
          <MenuButton
            title={formatEndpoint(call.endpoint)}
            commands={listCommands?.(call, index) ?? []}
          />
        </Row>
      ))}
    </Card>
  );
}
