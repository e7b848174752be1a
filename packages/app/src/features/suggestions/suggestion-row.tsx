import { describeSuggestion, listTargets } from "@taptrail/core/suggestions/describe";
import type { Suggestion } from "@taptrail/core/suggestions/suggestion";
import type { Screen } from "@taptrail/protocol/entities/screen";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { memo, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FramedThumbnail } from "@/features/screen-picker/framed-thumbnail";
import { useThumbnailRatio } from "@/features/screen-picker/use-thumbnail-ratio";
import { useIsNarrow } from "@/layout/use-is-narrow";
import { CheckMark } from "@/ui/controls/check-mark";
import { Touchable } from "@/ui/controls/touchable";
import { useIsCompact } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { SuggestionPicture } from "./suggestion-picture";

const WIDE_SIZES = { pictureWidth: 260, height: 88, targetsWidth: 184 };
const STACKED_SIZES = { pictureWidth: 260, height: 76, targetsWidth: 76 };
/** The page's and the row's padding, the arrow and the targets. */
const STACKED_RESERVED_WIDTH = 174;
/** A phone on its side that is this wide has room for the text between the pictures. */
const MIN_INLINE_PHONE_WIDTH = 800;
const THUMBNAIL_GAP = 6;
const COUNT_WIDTH = 24;

interface TargetThumbnailsProps {
  targets: Screen[];
  maxWidth: number;
  maxHeight: number;
}

function TargetThumbnails({ targets, maxWidth, maxHeight }: TargetThumbnailsProps): ReactNode {
  const ratio = useThumbnailRatio();
  const widthLimit = targets.length > 1 ? maxWidth - COUNT_WIDTH : maxWidth;
  const width = Math.floor(Math.min(maxHeight / ratio, widthLimit));
  const fitsAll = targets.length * (width + THUMBNAIL_GAP) <= maxWidth + THUMBNAIL_GAP;
  const shownCount = fitsAll
    ? targets.length
    : Math.floor((widthLimit + THUMBNAIL_GAP) / (width + THUMBNAIL_GAP));
  return (
    <Row gap={THUMBNAIL_GAP}>
      <Icon icon={ArrowRight} tone="muted" size={16} />
      {targets.slice(0, shownCount).map((target) => (
        <FramedThumbnail
          key={target.id}
          image={target}
          width={width}
          height={Math.floor(width * ratio)}
        />
      ))}
      {!fitsAll && (
        <Text size="caption" tone="muted">
          +{targets.length - shownCount}
        </Text>
      )}
    </Row>
  );
}

interface SuggestionRowProps {
  suggestion: Suggestion;
  isChecked: boolean;
  onChange(id: string, isChecked: boolean): void;
}

export const SuggestionRow = memo(function SuggestionRow({
  suggestion,
  isChecked,
  onChange,
}: SuggestionRowProps): ReactNode {
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  const windowWidth = useWindowDimensions().width;
  const isStacked = isCompact ? windowWidth < MIN_INLINE_PHONE_WIDTH : isNarrow;
  const { pictureWidth, height, targetsWidth } = isStacked ? STACKED_SIZES : WIDE_SIZES;
  const { title, detail } = describeSuggestion(suggestion);
  const targets = listTargets(suggestion);

  const picture = (
    <SuggestionPicture
      suggestion={suggestion}
      width={Math.min(pictureWidth, windowWidth - STACKED_RESERVED_WIDTH)}
      height={height}
    />
  );
  const outcome =
    targets.length > 0 ? (
      <TargetThumbnails targets={targets} maxWidth={targetsWidth} maxHeight={height} />
    ) : (
      <Text size="label" tone="muted">
        {suggestion.links.length > 0 ? "Goes back" : "Stays fixed"}
      </Text>
    );
  return (
    <Touchable
      role="checkbox"
      label={`${title}. ${detail}`}
      aria-checked={isChecked}
      onPress={() => onChange(suggestion.id, !isChecked)}
      style={styles.row}
    >
      <Row gap={12}>
        <CheckMark isChecked={isChecked} />
        {!isStacked && picture}
        <Column gap={2} fill>
          <Text numberOfLines={3}>{title}</Text>
          <Text size="small" tone="muted">
            {detail}
          </Text>
        </Column>
        {!isStacked && outcome}
      </Row>
      {isStacked && (
        <Row style={styles.pictures}>
          {picture}
          {outcome}
        </Row>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 12, paddingHorizontal: 16, paddingVertical: 12, _web: { outlineOffset: -2 } },
  pictures: { justifyContent: "space-between" },
});
