import { formatEndpoint } from "@taptrail/core/api-docs/endpoint-list";
import type { Call } from "@taptrail/core/api-docs/pins";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { paths } from "@/data/paths";
import { Card } from "@/ui/card";
import type { CommandList } from "@/ui/command";
import { MenuButton } from "@/ui/overlays/menu";
import { Column, Row } from "@/ui/stack";
import { EndpointRow } from "../list/endpoint-row";

interface CallListProps {
  calls: readonly Call[];
  listCommands?(call: Call, index: number): CommandList;
}

export function CallList({ calls, listCommands }: CallListProps): ReactNode {
  return (
    <Card>
      {calls.map((call, index) => (
        <Row key={call.endpoint.id} gap={0}>
          <Column fill>
            <EndpointRow
              endpoint={call.endpoint}
              onPress={() => router.push(paths.endpoint(call.endpoint.projectId, call.endpoint.id))}
            />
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
