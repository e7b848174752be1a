import type { Org } from "@taptrail/protocol/accounts";
import { router, usePathname } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { memo, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { paths } from "@/data/paths";
import { usePaletteCommand } from "@/features/commands/use-palette-command";
import { SaveStateRow } from "@/features/sync-status/save-indicators";
import { openSyncSheet } from "@/features/sync-status/sync-sheet";
import { Divider } from "@/ui/card";
import { IconButton } from "@/ui/controls/button";
import { ShortcutHint } from "@/ui/shortcut-hint";
import { Column, Row } from "@/ui/stack";
import { ORG_PAGES } from "../org-pages";
import { OrgSwitcher } from "./org-switcher";
import { RecentProjects } from "./recent-projects";
import { SidebarItem, useSidebarAction } from "./sidebar-item";

function SearchItem({ orgId }: { orgId: string }): ReactNode {
  const command = usePaletteCommand(orgId);
  return (
    command && (
      <SidebarItem
        label={command.label}
        icon={command.icon}
        trailing={<ShortcutHint shortcuts={command.shortcuts} />}
        onPress={command.run}
      />
    )
  );
}

interface SidebarProps {
  org: Org | undefined;
  width: number;
}

export const Sidebar = memo(function Sidebar({ org, width }: SidebarProps): ReactNode {
  const { top, bottom, left } = useSafeAreaInsets();
  const pathname = usePathname();
  const runAction = useSidebarAction();
  return (
    <View role="navigation" aria-label="Main" style={styles.sidebar(width, top, bottom, left)}>
      <OrgSwitcher org={org} />
      <ScrollView>
        {org && (
          <>
            <Column gap={2} style={styles.pages}>
              <SearchItem orgId={org.id} />
              {ORG_PAGES.map(({ label, icon, getHref, pattern }) => (
                <SidebarItem
                  key={label}
                  label={label}
                  icon={icon}
                  isCurrent={pattern.test(pathname)}
                  onPress={() => router.navigate(getHref(org.id))}
                />
              ))}
            </Column>
            <Divider />
            <Column gap={2} style={styles.projects}>
              <RecentProjects org={org} />
            </Column>
          </>
        )}
      </ScrollView>
      <Divider />
      <Row gap={4} style={styles.footer}>
        <SaveStateRow onPress={() => runAction(openSyncSheet)} />
        <IconButton
          icon={Settings}
          label="Settings"
          tone="muted"
          isActive={pathname.startsWith(paths.settings)}
          onPress={() => runAction(() => router.navigate(paths.settings))}
        />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  sidebar: (width: number, paddingTop: number, paddingBottom: number, paddingLeft: number) => ({
    width: width + paddingLeft,
    paddingTop,
    paddingBottom,
    paddingLeft,
    borderRightWidth: 1,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.sidebar,
  }),
  pages: { paddingHorizontal: 8, paddingBottom: 8 },
  projects: { paddingHorizontal: 8, paddingVertical: 6 },
  footer: { padding: 8 },
}));
