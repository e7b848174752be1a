import type { Size } from "@taptrail/core/geometry/rect";
import { router } from "expo-router";
import Workflow from "lucide-react-native/icons/workflow";
import { useState, type ReactNode } from "react";
import { usePermission, useProject, useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { CheckButton } from "@/features/prototype-check/check-button";
import { ProjectPage } from "@/layout/project-page";
import { Button } from "@/ui/controls/button";
import { DotGrid } from "@/ui/dot-grid";
import { Column } from "@/ui/stack";
import { EmptyState } from "@/ui/states";
import { MapCanvas } from "./map-canvas";

function FlowMap(): ReactNode {
  const projectId = useProject(({ project }) => project.id);
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <Column
      testID="flow-map"
      role="region"
      aria-label="Flow map"
      gap={0}
      fill
      // In a browser, a page that is covered by another measures 0 by 0.
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.height > 0 && setViewport(nativeEvent.layout)
      }
    >
      <DotGrid />
      {viewport && <MapCanvas key={projectId} viewport={viewport} />}
    </Column>
  );
}

function EmptyMap(): ReactNode {
  const project = useProjectSettings();
  const canEdit = usePermission("content.write");
  return (
    <EmptyState
      icon={Workflow}
      title="Nothing to map yet"
      description="Once this project has screens, the map shows how they connect."
    >
      {canEdit && (
        <Button label="Go to Screens" onPress={() => router.replace(paths.project(project.id))} />
      )}
    </EmptyState>
  );
}

export function FlowMapPage(): ReactNode {
  const hasScreens = useProject(({ screens }) => screens.length > 0);
  return (
    <ProjectPage tab="flow" actions={hasScreens && <CheckButton />}>
      {hasScreens ? <FlowMap /> : <EmptyMap />}
    </ProjectPage>
  );
}
