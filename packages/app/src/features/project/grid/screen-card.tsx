import type { Screen } from "@taptrail/protocol/entities/screen";
import { router } from "expo-router";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { memo, useRef, useState, type ReactNode } from "react";
import { View, type LayoutRectangle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { usePermission } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { UploadStatus } from "@/features/add-screens/upload-status";
import { OpenCountBadge } from "@/features/comments/open-counts";
import { FramedThumbnail } from "@/features/screen-picker/framed-thumbnail";
import { CheckMark } from "@/ui/controls/check-mark";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity, useIsCompact } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useGridState, useGridStore } from "../grid-store";
import { ScreenStatus, type ScreenSummary } from "./screen-status";
import { useCardFocus } from "./use-card-focus";

function CardMenuButton({ screen, isVisible }: { screen: Screen; isVisible: boolean }): ReactNode {
  const isCompact = useIsCompact();
  const { controlHeight } = useDensity();
  const { openOverlay } = useGridStore();
  const buttonRef = useRef<View>(null);
  const openMenu = (anchor: LayoutRectangle | null): void =>
    openOverlay({ kind: "screen-menu", screenIds: [screen.id], anchor });

  function handlePress(): void {
    if (isCompact) openMenu(null);
    else
      buttonRef.current?.measureInWindow((x, y, width, height) =>
        openMenu({ x, y, width, height }),
      );
  }

  return (
    <Touchable
      ref={buttonRef}
      label={`Actions for ${screen.name}`}
      onPress={handlePress}
      style={styles.menuButton(controlHeight)}
    >
      {isVisible && <Icon icon={EllipsisVertical} size={16} />}
    </Touchable>
  );
}

interface ScreenCardProps extends ScreenSummary {
  screen: Screen;
  width: number;
  thumbnailHeight: number;
}

export const ScreenCard = memo(function ScreenCard({
  screen,
  width,
  thumbnailHeight,
  ...summary
}: ScreenCardProps): ReactNode {
  const { id, name } = screen;
  const canEdit = usePermission("content.write");
  const { isTouch } = useDensity();
  const store = useGridStore();
  const isSelecting = useGridState((state) => canEdit && state.mode === "selecting");
  const isSelected = useGridState((state) => canEdit && state.selectedIds.has(id));
  const isDragged = useGridState((state) => state.draggedIds.includes(id));
  const [isHovered, setIsHovered] = useState(false);
  const [hasFocusWithin, setHasFocusWithin] = useState(false);
  const focusProps = useCardFocus(id);

  function openEditor(): void {
    store.setState(({ focusedId }) => ({ returnFocusId: focusedId }));
    router.push(paths.editor(screen.projectId, id));
  }

  const toggleSelection = (): void => store.toggleScreen(id);
  const hasMouseControls = canEdit && !isTouch && (isHovered || hasFocusWithin);
  return (
    <PlainView
      style={{ width, opacity: isDragged ? 0.35 : 1 }}
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      onFocus={() => setHasFocusWithin(true)}
      onBlur={() => setHasFocusWithin(false)}
    >
      <PlainView>
        <Touchable
          {...focusProps}
          label={name}
          aria-pressed={isSelecting ? isSelected : undefined}
          accessibilityState={{ selected: isSelected }}
          feedback="fade"
          onPress={isSelecting ? toggleSelection : openEditor}
          onLongPress={canEdit && isTouch ? toggleSelection : undefined}
          style={styles.thumbnail}
        >
          <FramedThumbnail
            image={screen}
            width={width}
            height={thumbnailHeight}
            isSelected={isSelected}
          />
          {isSelecting && (
            <View style={styles.checkMark}>
              <CheckMark isChecked={isSelected} />
            </View>
          )}
        </Touchable>
        {hasMouseControls && !isSelecting && (
          <Touchable
            label={`Select ${name}`}
            tabIndex={-1}
            feedback="fade"
            onPress={toggleSelection}
            style={styles.checkMark}
          >
            <CheckMark isChecked={false} />
          </Touchable>
        )}
        {!isSelecting && <OpenCountBadge screen={screen} />}
        <UploadStatus screen={screen} />
      </PlainView>
      <View style={styles.caption}>
        <Text size="label" numberOfLines={1} style={canEdit && styles.nameBesideMenu}>
          {name}
        </Text>
        <ScreenStatus {...summary} timerMs={screen.timerMs} />
        {canEdit && !isSelecting && (
          <CardMenuButton screen={screen} isVisible={isTouch || hasMouseControls} />
        )}
      </View>
    </PlainView>
  );
});

const styles = StyleSheet.create({
  thumbnail: { borderRadius: RADIUS.card, _web: { outlineOffset: 5 } },
  checkMark: { position: "absolute", top: 0, right: 0, padding: 8 },
  caption: { gap: 2, paddingTop: 8 },
  nameBesideMenu: { marginRight: 18 },
  menuButton: (size: number) => ({
    position: "absolute",
    top: 18 - size / 2,
    right: 8 - size / 2,
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  }),
});
