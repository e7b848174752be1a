import { buildHttpRequest } from "@taptrail/core/api-docs/request/http-request";
import {
  getContentType,
  getMediaTypeFormat,
  inferBodyFormat,
} from "@taptrail/core/api-docs/request/media-type";
import { substituteInBody } from "@taptrail/core/api-docs/request/request-body";
import { generateCurlSnippet } from "@taptrail/core/api-docs/snippets/curl";
import { generateFetchSnippet } from "@taptrail/core/api-docs/snippets/fetch";
import { generatePythonSnippet } from "@taptrail/core/api-docs/snippets/python";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SegmentedControl, type Option } from "@/ui/controls/segmented-control";
import { Column, Row } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { CodeBlock } from "../code/code-block";
import { KeyValueTable } from "../code/key-value-table";
import { EnvironmentSwitcher } from "../environments/environment-switcher";
import { UnsetVariablesNotice } from "../environments/unset-variables-notice";
import { useDisplaySubstitute, useEnvironments } from "../environments/use-environments";

type Tab = "docs" | "snippets";

const TAB_OPTIONS: Option<Tab>[] = [
  { value: "docs", label: "Docs" },
  { value: "snippets", label: "Snippets" },
];

function DocsTab({ endpoint }: { endpoint: Endpoint }): ReactNode {
  const { url } = buildHttpRequest(endpoint, useEnvironments().variables);
  const substitute = useDisplaySubstitute();
  const { params, headers, bodyExample, responseExample } = endpoint;
  const contentType = substitute(getContentType(endpoint));
  const bodyFormat = getMediaTypeFormat(contentType);
  return (
    <>
      <CodeBlock title="URL" code={url} language="text" />
      <KeyValueTable title="Path params" entries={params.filter((param) => param.in === "path")} />
      <KeyValueTable
        title="Query params"
        entries={params.filter((param) => param.in === "query")}
      />
      <KeyValueTable title="Headers" entries={headers} />
      {bodyExample !== "" && (
        <CodeBlock
          title="Body example"
          caption={contentType}
          code={substituteInBody(bodyExample, bodyFormat, substitute)}
          language={bodyFormat}
        />
      )}
      {responseExample !== "" && (
        <CodeBlock
          title="Response example"
          code={responseExample}
          language={inferBodyFormat(responseExample)}
        />
      )}
    </>
  );
}

function SnippetsTab({ endpoint }: { endpoint: Endpoint }): ReactNode {
  const request = buildHttpRequest(endpoint, useEnvironments().variables);
  return (
    <>
      {endpoint.method === "GET" && endpoint.bodyExample !== "" && (
        <Notice message="A GET request has no body, so these leave the body example out." />
      )}
      <CodeBlock title="curl" code={generateCurlSnippet(request)} language="shell" />
      <CodeBlock
        title="fetch"
        caption="JavaScript"
        code={generateFetchSnippet(request)}
        language="javascript"
      />
      <CodeBlock
        title="Python"
        caption="requests"
        code={generatePythonSnippet(request)}
        language="python"
      />
    </>
  );
}

interface EndpointReferenceProps {
  endpoint: Endpoint;
  /** Shown at the top of the Docs tab. */
  children?: ReactNode;
}

/** An endpoint's docs and snippets in the selected environment. The tab outlasts a change of endpoint. */
export function EndpointReference({ endpoint, children }: EndpointReferenceProps): ReactNode {
  const [tab, setTab] = useState<Tab>("docs");
  return (
    <Column gap={16}>
      <Row gap={12} style={styles.toolbar}>
        <View style={styles.tabs}>
          <SegmentedControl<Tab>
            label="Endpoint views"
            options={TAB_OPTIONS}
            value={tab}
            onChange={setTab}
          />
        </View>
        <EnvironmentSwitcher />
      </Row>
      <UnsetVariablesNotice endpoint={endpoint} />
      <Column key={endpoint.id} gap={tab === "docs" ? 24 : 16}>
        {tab === "docs" && children}
        {tab === "docs" ? <DocsTab endpoint={endpoint} /> : <SnippetsTab endpoint={endpoint} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: "space-between" },
  tabs: { minWidth: 160 },
});
