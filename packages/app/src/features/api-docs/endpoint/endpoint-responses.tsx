import { inferBodyFormat } from "@taptrail/core/api-docs/request/media-type";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { LabeledGroup } from "@/ui/card";
import { Pill, type PillTone } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { CodeBlock } from "../code/code-block";
import { Markdown } from "../code/markdown";

function getStatusTone(status: string): PillTone {
  if (status.startsWith("2")) return "success";
  return /^[45]/.test(status) ? "danger" : "muted";
}

function formatStatus(status: string): string {
  return status === "default" ? "Default" : status;
}

export function EndpointResponses({ endpoint }: { endpoint: Endpoint }): ReactNode {
  const { responseExample, responseStatus, otherResponses } = endpoint;
  return (
    <>
      {responseExample !== "" && (
        <CodeBlock
          title="Response example"
          caption={formatStatus(responseStatus)}
          code={responseExample}
          language={inferBodyFormat(responseExample)}
        />
      )}
      {otherResponses.length > 0 && (
        <LabeledGroup title={responseExample === "" ? "Responses" : "Other responses"}>
          <Column gap={16}>
            {otherResponses.map(({ status, description, example }, index) => (
              <Column key={index}>
                <Row style={styles.heading}>
                  <Pill label={formatStatus(status)} tone={getStatusTone(status)} />
                  <Column fill>
                    <Markdown size="label" text={description} />
                  </Column>
                </Row>
                {example !== "" && (
                  <CodeBlock
                    title={`${formatStatus(status)} example`}
                    code={example}
                    language={inferBodyFormat(example)}
                  />
                )}
              </Column>
            ))}
          </Column>
        </LabeledGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: "flex-start" } });
