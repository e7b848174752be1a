import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SvgXml } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { useDocumentTitle } from "@/layout/use-document-title";
import { FormScrollView } from "@/platform/keyboard";
import { useHardwareBack } from "@/platform/use-hardware-back";
import { IconButton } from "@/ui/controls/button";
import { useIsCompact, useIsLandscapePhone, useIsLargeText } from "@/ui/density";
import { DotGrid } from "@/ui/dot-grid";
import { Logo } from "@/ui/logo";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { ThemeColors } from "@/ui/theme-colors";
import { RADIUS } from "@/ui/theme/tokens";
import { renderArtworkSvg } from "./artwork-svg";

const FORM_WIDTH = 360;

function Artwork({ isBanner }: { isBanner?: boolean }): ReactNode {
  return (
    <View aria-hidden style={isBanner ? styles.bannerArtwork : styles.panelArtwork}>
      <ThemeColors>
        {(colors) => <SvgXml xml={renderArtworkSvg(colors)} width="100%" height="100%" />}
      </ThemeColors>
    </View>
  );
}

function ArtworkPanel(): ReactNode {
  return (
    <View role="complementary" style={styles.panel}>
      <DotGrid />
      <Artwork />
      <Column gap={4}>
        <Text size="heading" font="medium" isCentered>
          From static screens to a prototype you can tap
        </Text>
        <Text size="title" tone="muted" isCentered>
          Link them, play them, and watch real people try them.
        </Text>
      </Column>
    </View>
  );
}

interface EntryFrameProps {
  title: string;
  description?: string;
  descriptionRole?: "alert";
  /** Shows the artwork in the phone layout too. */
  hasBanner?: boolean;
  onBack?(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of the pages that come before an org: Sign in and the Org picker. */
export function EntryFrame({
  title,
  description,
  descriptionRole,
  hasBanner,
  onBack,
  footer,
  children,
}: EntryFrameProps): ReactNode {
  const isCompact = useIsCompact();
  const isLandscape = useIsLandscapePhone();
  const hasSideBanner = !useIsLargeText() && isLandscape;
  const insets = useSafeAreaInsets();
  useDocumentTitle(title);
  useHardwareBack(onBack);
  return (
    <View style={styles.frame}>
      <View
        role="main"
        style={styles.main(isCompact, insets.top, insets.left, hasSideBanner ? 0 : insets.right)}
      >
        <FormScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          <Column gap={isLandscape ? 8 : 24} style={styles.content(isCompact, insets.bottom)}>
            <Row style={styles.brand}>
              {onBack && (
                <IconButton icon={ArrowLeft} label="Back" onPress={onBack} style={styles.back} />
              )}
              <Logo size={28} />
              <Text size="title" font="semibold">
                Taptrail
              </Text>
            </Row>
            {isCompact && !isLandscape && hasBanner && (
              <View style={styles.banner}>
                <DotGrid />
                <Artwork isBanner />
              </View>
            )}
            <Column gap={isLandscape ? 16 : 24} style={styles.form(isCompact)}>
              <Column gap={4}>
                <Text role="heading" size="display" font="medium">
                  {title}
                </Text>
                {description ? (
                  <Text role={descriptionRole} tone="muted">
                    {description}
                  </Text>
                ) : null}
              </Column>
              {children}
            </Column>
            <Column gap={0} style={styles.footer}>
              {footer}
            </Column>
          </Column>
        </FormScrollView>
      </View>
      {hasSideBanner && (
        <View style={styles.sideBanner(insets.right)}>
          <DotGrid />
          <Column fill>
            <Artwork isBanner />
          </Column>
        </View>
      )}
      {!isCompact && <ArtworkPanel />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { flex: 1, flexDirection: "row", backgroundColor: theme.colors.page },
  main: (isCompact: boolean, paddingTop: number, paddingLeft: number, paddingRight: number) => ({
    flex: 2,
    minWidth: isCompact ? 0 : FORM_WIDTH + 64,
    paddingTop,
    paddingLeft,
    paddingRight,
  }),
  content: (isCompact: boolean, bottomInset: number) => ({
    flexGrow: 1,
    paddingHorizontal: isCompact ? 24 : 32,
    paddingTop: isCompact ? 12 : 24,
    paddingBottom: bottomInset + (isCompact ? 12 : 24),
  }),
  brand: { minHeight: 44 },
  back: { marginLeft: -12 },
  form: (isCompact: boolean) => ({
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: isCompact ? "flex-start" : "center",
    width: "100%",
    maxWidth: isCompact ? "100%" : FORM_WIDTH,
  }),
  footer: { minHeight: 44, alignItems: "center", justifyContent: "flex-end" },
  panel: {
    flex: 3,
    alignItems: "center",
    justifyContent: "center",
    gap: 32,
    padding: 32,
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.canvas,
  },
  // The banner gives way on a short phone, so that the form stays in view.
  banner: {
    flexGrow: 2,
    flexBasis: 120,
    maxHeight: 264,
    overflow: "hidden",
    borderRadius: RADIUS.sheet,
  },
  sideBanner: (paddingRight: number) => ({
    flex: 1.5,
    paddingRight,
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
  }),
  panelArtwork: { flexShrink: 1, width: "100%", maxWidth: 684, aspectRatio: 684 / 440 },
  bannerArtwork: { position: "absolute", top: 16, right: 16, bottom: 16, left: 16 },
}));
