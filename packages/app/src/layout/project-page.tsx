import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useRequiredContext } from "@/data/required-context";
import type { CommandList } from "@/ui/command";
import { Button } from "@/ui/controls/button";
import { SegmentedControl } from "@/ui/controls/segmented-control";
import { useIsCompact, useIsLandscapePhone } from "@/ui/density";
import { MenuButton } from "@/ui/overlays/menu";
import { Column, Row } from "@/ui/stack";
import { LAYOUT } from "@/ui/theme/tokens";
import { useCommands } from "./command-registry";
import { ProjectPartsContext, type ProjectCommandSet } from "./frame-parts";
import { HeaderButton } from "./header-button";
import { Page } from "./page";
import { getProjectLink } from "./parent-links";
import { ProjectRail } from "./project-rail";
import { PROJECT_TAB_NAMES, PROJECT_TABS, type ProjectTabName } from "./project-tabs";
import { useIsNarrow } from "./use-is-narrow";

// A phone has room for five tabs, and opens History from the menu.
const TAB_OPTIONS = PROJECT_TAB_NAMES.filter((name) => name !== "history").map((value) => ({
  value,
  label: PROJECT_TABS[value].label,
}));

interface ProjectPageProps {
  tab: ProjectTabName;
  /** The tab's own header controls, before Share. */
  actions?: ReactNode;
  /** The tab's own entries for the three-dot menu. They also reach the keyboard and the palette. */
  commands?: CommandList;
  /** The tab's own docked buttons, before Play, on a phone. */
  dock?: ReactNode;
  /** Replaces the whole dock in both layouts, such as while screens are selected. */
  dockOverride?: ReactNode;
  rightPanel?: ReactNode;
  children: ReactNode;
}

function ProjectFrame({
  projectCommands,
  tab,
  actions,
  commands = [],
  dock,
  dockOverride,
  rightPanel,
  children,
}: ProjectPageProps & { projectCommands: ProjectCommandSet }): ReactNode {
  const isCompact = useIsCompact();
  const isLandscape = useIsLandscapePhone();
  const isNarrow = useIsNarrow();
  const project = useProjectSettings();
  const { playCommand, shareCommand, exportCommand } = projectCommands;
  const projectsHref = paths.projects(project.orgId);
  const menuCommands = [...commands, ...projectCommands.menuCommands];
  useCommands("Project", [playCommand, shareCommand, exportCommand, ...menuCommands]);
  // Where the header has no room for Export, it is in the menu.
  const hasExportButton = tab === "screens" && !isNarrow && !isCompact;

  const playButton = (
    <Button
      variant="primary"
      icon={playCommand.icon}
      label={playCommand.label}
      disabled={playCommand.isDisabled}
      fill={isCompact && !(isNarrow && dock)}
      onPress={playCommand.run}
    />
  );
  // A phone spends no space on Play until there is a screen to play.
  const dockedPlayButton = !playCommand.isDisabled && playButton;
  const compactDock = isCompact && (dock || dockedPlayButton) && (
    <>
      {dock}
      {dockedPlayButton}
    </>
  );
  // In landscape the dock is in the header, where an overriding one replaces the actions too.
  const isHeaderOverridden = Boolean(dockOverride) && isLandscape;
  const overridingDock = isHeaderOverridden ? (
    <Row style={styles.headerDock}>{dockOverride}</Row>
  ) : (
    dockOverride
  );
  const tabProps = {
    label: "Project pages",
    value: tab,
    onChange: (name: ProjectTabName) =>
      name !== tab && router.replace(PROJECT_TABS[name].getHref(project.id)),
  };
  return (
    <Page
      title={PROJECT_TABS[tab].label}
      compactTitle={project.name}
      parents={[getProjectLink(project)]}
      backHref={projectsHref}
      rightPanel={rightPanel}
      dock={overridingDock || compactDock}
      actions={
        !isHeaderOverridden && (
          <>
            {actions}
            {shareCommand && <HeaderButton command={shareCommand} />}
            {hasExportButton && exportCommand && <HeaderButton command={exportCommand} />}
            <MenuButton
              title={project.name}
              label="Project actions"
              commands={[!hasExportButton && exportCommand, ...menuCommands]}
            />
            {!isCompact && playButton}
          </>
        )
      }
    >
      <View style={styles.body(isLandscape)}>
        {isLandscape && <ProjectRail {...tabProps} />}
        {isCompact && !isLandscape && (
          <View style={styles.tabs}>
            <SegmentedControl options={TAB_OPTIONS} {...tabProps} />
          </View>
        )}
        <Column gap={0} fill>
          {children}
        </Column>
      </View>
    </Page>
  );
}

/** The frame of a project's tabs. */
export function ProjectPage(props: ProjectPageProps): ReactNode {
  const { ProjectCommands } = useRequiredContext(ProjectPartsContext, "DeferredPage");
  if (!ProjectCommands) throw new Error("ProjectPage needs ProjectCommands in ProjectPartsContext");
  return (
    <ProjectCommands>
      {(projectCommands) => <ProjectFrame {...props} projectCommands={projectCommands} />}
    </ProjectCommands>
  );
}

const styles = StyleSheet.create({
  body: (hasRail: boolean) => ({ flex: 1, flexDirection: hasRail ? "row" : "column" }),
  tabs: { paddingHorizontal: 16, paddingBottom: 8 },
  headerDock: { width: LAYOUT.landscapePanelWidth - 20 },
});
