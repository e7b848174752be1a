import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { use, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/ui/controls/button";
import { useIsCompact, useIsLandscapePhone } from "@/ui/density";
import { Column, Row } from "@/ui/stack";
import { LAYOUT } from "@/ui/theme/tokens";
import { ProjectPartsContext, useFrameParts } from "./frame-parts";
import { goBack } from "./go-back";
import { PageHeader } from "./page-header";
import type { ParentLink } from "./parent-links";
import { useCurrentOrg } from "./use-current-org";
import { useDocumentTitle } from "./use-document-title";

interface PageProps {
  title: string;
  /** Replaces `title` in a phone's header, which has no room for the parents. */
  compactTitle?: string;
  /** The muted links before the title in the wide layout, outermost first. */
  parents?: readonly ParentLink[];
  /** The parent page. With it a phone shows Back, and without it the drawer button. */
  backHref?: string;
  actions?: ReactNode;
  /** Puts the project's Share button before `actions`. */
  hasShareButton?: boolean;
  /** Actions docked at the bottom, within reach of a thumb. In landscape they end the header. */
  dock?: ReactNode;
  /** Replaces the sidebar in the wide layout. */
  leftPanel?: ReactNode;
  /** A full-height column on the right in the wide layout. */
  rightPanel?: ReactNode;
  children: ReactNode;
}

/** The frame of every signed-in page. */
export function Page({
  title,
  compactTitle = title,
  parents = [],
  backHref,
  actions,
  hasShareButton,
  dock,
  leftPanel,
  rightPanel,
  children,
}: PageProps): ReactNode {
  const { Sidebar, DrawerFrame, DrawerButton, PageCommands } = useFrameParts();
  const projectParts = use(ProjectPartsContext);
  const isCompact = useIsCompact();
  const isLandscape = useIsLandscapePhone();
  const insets = useSafeAreaInsets();
  const org = useCurrentOrg();
  const hasSidebar = !isCompact && !leftPanel;
  useDocumentTitle(title, parents[0]?.label);

  const navigationButton = backHref ? (
    <IconButton icon={ArrowLeft} label="Back" onPress={() => goBack(backHref)} />
  ) : (
    <DrawerButton />
  );
  return (
    <DrawerFrame org={org} isEnabled={isCompact && !backHref}>
      <View style={styles.frame}>
        <PageCommands org={org} />
        {hasSidebar && <Sidebar org={org} width={LAYOUT.sidebarWidth} />}
        <View style={styles.safeArea(insets.top, hasSidebar ? 0 : insets.left, insets.right)}>
          {!isCompact && leftPanel}
          <Column role="main" gap={0} fill>
            <PageHeader
              title={isCompact ? compactTitle : title}
              parents={parents}
              actions={
                <>
                  {projectParts?.ShareButton && hasShareButton && <projectParts.ShareButton />}
                  {actions}
                </>
              }
              dock={isLandscape && dock}
              hasSaveState={!hasSidebar}
              navigationButton={isCompact && navigationButton}
            />
            <Column gap={0} fill>
              {children}
            </Column>
            {dock && !isLandscape ? (
              <Row gap={12} style={styles.dock(insets.bottom)}>
                {dock}
              </Row>
            ) : null}
          </Column>
          {!isCompact && rightPanel}
        </View>
      </View>
    </DrawerFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { flex: 1, flexDirection: "row", backgroundColor: theme.colors.page },
  safeArea: (paddingTop: number, paddingLeft: number, paddingRight: number) => ({
    flex: 1,
    flexDirection: "row",
    paddingTop,
    paddingLeft,
    paddingRight,
  }),
  dock: (bottomInset: number) => ({
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: Math.max(bottomInset, 12),
    borderTopWidth: 1,
    borderColor: theme.colors.divider,
  }),
}));
