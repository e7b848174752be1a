import { groupEndpoints, type EndpointGroup } from "@taptrail/core/api-docs/endpoint-list";
import { listLiveRows } from "@taptrail/core/documents/document";
import { useMemo } from "react";
import { useProject } from "@/data/page-scope";

export function useEndpointGroups(): EndpointGroup[] {
  const table = useProject((view) => view.tables.endpoint);
  return useMemo(() => groupEndpoints(listLiveRows(table)), [table]);
}
