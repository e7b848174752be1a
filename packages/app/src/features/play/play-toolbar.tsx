import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSafeAreaInsets, type EdgeInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { PageTitle } from "@/layout/page-title";
import type { ParentLink } from "@/layout/parent-links";
import type { Command } from "@/ui/command";
import { Button } from "@/ui/controls/button";
import { Column, Row } from "@/ui/stack";
import { STAGE_COLORS } from "./play-stage";
import { leavePlayerPage } from "./use-system-back";

function exitToParent(href: string): void {
  leavePlayerPage(() => router.dismissTo(href));
}

interface PlayToolbarProps {
  screenName: string;
  parents: readonly ParentLink[];
  commands: Command[];
}

/** The controls above the device frame. */
export function PlayToolbar({ screenName, parents, commands }: PlayToolbarProps): ReactNode {
  return (
    <Row gap={4} style={styles.toolbar(useSafeAreaInsets())}>
      <Column fill>
        <PageTitle title={screenName} parents={parents} onOpenParent={exitToParent} />
      </Column>
      {commands.map(({ id, label, icon, run }) => (
        <Button key={id} variant="ghost" label={label} icon={icon} onPress={run} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: ({ top, left, right }: EdgeInsets) => ({
    minHeight: 48 + top,
    paddingTop: top,
    paddingLeft: Math.max(left, 16),
    paddingRight: Math.max(right, 12),
    backgroundColor: STAGE_COLORS.sidebar,
  }),
});
