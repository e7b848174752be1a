import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { CanFillContext } from "@/ui/controls/button";
import { useDensity, useIsCompact, useIsLandscapePhone } from "@/ui/density";
import { Column, Row } from "@/ui/stack";
import { useFrameParts } from "./frame-parts";
import { PageTitle } from "./page-title";
import type { ParentLink } from "./parent-links";
import { useIsNarrow } from "./use-is-narrow";

interface PageHeaderProps {
  title: string;
  parents: readonly ParentLink[];
  navigationButton: ReactNode;
  actions: ReactNode;
  /** The page's dock, which a phone on its side has at the end of the header. */
  dock?: ReactNode;
  /** True when there is no sidebar to show the save state. */
  hasSaveState: boolean;
}

export function PageHeader({
  title,
  parents,
  navigationButton,
  actions,
  dock,
  hasSaveState,
}: PageHeaderProps): ReactNode {
  const { OfflineBadge, SaveStateCaption } = useFrameParts();
  const isCompact = useIsCompact();
  const isLandscape = useIsLandscapePhone();
  const isNarrow = useIsNarrow();
  const { isTouch } = useDensity();
  const gap = isCompact ? 0 : 8;
  const offlineBadge = !hasSaveState && <OfflineBadge />;
  return (
    <Row
      gap={gap}
      style={[
        styles.header(isTouch),
        !isCompact && styles.wideHeader,
        isLandscape && styles.landscapeHeader,
      ]}
    >
      {navigationButton}
      <Row style={styles.titleArea(isCompact)}>
        <Column gap={0} style={styles.titleBlock(isCompact)}>
          <PageTitle
            title={title}
            parents={isCompact ? [] : parents}
            onOpenParent={router.dismissTo}
          />
          {hasSaveState && title !== "" && <SaveStateCaption />}
          {isNarrow && offlineBadge}
        </Column>
      </Row>
      <Row gap={gap} style={!isCompact && styles.wideActions}>
        {!isNarrow && offlineBadge}
        {actions}
      </Row>
      {dock ? (
        <Row style={styles.dock}>
          <CanFillContext value={false}>{dock}</CanFillContext>
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: (isTouch: boolean) => ({ minHeight: isTouch ? 56 : 48, paddingLeft: 6, paddingRight: 6 }),
  // Actions that would squeeze out the title wrap onto a second line.
  wideHeader: {
    flexWrap: "wrap",
    alignContent: "center",
    paddingVertical: 2,
    paddingLeft: 8,
    paddingRight: 16,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  landscapeHeader: { minHeight: 52 },
  dock: { paddingLeft: 4 },
  titleArea: (isCompact: boolean) => ({ flexGrow: 1, flexBasis: isCompact ? 0 : 104, minWidth: 0 }),
  titleBlock: (isCompact: boolean) => ({
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: isCompact ? 4 : 1,
  }),
  wideActions: { flexShrink: 1, flexWrap: "wrap", marginLeft: "auto", paddingVertical: 3 },
}));
