import { formatCallLog, type CallLogEntry } from "@taptrail/core/api-docs/call-log";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import type { ReactNode } from "react";
import { LabeledGroup } from "@/ui/card";
import { CopyButton } from "@/ui/controls/copy-button";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { CallList } from "./call-list";

interface CallLogProps {
  entries: readonly CallLogEntry[];
  onOpen(endpoint: Endpoint): void;
}

export function CallLog({ entries, onOpen }: CallLogProps): ReactNode {
  return (
    <LabeledGroup
      title="Call sequence"
      action={entries.length > 0 && <CopyButton variant="ghost" text={formatCallLog(entries)} />}
    >
      {entries.length === 0 && (
        <Text size="label" tone="muted">
          Tap through a flow to see its calls in order.
        </Text>
      )}
      <Column role="log" aria-label="Call sequence" gap={16}>
        {entries.map(({ tapIndex, title, calls }, index) => (
          <Column key={tapIndex} gap={6}>
            <Row>
              <Pill
                label={String(index + 1)}
                tone={index === entries.length - 1 ? "accent" : "muted"}
              />
              <Text size="label" numberOfLines={1}>
                {title}
              </Text>
            </Row>
            <CallList calls={calls} onOpen={onOpen} />
          </Column>
        ))}
      </Column>
    </LabeledGroup>
  );
}
