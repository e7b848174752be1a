import { listHotspotChanges } from "@taptrail/core/versions/hotspot-changes";
import CircleCheck from "lucide-react-native/icons/circle-check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { usePermission, useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useCommands } from "@/layout/command-registry";
import { goBack } from "@/layout/go-back";
import { Page } from "@/layout/page";
import { listTabLinks } from "@/layout/parent-links";
import { useIsNarrow } from "@/layout/use-is-narrow";
import { Button } from "@/ui/controls/button";
import { useIsCompact, useIsLandscapePhone } from "@/ui/density";
import { MenuButton } from "@/ui/overlays/menu";
import { PlainView } from "@/ui/plain-view";
import { Column, Row } from "@/ui/stack";
import { EmptyState } from "@/ui/states";
import { LAYOUT } from "@/ui/theme/tokens";
import { useRestore } from "../use-restore";
import { useVersionCommands } from "../use-version-commands";
import type { LoadedVersion } from "../version-queries";
import { ChangedScreens, ChangeSummary } from "./changed-screens";
import { CompareCanvas } from "./compare-canvas";
import { FlaggedHotspot, ScreenChanges } from "./screen-changes";
import { useComparison } from "./use-comparison";
import { VersionSelects } from "./version-selects";

interface CompareViewProps {
  base: LoadedVersion;
  /** Null compares `base` with now. */
  target: LoadedVersion | null;
}

export function CompareView({ base, target }: CompareViewProps): ReactNode {
  const { comparison, screen, nextFlaggedScreen, selectScreen } = useComparison(base, target);
  const project = useProjectSettings();
  const canEdit = usePermission("content.write");
  const isCompact = useIsCompact();
  const isLandscapePhone = useIsLandscapePhone();
  const hasPanels = !useIsNarrow() && !isCompact;
  const insets = useSafeAreaInsets();
  const { restoreScreen } = useRestore();
  const versionCommands = useVersionCommands(base.version, base);
  useCommands("Compare", versionCommands);

  const backHref = paths.history(project.id);
  const continueButton =
    comparison.editHotspots && nextFlaggedScreen ? (
      <Button
        variant="primary"
        label="Next to check"
        fill={isCompact}
        onPress={() => selectScreen(nextFlaggedScreen.row.id)}
      />
    ) : (
      <Button variant="primary" label="Done" fill={isCompact} onPress={() => goBack(backHref)} />
    );
  const selects = <VersionSelects base={base.version} target={target?.version} />;
  const selectBar = !hasPanels && <View style={styles.selectBar}>{selects}</View>;
  const pageProps = {
    title: "Compare",
    parents: listTabLinks(project, "history"),
    backHref,
    actions: (
      <>
        {hasPanels && selects}
        <MenuButton title={comparison.before.title} commands={versionCommands} />
        {!isCompact && continueButton}
      </>
    ),
  };
  if (!screen) {
    return (
      <Page {...pageProps}>
        {selectBar}
        <EmptyState
          icon={CircleCheck}
          title="No screens changed"
          description="Both have the same screens and hotspots. Choose another version to compare."
        />
      </Page>
    );
  }

  const screenProps = { comparison, screen };
  const { before } = screen;
  const restoreButton = canEdit && comparison.isCurrent && before && (
    <Button
      icon={RotateCcw}
      label="Restore this screen"
      fill
      onPress={() => restoreScreen(base, before)}
    />
  );
  if (hasPanels) {
    const leftPanel = (
      <View role="navigation" aria-label="Changed screens" style={styles.leftPanel}>
        <ChangeSummary comparison={comparison} />
        <ChangedScreens {...screenProps} direction="vertical" onSelect={selectScreen} />
      </View>
    );
    const rightPanel = (
      <View role="complementary" aria-label="Changes" style={styles.rightPanel(insets.bottom)}>
        <ScrollView>
          <ScreenChanges {...screenProps} />
        </ScrollView>
        {restoreButton ? <Row style={styles.panelActions}>{restoreButton}</Row> : null}
      </View>
    );
    return (
      <Page {...pageProps} leftPanel={leftPanel} rightPanel={rightPanel}>
        <CompareCanvas {...screenProps} />
      </Page>
    );
  }

  // The dock asks about one flagged hotspot at a time, and leaves its picture in view.
  // In landscape it is part of the header, which has no room for that.
  const flaggedChange =
    comparison.editHotspots && !isLandscapePhone
      ? listHotspotChanges(screen).find(({ kind }) => kind === "not-found")
      : undefined;
  const dock = flaggedChange ? (
    <FlaggedHotspot comparison={comparison} change={flaggedChange} />
  ) : (
    isCompact && continueButton
  );
  const header = (
    <View style={styles.stackedHeader}>
      {selectBar}
      <ChangeSummary comparison={comparison} />
      <ChangedScreens {...screenProps} direction="horizontal" onSelect={selectScreen} />
    </View>
  );
  const footer = (
    <PlainView style={{ paddingBottom: dock ? 0 : insets.bottom }}>
      <ScreenChanges {...screenProps} omittedHotspotId={flaggedChange?.hotspot.id} />
      {restoreButton ? <Row style={styles.panelActions}>{restoreButton}</Row> : null}
    </PlainView>
  );
  return (
    <Page {...pageProps} dock={dock}>
      <View style={styles.body}>
        {isLandscapePhone && (
          <View style={styles.sideColumn}>
            <ScrollView>
              {header}
              {footer}
            </ScrollView>
          </View>
        )}
        <Column gap={0} fill>
          <CompareCanvas {...screenProps} {...(!isLandscapePhone && { header, footer })} />
        </Column>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create((theme) => ({
  selectBar: { flexDirection: "row", paddingHorizontal: 16, paddingTop: 8 },
  body: { flex: 1, flexDirection: "row" },
  sideColumn: { width: LAYOUT.landscapePanelWidth },
  stackedHeader: { paddingBottom: 8 },
  leftPanel: { width: LAYOUT.sidebarWidth, borderRightWidth: 1, borderColor: theme.colors.divider },
  rightPanel: (paddingBottom: number) => ({
    width: LAYOUT.inspectorWidth,
    paddingBottom,
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
  }),
  panelActions: { padding: 16 },
}));
