import { buildHttpRequest } from "@taptrail/core/api-docs/request/http-request";
import { getContentType, getMediaTypeFormat } from "@taptrail/core/api-docs/request/media-type";
import { listPathParamNames } from "@taptrail/core/api-docs/request/params";
import { substituteInBody } from "@taptrail/core/api-docs/request/request-body";
import { generateCurlSnippet } from "@taptrail/core/api-docs/snippets/curl";
import { generateFetchSnippet } from "@taptrail/core/api-docs/snippets/fetch";
import { generatePythonSnippet } from "@taptrail/core/api-docs/snippets/python";
import { createSubstitute } from "@taptrail/core/api-docs/variables";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import Lock from "lucide-react-native/icons/lock";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/ui/controls/button";
import { SegmentedControl, type Option } from "@/ui/controls/segmented-control";
import { Column, Row } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { CodeBlock } from "../code/code-block";
import { KeyValueTable } from "../code/key-value-table";
import { Markdown } from "../code/markdown";
import { EnvironmentSwitcher } from "../environments/environment-switcher";
import { UnsetVariablesNotice } from "../environments/unset-variables-notice";
import { useEnvironments } from "../environments/use-environments";
import { EndpointResponses } from "./endpoint-responses";

type Tab = "docs" | "snippets";

const TAB_OPTIONS: Option<Tab>[] = [
  { value: "docs", label: "Docs" },
  { value: "snippets", label: "Snippets" },
];

const SNIPPETS = [
  { title: "curl", caption: undefined, language: "shell", generateSnippet: generateCurlSnippet },
  {
    title: "fetch",
    caption: "JavaScript",
    language: "javascript",
    generateSnippet: generateFetchSnippet,
  },
  {
    title: "Python",
    caption: "requests",
    language: "python",
    generateSnippet: generatePythonSnippet,
  },
] as const;

/** An import takes a missing summary from the description, which may say no more than that. */
function repeatsSummary({ description, summary }: Endpoint): boolean {
  return description.replace(/<\/?p>/g, "") === summary;
}

function DocsTab({ endpoint }: { endpoint: Endpoint }): ReactNode {
  const { variables, visibleVariables } = useEnvironments();
  const substitute = createSubstitute(visibleVariables);
  const { params, headers, bodyExample } = endpoint;
  const contentType = substitute(getContentType(endpoint));
  const bodyFormat = getMediaTypeFormat(contentType);
  return (
    <>
      <CodeBlock
        title="URL"
        code={buildHttpRequest(endpoint, visibleVariables).url}
        copyText={buildHttpRequest(endpoint, variables).url}
        language="text"
      />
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
          copyText={substituteInBody(bodyExample, bodyFormat, createSubstitute(variables))}
          language={bodyFormat}
        />
      )}
      <EndpointResponses endpoint={endpoint} />
    </>
  );
}

function SnippetsTab({ endpoint }: { endpoint: Endpoint }): ReactNode {
  const { variables, visibleVariables } = useEnvironments();
  const [isRevealed, setIsRevealed] = useState(false);
  const request = buildHttpRequest(endpoint, variables);
  const maskedRequest = buildHttpRequest(endpoint, visibleVariables);
  const unfilledNames = listPathParamNames(endpoint.path).filter(
    (name) =>
      !endpoint.params.some((param) => param.in === "path" && param.key === name && param.value),
  );
  return (
    <>
      {endpoint.method === "GET" && endpoint.bodyExample !== "" && (
        <Notice message="A GET request has no body, so these leave the body example out." />
      )}
      {unfilledNames.length > 0 && (
        <Notice message={`The path has no example value for {${unfilledNames.join("} or {")}}.`} />
      )}
      {JSON.stringify(request) !== JSON.stringify(maskedRequest) && (
        <Notice
          icon={Lock}
          message="Copy includes the secret values."
          action={
            <Button
              variant="ghost"
              label={isRevealed ? "Hide" : "Show"}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          }
        />
      )}
      {SNIPPETS.map(({ generateSnippet, ...snippet }) => (
        <CodeBlock
          key={snippet.title}
          {...snippet}
          code={generateSnippet(isRevealed ? request : maskedRequest)}
          copyText={generateSnippet(request)}
        />
      ))}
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
        {tab === "docs" && !repeatsSummary(endpoint) && <Markdown text={endpoint.description} />}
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
