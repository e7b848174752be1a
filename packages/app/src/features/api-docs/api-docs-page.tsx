import { findLiveRow } from "@taptrail/core/documents/document";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { usePermission, useProject, useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { goBack } from "@/layout/go-back";
import { generateId } from "@/platform/generate-id";
import { EndpointActions } from "./endpoint/endpoint-actions";
import { EndpointDetail } from "./endpoint/endpoint-detail";
import { useEndpointEditor } from "./endpoint/endpoint-editor";
import { EndpointPage, MissingEndpoint } from "./endpoint/endpoint-page";
import { ImportSheet } from "./import/import-sheet";
import { useImport } from "./import/use-import";
import { EndpointsPage } from "./list/endpoints-page";
import { useEndpointGroups } from "./list/use-endpoint-groups";

/** Below this the sidebar, the list and an endpoint do not fit side by side. */
const MIN_SPLIT_WIDTH = 1080;

/** The API tab. The `endpoint` query parameter selects an endpoint: beside the list, or as its own page. */
export function ApiDocsPage(): ReactNode {
  const project = useProjectSettings();
  const endpointTable = useProject((view) => view.tables.endpoint);
  const { endpoint: requestedId } = useLocalSearchParams<{ endpoint?: string }>();
  const canEdit = usePermission("content.write");
  const isSplit = useWindowDimensions().width >= MIN_SPLIT_WIDTH;
  const groups = useEndpointGroups();
  const fileImport = useImport();
  const openEditor = useEndpointEditor();
  const endpoint = requestedId ? findLiveRow(endpointTable, requestedId) : groups[0]?.endpoints[0];

  function openEndpoint(endpointId: string): void {
    if (isSplit || requestedId) router.setParams({ endpoint: endpointId });
    else router.push(paths.endpoint(project.id, endpointId));
  }

  function closeEndpoint(): void {
    if (isSplit) router.setParams({ endpoint: undefined });
    else goBack(paths.apiDocs(project.id));
  }

  async function createEndpoint(): Promise<void> {
    const id = generateId();
    if (await openEditor({ id, sourceId: null })) openEndpoint(id);
  }

  const actions = canEdit && endpoint && (
    <EndpointActions endpoint={endpoint} onSelect={openEndpoint} onDeleted={closeEndpoint} />
  );
  const detail = endpoint ? (
    <EndpointDetail endpoint={endpoint} actions={actions} />
  ) : (
    <MissingEndpoint />
  );
  return (
    <>
      {requestedId && !isSplit ? (
        <EndpointPage endpoint={endpoint} actions={actions} />
      ) : (
        <EndpointsPage
          groups={groups}
          selectedId={isSplit ? endpoint?.id : undefined}
          detail={isSplit && detail}
          fileImport={fileImport}
          onCreate={createEndpoint}
          onSelect={openEndpoint}
        />
      )}
      {fileImport.jobs.length > 0 && <ImportSheet fileImport={fileImport} />}
    </>
  );
}
