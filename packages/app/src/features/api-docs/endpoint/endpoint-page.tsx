import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { Page } from "@/layout/page";
import { listTabLinks } from "@/layout/parent-links";
import { EmptyState } from "@/ui/states";
import { EndpointDetail } from "./endpoint-detail";

export function MissingEndpoint(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="This endpoint isn't available"
      description="It may have been deleted. Choose another from the list."
    />
  );
}

/** One endpoint as a page of its own, for windows too narrow to show it beside the list. */
export function EndpointPage({
  endpoint,
  actions,
}: {
  endpoint: Endpoint | undefined;
  actions: ReactNode;
}): ReactNode {
  const project = useProjectSettings();
  return (
    <Page
      title={endpoint?.tag || "Endpoint"}
      parents={listTabLinks(project, "api")}
      backHref={paths.apiDocs(project.id)}
      actions={actions}
    >
      {endpoint ? <EndpointDetail endpoint={endpoint} /> : <MissingEndpoint />}
    </Page>
  );
}
