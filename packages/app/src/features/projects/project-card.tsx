import { formatCount, formatRelativeTime } from "@taptrail/core/text/format";
import type { Project } from "@taptrail/protocol/entities/project";
import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { paths } from "@/data/paths";
import { ScreenThumbnail } from "@/features/images/screen-thumbnail";
import { getIdentityColor } from "@/ui/avatar";
import { Touchable } from "@/ui/controls/touchable";
import { Icon } from "@/ui/icon";
import { MenuButton } from "@/ui/overlays/menu";
import { PlainView } from "@/ui/plain-view";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useProjectCommands } from "./use-project-commands";

const COVER_HEIGHT = 132;
const COVER_MARGIN = 26;
const THUMBNAIL_HEIGHT = 114;
const THUMBNAIL_GAP = 10;
const CAPTION_HEIGHT = 66;
/** Hex alpha for the identity colour, which then suits both themes. */
const COVER_ALPHA = "38";

export const PROJECT_CARD_HEIGHT = COVER_HEIGHT + CAPTION_HEIGHT + 2;

interface ProjectCardProps {
  project: Project;
  width: number;
  now: number;
}

/** Three portrait screens side by side, or one landscape screen. */
function Cover({ project: { id, coverImages }, width }: Omit<ProjectCardProps, "now">): ReactNode {
  const [firstImage] = coverImages;
  const slotCount = firstImage && firstImage.width > firstImage.height ? 1 : 3;
  const slotWidth = (width - 2 * COVER_MARGIN + THUMBNAIL_GAP) / slotCount - THUMBNAIL_GAP;
  return (
    <PlainView aria-hidden style={{ backgroundColor: getIdentityColor(id) + COVER_ALPHA }}>
      <View style={styles.cover}>
        {coverImages.slice(0, slotCount).map((image, index) => (
          <View key={index} style={styles.thumbnail}>
            <ScreenThumbnail
              image={image}
              width={Math.floor(slotWidth) - 2}
              height={THUMBNAIL_HEIGHT}
            />
          </View>
        ))}
        {!firstImage && <Icon icon={Images} tone="muted" size={24} />}
      </View>
    </PlainView>
  );
}

export const ProjectCard = memo(function ProjectCard({
  project,
  width,
  now,
}: ProjectCardProps): ReactNode {
  const commands = useProjectCommands(project);
  const details = `${formatCount(project.screenCount, "screen")} · Edited ${formatRelativeTime(project.updatedAt, now)}`;
  return (
    <View style={styles.card}>
      <Touchable
        label={project.name}
        accessibilityHint={details}
        onPress={() => router.push(paths.project(project.id))}
        style={styles.pressable}
      >
        <Cover project={project} width={width} />
        <Column gap={2} style={styles.caption}>
          <Text numberOfLines={1}>{project.name}</Text>
          <Text size="small" tone="muted" numberOfLines={1}>
            {details}
          </Text>
        </Column>
      </Touchable>
      <View pointerEvents="box-none" style={styles.menu}>
        <MenuButton ownerId={project.id} title={project.name} commands={commands} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  card: {
    borderWidth: 1,
    borderRadius: RADIUS.dialog,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
  },
  pressable: { overflow: "hidden", borderRadius: RADIUS.dialog - 1 },
  cover: {
    height: COVER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: THUMBNAIL_GAP,
  },
  thumbnail: {
    alignSelf: "flex-end",
    overflow: "hidden",
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.page,
  },
  caption: {
    minHeight: CAPTION_HEIGHT,
    justifyContent: "center",
    paddingVertical: 8,
    paddingLeft: 16,
    paddingRight: 44,
  },
  menu: { position: "absolute", top: COVER_HEIGHT, right: 6, bottom: 0, justifyContent: "center" },
}));
