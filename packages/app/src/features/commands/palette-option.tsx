import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ScreenThumbnail } from "@/features/images/screen-thumbnail";
import { Avatar } from "@/ui/avatar";
import type { Command } from "@/ui/command";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { ShortcutHint } from "@/ui/shortcut-hint";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { scrollIntoView } from "./listbox";

export interface PaletteCommand extends Command {
  image?: ScreenImage;
  hasAvatar?: boolean;
}

function OptionGraphic({ command }: { command: PaletteCommand }): ReactNode {
  if (command.hasAvatar) return <Avatar id={command.id} name={command.label} />;
  if (!command.image) return <Icon icon={command.icon ?? ChevronRight} tone="muted" />;
  return (
    <View style={styles.thumbnail}>
      <ScreenThumbnail image={command.image} width={22} height={36} />
    </View>
  );
}

interface PaletteOptionProps {
  id: string;
  command: PaletteCommand;
  isActive: boolean;
  onPress(): void;
}

export function PaletteOption({ id, command, isActive, onPress }: PaletteOptionProps): ReactNode {
  const { isTouch } = useDensity();
  const optionRef = useRef<View>(null);
  useEffect(() => {
    if (isActive) scrollIntoView(optionRef.current);
  }, [isActive, command.id]);
  return (
    <Touchable
      ref={optionRef}
      id={id}
      role="option"
      label={command.label}
      aria-selected={isActive}
      tabIndex={isActive ? 0 : -1}
      onPress={onPress}
      style={[styles.option(isTouch), isActive && styles.active]}
    >
      <View style={styles.graphic}>
        <OptionGraphic command={command} />
      </View>
      <Text numberOfLines={1}>{command.label}</Text>
      <Column fill>
        <Text size="small" tone="muted" numberOfLines={1}>
          {command.description}
        </Text>
      </Column>
      <ShortcutHint shortcuts={command.shortcuts} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: (isTouch: boolean) => ({
    minHeight: isTouch ? 48 : 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    // Leaves room for a group's title when its first option scrolls into view.
    _web: { outlineOffset: -2, scrollMargin: "32px 0 8px" },
  }),
  active: { backgroundColor: theme.colors.selected },
  graphic: { width: 24, alignItems: "center" },
  thumbnail: {
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: 4,
    borderColor: theme.colors.divider,
  },
}));
