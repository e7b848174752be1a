import { clamp, type Size } from "@taptrail/core/geometry/rect";
import { formatFilePath, getScreenName } from "@taptrail/core/images/file-names";
import type { MatchBasis } from "@taptrail/core/images/import-match";
import type { Screen } from "@taptrail/protocol/entities/screen";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Equal from "lucide-react-native/icons/equal";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProject } from "@/data/page-scope";
import { RasterImage } from "@/features/images/raster-image";
import { ScreenThumbnail } from "@/features/images/screen-thumbnail";
import { Button } from "@/ui/controls/button";
import { CheckMark } from "@/ui/controls/check-mark";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity, useIsCompact } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import type { PickedImage, PickedMatch } from "./inspect-files";

const MAX_PREVIEW_WIDTH = { portrait: 132, landscape: 220 };
const PREVIEW_HEIGHT_RANGE = { min: 44, max: 286 };
/** The sheet's padding and the icon between the previews. */
const COMPACT_RESERVED_WIDTH = 64;

const STATUS_DISPLAYS = {
  changed: { label: "Changed", tone: "accent", icon: ArrowRight },
  unchanged: { label: "Unchanged", tone: "muted", icon: Equal },
  new: { label: "New", tone: "success", icon: Plus },
} as const;

const BASIS_NOTES: Partial<Record<MatchBasis, string>> = {
  image: "Matched by its image, since the name alone doesn't settle it.",
  order: "Several screens or files have this name. Check that this is the right pair.",
};

function usePreviewSize({ image, status }: PickedMatch): Size {
  const availableWidth = (useWindowDimensions().width - COMPACT_RESERVED_WIDTH) / 2;
  const fullWidth = Math.min(
    MAX_PREVIEW_WIDTH[image.width > image.height ? "landscape" : "portrait"],
    availableWidth,
  );
  const fullHeight = clamp(
    (fullWidth * image.height) / image.width,
    PREVIEW_HEIGHT_RANGE.min,
    PREVIEW_HEIGHT_RANGE.max,
  );
  // Equal images leave nothing to judge.
  const scale = status === "unchanged" ? 1 / 3 : 1;
  return { width: Math.floor(fullWidth * scale), height: Math.floor(fullHeight * scale) };
}

function FilePreview({ image, width }: { image: PickedImage; width: number }): ReactNode {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    void image.file.openUri(controller.signal).then(setUri);
    return () => controller.abort();
  }, [image.file]);
  const height = (width * image.height) / image.width;
  return uri ? <RasterImage uri={uri} isOriginal top={0} width={width} height={height} /> : null;
}

interface ReviewRowProps {
  match: PickedMatch;
  isAddedAsNew: boolean;
  onToggle(): void;
  onAssign(screen: Screen): void;
  onChooseScreen(): void;
}

function RowActions({
  match,
  isAddedAsNew,
  onToggle,
  onAssign,
  onChooseScreen,
}: ReviewRowProps): ReactNode {
  const { controlHeight } = useDensity();
  const path = formatFilePath(match.image);
  const suggestion = match.status === "new" ? match.suggestion : undefined;
  const chooseLabel = match.status === "new" ? "Match to a screen" : "Change match";
  return (
    <Row style={styles.actions}>
      {suggestion && (
        <Button
          label="Update that screen"
          aria-label={`Update that screen: ${suggestion.name}`}
          onPress={() => onAssign(suggestion)}
        />
      )}
      <Button label={chooseLabel} aria-label={`${chooseLabel}: ${path}`} onPress={onChooseScreen} />
      {match.status !== "new" && (
        <Touchable
          role="checkbox"
          label={`Add as new: ${path}`}
          aria-checked={isAddedAsNew}
          onPress={onToggle}
          style={styles.toggle(controlHeight)}
        >
          <CheckMark isChecked={isAddedAsNew} />
          <Text size="label" tone="muted">
            Add as new
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

function getNote({ match, isAddedAsNew }: ReviewRowProps): string | undefined {
  if (match.status !== "new") return isAddedAsNew ? undefined : BASIS_NOTES[match.basis];
  return match.suggestion && `Looks like ${match.suggestion.name}. Was that frame renamed?`;
}

export function ReviewRow(props: ReviewRowProps): ReactNode {
  const { match, isAddedAsNew } = props;
  const { image } = match;
  const isCompact = useIsCompact();
  const size = usePreviewSize(match);
  const screen = match.status === "new" || isAddedAsNew ? undefined : match.screen;
  const previewedScreen = match.status === "new" ? match.suggestion : screen;
  const section = useProject((view) => view.sections.find(({ id }) => id === screen?.sectionId));
  const sectionName = screen ? section?.name : image.directories.at(-1);
  const { label, tone, icon } = STATUS_DISPLAYS[screen ? match.status : "new"];
  const note = getNote(props);

  const previews = (
    <Row gap={6}>
      <View
        style={[styles.preview(size.width, size.height), !previewedScreen && styles.emptyPreview]}
      >
        {previewedScreen && <ScreenThumbnail image={previewedScreen} {...size} />}
      </View>
      <Icon icon={icon} tone="muted" size={16} />
      <View style={styles.preview(size.width, size.height)}>
        <FilePreview key={image.imageKey} image={image} width={size.width} />
      </View>
    </Row>
  );
  const description = (
    <Column gap={2}>
      <Row>
        <Column fill>
          <Text font="medium" numberOfLines={1}>
            {screen?.name ?? getScreenName(image.fileName)}
          </Text>
        </Column>
        <Pill label={label} tone={tone} />
      </Row>
      <Text size="label" tone="muted" numberOfLines={2}>
        {[sectionName && `In ${sectionName}`, formatFilePath(image)].filter(Boolean).join(" · ")}
      </Text>
      {note && (
        <Text size="label" tone="warning">
          {note}
        </Text>
      )}
    </Column>
  );
  return (
    <Row gap={24} style={styles.row}>
      {!isCompact && previews}
      <Column gap={12} fill>
        {description}
        {isCompact && previews}
        <RowActions {...props} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { alignItems: "flex-start", paddingVertical: 16 },
  preview: (width: number, height: number) => ({
    width,
    height,
    boxSizing: "content-box",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.colors.outline,
  }),
  emptyPreview: { borderStyle: "dashed" },
  actions: { flexWrap: "wrap" },
  toggle: (minHeight: number) => ({
    minHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
    _web: { outlineOffset: -2 },
  }),
}));
