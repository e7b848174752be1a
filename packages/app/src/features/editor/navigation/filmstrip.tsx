import { clamp, type Size } from "@taptrail/core/geometry/rect";
import { fitViewport, resolveViewport } from "@taptrail/core/play/viewport";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { memo, useCallback, useEffect, useRef, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProject, useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { FramedThumbnail } from "@/features/screen-picker/framed-thumbnail";
import { Button } from "@/ui/controls/button";
import { createKeyProps } from "@/ui/controls/key-handler";
import { Touchable } from "@/ui/controls/touchable";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useNavigationCommands } from "../commands/use-navigation-commands";
import { useEditor } from "../state/editor-context";
import { openScreen } from "./open-screen";

const STRIP_WIDTH = 132;
const THUMBNAIL_BOUNDS: Size = { width: 100, height: 156 };
/** The ring around a thumbnail, its name and the gap to the next one. */
const ITEM_EXTRA_HEIGHT = 38;

interface FilmstripItemProps extends Size {
  screen: Screen;
  isCurrent: boolean;
}

const FilmstripItem = memo(function FilmstripItem({
  screen,
  isCurrent,
  ...size
}: FilmstripItemProps): ReactNode {
  return (
    <Touchable
      label={screen.name}
      aria-current={isCurrent ? "page" : undefined}
      // The arrow keys move through the strip, so that Tab passes it in one step.
      tabIndex={isCurrent ? 0 : -1}
      feedback="fade"
      onPress={() => openScreen(screen.id)}
      style={styles.item(size.height + ITEM_EXTRA_HEIGHT)}
    >
      <FramedThumbnail image={screen} {...size} isSelected={isCurrent} />
      <Text size="caption" tone={isCurrent ? "text" : "muted"} numberOfLines={1}>
        {screen.name}
      </Text>
    </Touchable>
  );
});

/** The wide layout's left column: every screen of the project. */
export function Filmstrip(): ReactNode {
  const project = useProjectSettings();
  const screens = useProject((view) => view.screens);
  const { screen } = useEditor();
  const { previous, next } = useNavigationCommands();
  const listRef = useRef<FlatList<Screen>>(null);
  const scrollRef = useRef({ offset: 0, height: 0 });
  const size = fitViewport(resolveViewport(project.viewport, screens), THUMBNAIL_BOUNDS);
  const itemHeight = size.height + ITEM_EXTRA_HEIGHT;
  const currentTop = screens.indexOf(screen) * itemHeight;

  const revealCurrentItem = useCallback(() => {
    const { offset, height } = scrollRef.current;
    listRef.current?.scrollToOffset({
      offset: clamp(offset, currentTop + itemHeight - height, currentTop),
      animated: false,
    });
  }, [currentTop, itemHeight]);
  useEffect(() => {
    if (scrollRef.current.height > 0) revealCurrentItem();
  }, [revealCurrentItem]);

  return (
    <View
      role="navigation"
      aria-label="Screens"
      {...createKeyProps({ ArrowUp: previous.run, ArrowDown: next.run })}
      style={styles.strip}
    >
      <Button
        variant="ghost"
        tone="muted"
        icon={ArrowLeft}
        label="Screens"
        onPress={() => router.dismissTo(paths.project(project.id))}
        style={styles.backButton}
      />
      <FlatList
        ref={listRef}
        data={screens}
        extraData={screen.id}
        windowSize={3}
        keyExtractor={({ id }) => id}
        getItemLayout={(_, index) => ({ index, length: itemHeight, offset: index * itemHeight })}
        renderItem={({ item }) => (
          <FilmstripItem screen={item} isCurrent={item.id === screen.id} {...size} />
        )}
        onScroll={({ nativeEvent }) => (scrollRef.current.offset = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => {
          scrollRef.current.height = nativeEvent.layout.height;
          revealCurrentItem();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    width: STRIP_WIDTH,
    borderRightWidth: 1,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.sidebar,
  },
  backButton: { margin: 8 },
  item: (height: number) => ({
    height,
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
    paddingTop: 8,
    borderRadius: RADIUS.card,
    _web: { outlineOffset: -2 },
  }),
}));
