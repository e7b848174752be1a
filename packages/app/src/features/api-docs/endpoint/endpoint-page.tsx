import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { goBack } from "@/layout/go-back";
import { Page } from "@/layout/page";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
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
  const isCompact = useIsCompact();
  const listHref = paths.apiDocs(project.id);
  return (
    <Page
      title={endpoint?.tag || "Endpoint"}
      subtitle={project.name}
      backHref={listHref}
      actions={
        <>
          {!isCompact && (
            <Button
              variant="ghost"
              icon={ArrowLeft}
              label="All endpoints"
              onPress={() => goBack(listHref)}
            />
          )}
          {actions}
        </>
      }
    >
      {endpoint ? <EndpointDetail endpoint={endpoint} /> : <MissingEndpoint />}
    </Page>
  );
}
