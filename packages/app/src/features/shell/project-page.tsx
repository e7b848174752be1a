import { router } from "expo-router";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProject } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useCommands } from "@/features/commands/command-registry";
import { useProjectCommands } from "@/features/projects/use-project-commands";
import type { Command, CommandList } from "@/ui/command";
import { Button } from "@/ui/controls/button";
import { SegmentedControl } from "@/ui/controls/segmented-control";
import { useIsCompact } from "@/ui/density";
import { MenuButton } from "@/ui/overlays/menu";
import { Page } from "./page";
import { PROJECT_TAB_NAMES, PROJECT_TABS, type ProjectTabName } from "./project-tabs";

const TAB_OPTIONS = PROJECT_TAB_NAMES.map((value) => ({ value, label: PROJECT_TABS[value].label }));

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

/** The frame of a project's four tabs. */
export function ProjectPage({
  tab,
  actions,
  commands = [],
  dock,
  dockOverride,
  rightPanel,
  children,
}: ProjectPageProps): ReactNode {
  const isCompact = useIsCompact();
  const { project, screens } = useProject();
  const play: Command = {
    id: "play",
    label: "Play",
    icon: Play,
    shortcuts: ["p"],
    isDisabled: screens.length === 0,
    run: () => router.push(paths.play(project.id)),
  };
  const projectsHref = paths.projects(project.orgId);
  const menuCommands = [
    ...commands,
    ...useProjectCommands(project, () => router.dismissTo(projectsHref)),
  ];
  useCommands("Project", [play, ...menuCommands]);

  const tabLabel = PROJECT_TABS[tab].label;
  const playButton = (
    <Button
      variant="primary"
      icon={play.icon}
      label={play.label}
      disabled={play.isDisabled}
      fill={isCompact}
      onPress={play.run}
    />
  );
  const compactDock = isCompact && (
    <>
      {dock}
      {playButton}
    </>
  );
  return (
    <Page
      title={isCompact ? project.name : tabLabel}
      subtitle={isCompact ? tabLabel : project.name}
      backHref={projectsHref}
      rightPanel={rightPanel}
      dock={dockOverride || compactDock}
      actions={
        <>
          {actions}
          <MenuButton title={project.name} label="Project actions" commands={menuCommands} />
          {!isCompact && playButton}
        </>
      }
    >
      {isCompact && (
        <View style={styles.tabs}>
          <SegmentedControl
            label="Project pages"
            options={TAB_OPTIONS}
            value={tab}
            onChange={(name) =>
              name !== tab && router.replace(PROJECT_TABS[name].getHref(project.id))
            }
          />
        </View>
      )}
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: 16, paddingBottom: 8 } });
