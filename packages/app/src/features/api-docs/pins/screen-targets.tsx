import { describeTarget, findCall, listScreenTargets } from "@taptrail/core/api-docs/pins";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProjectView } from "@/data/page-scope";
import { useThumbnailRatio } from "@/features/screen-picker/use-thumbnail-ratio";
import { CheckMark } from "@/ui/controls/check-mark";
import { Touchable } from "@/ui/controls/touchable";
import { useIsCompact } from "@/ui/density";
import { Pill } from "@/ui/pill";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { HotspotPicture } from "./hotspot-picture";
import { useTogglePin } from "./use-toggle-pin";

const PICTURE_WIDTHS = {
  portrait: { compact: 140, wide: 212 },
  landscape: { compact: 286, wide: 588 },
};

/** A screen's picture beside a checklist of the screen and its hotspots. Either one toggles a pin. */
export function ScreenTargets({
  screen,
  endpointId,
}: {
  screen: Screen;
  endpointId: string;
}): ReactNode {
  const view = useProjectView();
  const togglePin = useTogglePin();
  const isPortrait = useThumbnailRatio() > 1;
  const pictureWidth =
    PICTURE_WIDTHS[isPortrait ? "portrait" : "landscape"][useIsCompact() ? "compact" : "wide"];
  const options = listScreenTargets(view, screen.id).map((target, ordinal) => ({
    ...target,
    ordinal,
    isPinned: findCall(view, target, endpointId) !== undefined,
    onToggle: () => togglePin(target, endpointId),
  }));
  return (
    <View style={styles.layout(isPortrait)}>
      <HotspotPicture screen={screen} width={pictureWidth} options={options} />
      <Column gap={0} fill={isPortrait}>
        {options.map((option) => (
          <Touchable
            key={option.hotspot?.id ?? screen.id}
            role="checkbox"
            label={describeTarget(view, option)}
            aria-checked={option.isPinned}
            onPress={option.onToggle}
            style={styles.option}
          >
            <CheckMark isChecked={option.isPinned} />
            <Column fill>
              <Text size="label" numberOfLines={2}>
                {describeTarget(view, option)}
              </Text>
            </Column>
            {option.hotspot && (
              <Pill
                label={String(option.ordinal)}
                tone={option.hotspot.sharedId ? "shared" : "accent"}
              />
            )}
          </Touchable>
        ))}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: (isPortrait: boolean) => ({ flexDirection: isPortrait ? "row" : "column", gap: 12 }),
  option: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
});
