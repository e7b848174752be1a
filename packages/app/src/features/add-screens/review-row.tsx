import type { Size } from "@taptrail/core/geometry/rect";
import { getScreenName } from "@taptrail/core/images/file-names";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Equal from "lucide-react-native/icons/equal";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RasterImage } from "@/features/images/raster-image";
import { ScreenThumbnail } from "@/features/images/screen-thumbnail";
import { CheckMark } from "@/ui/controls/check-mark";
import { Touchable } from "@/ui/controls/touchable";
import { useIsCompact } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import type { PickedImage, PickedMatch } from "./inspect-files";

export const REVIEW_ROW_HEIGHT = 76;

const PREVIEW_SIZE: Size = { width: 32, height: 60 };

const STATUS_DISPLAYS = {
  changed: { label: "Changed", tone: "accent", icon: ArrowRight },
  unchanged: { label: "Unchanged", tone: "muted", icon: Equal },
  new: { label: "New", tone: "success", icon: Plus },
} as const;

function FilePreview({ image }: { image: PickedImage }): ReactNode {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    void image.file.openUri(controller.signal).then(setUri);
    return () => controller.abort();
  }, [image.file]);
  const { width } = PREVIEW_SIZE;
  const height = (width * image.height) / image.width;
  return uri ? <RasterImage uri={uri} isOriginal top={0} width={width} height={height} /> : null;
}

interface ReviewRowProps {
  match: PickedMatch;
  isAddedAsNew: boolean;
  onToggle(): void;
}

export function ReviewRow({ match, isAddedAsNew, onToggle }: ReviewRowProps): ReactNode {
  const isCompact = useIsCompact();
  const { image } = match;
  const screen = match.status === "new" || isAddedAsNew ? null : match.screen;
  const { label, tone, icon } = STATUS_DISPLAYS[screen ? match.status : "new"];
  return (
    <Row gap={12} style={styles.row}>
      <Row gap={4}>
        <View style={[styles.preview, !screen && styles.emptyPreview]}>
          {screen && <ScreenThumbnail image={screen} {...PREVIEW_SIZE} />}
        </View>
        <Icon icon={icon} tone="muted" size={12} />
        <View style={styles.preview}>
          <FilePreview key={image.imageKey} image={image} />
        </View>
      </Row>
      <Column gap={4} fill>
        <Text size="label" numberOfLines={1}>
          {screen?.name ?? getScreenName(image.fileName)}
        </Text>
        <Pill label={label} tone={tone} />
      </Column>
      {match.status !== "new" && (
        <Touchable
          role="checkbox"
          label={`Add as new: ${image.fileName}`}
          aria-checked={isAddedAsNew}
          onPress={onToggle}
          style={styles.toggle(isCompact)}
        >
          <CheckMark isChecked={isAddedAsNew} />
          <Text size={isCompact ? "caption" : "label"} tone="muted">
            Add as new
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: REVIEW_ROW_HEIGHT },
  preview: {
    ...PREVIEW_SIZE,
    boxSizing: "content-box",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: 4,
    borderColor: theme.colors.outline,
  },
  emptyPreview: { borderStyle: "dashed" },
  toggle: (isCompact: boolean) => ({
    flexDirection: isCompact ? "column" : "row",
    alignItems: "center",
    gap: isCompact ? 4 : 8,
    paddingVertical: 6,
    paddingHorizontal: isCompact ? 2 : 8,
    borderRadius: RADIUS.control,
    _web: { outlineOffset: -2 },
  }),
}));
