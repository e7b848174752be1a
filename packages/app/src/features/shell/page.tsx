import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { goBack } from "./go-back";

interface PageProps {
  title: string;
  /** The muted parent after the title, in the wide layout. */
  subtitle?: string;
  /** The parent page. With it a phone shows Back, and without it the drawer button. */
  backHref?: string;
  actions?: ReactNode;
  /** Actions docked at the bottom, within reach of a thumb. */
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
  subtitle,
  backHref,
  actions,
  dock,
  leftPanel,
  rightPanel,
  children,
}: PageProps): ReactNode {
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.frame(insets.top)}>
      {!isCompact && leftPanel}
      <Column role="main" gap={0} fill>
        <Row gap={isCompact ? 0 : 8} style={styles.header(isCompact)}>
          {isCompact && backHref ? (
            <IconButton icon={ArrowLeft} label="Back" onPress={() => goBack(backHref)} />
          ) : null}
          <Row fill style={styles.titles}>
            <Text role="heading" size="title" numberOfLines={1}>
              {title}
            </Text>
            {!isCompact && (
              <Text size="title" tone="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </Row>
          {actions}
        </Row>
        <Column gap={0} fill>
          {children}
        </Column>
        {dock ? (
          <Row gap={12} style={styles.dock(insets.bottom)}>
            {dock}
          </Row>
        ) : null}
      </Column>
      {!isCompact && rightPanel}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (paddingTop: number) => ({
    flex: 1,
    flexDirection: "row",
    paddingTop,
    backgroundColor: theme.colors.page,
  }),
  header: (isCompact: boolean) => ({
    minHeight: isCompact ? 56 : 48,
    paddingLeft: 8,
    paddingRight: isCompact ? 8 : 16,
    borderBottomWidth: isCompact ? 0 : 1,
    borderColor: theme.colors.divider,
  }),
  titles: { paddingLeft: 8 },
  dock: (bottomInset: number) => ({
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: Math.max(bottomInset, 12),
    borderTopWidth: 1,
    borderColor: theme.colors.divider,
  }),
}));
