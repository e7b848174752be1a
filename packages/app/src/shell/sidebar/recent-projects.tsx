import { listRecentProjects } from "@taptrail/core/projects/project-list";
import type { Org } from "@taptrail/protocol/accounts";
import { hasPermission } from "@taptrail/protocol/roles";
import { router, usePathname } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { Fragment, use, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { ProjectContext, useProjectView } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useDocument } from "@/data/use-document";
import { useThreads } from "@/features/comments/use-threads";
import { useCreateCommands } from "@/features/projects/use-create-commands";
import { findProjectTab, PROJECT_TAB_NAMES, PROJECT_TABS } from "@/layout/project-tabs";
import { Avatar } from "@/ui/avatar";
import { IconButton } from "@/ui/controls/button";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { SidebarItem, useSidebarAction } from "./sidebar-item";

const RECENT_PROJECT_COUNT = 8;

function ProjectTabItems(): ReactNode {
  const view = useProjectView();
  const currentTabName = findProjectTab(view.project.id, usePathname());
  const openThreads = useThreads().threads.filter(
    (thread) => !thread.isResolved && view.screensById.has(thread.screenId),
  );
  return PROJECT_TAB_NAMES.map((name) => {
    const { label, icon, getHref, countItems } = PROJECT_TABS[name];
    const itemCount = name === "comments" ? openThreads.length : (countItems?.(view) ?? 0);
    return (
      <SidebarItem
        key={name}
        label={label}
        icon={icon}
        isNested
        isCurrent={name === currentTabName}
        onPress={() => router.navigate(getHref(view.project.id))}
        trailing={
          itemCount > 0 && (
            <Text size="caption" tone="muted" isTabular>
              {itemCount}
            </Text>
          )
        }
      />
    );
  });
}

export function RecentProjects({ org }: { org: Org }): ReactNode {
  const { document } = useDocument({ kind: "org", id: org.id });
  const openProject = use(ProjectContext)?.getView().project;
  const { newProject } = useCreateCommands(org.id, null);
  const runAction = useSidebarAction();
  const recentProjects = document
    ? listRecentProjects(document.tables).slice(0, RECENT_PROJECT_COUNT)
    : [];
  const projects =
    openProject && !recentProjects.some(({ id }) => id === openProject.id)
      ? [openProject, ...recentProjects]
      : recentProjects;
  return (
    <>
      <Row style={styles.header}>
        <Column fill>
          <Text size="small" tone="muted">
            Recent projects
          </Text>
        </Column>
        {hasPermission(org.role, "content.write") && (
          <IconButton
            icon={Plus}
            label="Start a project"
            tone="muted"
            onPress={() => runAction(newProject.run)}
          />
        )}
      </Row>
      {projects.map(({ id, name }) => (
        <Fragment key={id}>
          <SidebarItem
            label={name}
            leading={<Avatar id={id} name={name} />}
            onPress={() => router.navigate(paths.project(id))}
          />
          {id === openProject?.id && <ProjectTabItems />}
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 32, paddingLeft: 10 } });
