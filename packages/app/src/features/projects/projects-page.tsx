import { listLiveRows } from "@taptrail/core/documents/document";
import { formatCount } from "@taptrail/core/text/format";
import type { Project } from "@taptrail/protocol/entities/project";
import { nameSchema } from "@taptrail/protocol/fields";
import { router } from "expo-router";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useOrg } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useApplyScopedEdits } from "@/data/use-apply-edits";
import { useDocument } from "@/data/use-document";
import { Page } from "@/features/shell/page";
import { generateId } from "@/platform/generate-id";
import { Avatar } from "@/ui/avatar";
import { Card, CardRow } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { MenuButton } from "@/ui/overlays/menu";
import { promptText } from "@/ui/overlays/prompt";
import { ScrollColumn } from "@/ui/scroll-column";
import { EmptyState, ErrorState, LoadingState } from "@/ui/states";

function ProjectRow({ project: { id, name, screenCount } }: { project: Project }): ReactNode {
  const applyEdits = useApplyScopedEdits();
  const deleteProject = (): boolean =>
    applyEdits({ kind: "project", id }, [{ op: "delete", entity: "project", id }], {
      undoMessage: `Deleted ${name}`,
    });
  return (
    <CardRow
      title={name}
      description={formatCount(screenCount, "screen")}
      leading={<Avatar id={id} name={name} size={32} />}
      onPress={() => router.push(paths.project(id))}
      actions={
        <MenuButton
          title={name}
          commands={[
            { id: "delete", label: "Delete", icon: Trash, isDestructive: true, run: deleteProject },
          ]}
        />
      }
    />
  );
}

export function ProjectsPage(): ReactNode {
  const org = useOrg();
  const applyEdits = useApplyScopedEdits();
  const { document, error, refetch } = useDocument({ kind: "org", id: org.id });
  if (!document)
    return (
      <Page title="Projects">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Page>
    );

  function createProject(name: string): void {
    const id = generateId();
    applyEdits({ kind: "project", id }, [
      { op: "create", entity: "project", id, payload: { orgId: org.id, name } },
    ]);
  }

  const projects = listLiveRows(document.tables.project);
  const promptForProject = (): void =>
    promptText({
      title: "New project",
      label: "Name",
      submitLabel: "Create",
      schema: nameSchema,
      onSubmit: createProject,
    });
  return (
    <Page title="Projects" subtitle={org.name}>
      {projects.length === 0 ? (
        <EmptyState
          icon={LayoutGrid}
          title="No projects yet"
          description="A project holds the screens of one prototype."
        >
          <Button variant="primary" label="Create" onPress={promptForProject} />
        </EmptyState>
      ) : (
        <ScrollColumn>
          <Card>
            {projects.map((project) => (
              <ProjectRow key={project.id} project={project} />
            ))}
          </Card>
        </ScrollColumn>
      )}
    </Page>
  );
}
