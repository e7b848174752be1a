import Check from "lucide-react-native/icons/check";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { Fragment, useRef, useState, type ReactNode, type Ref } from "react";
import { View, type LayoutRectangle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { compactCommands, type Command, type CommandList } from "../command";
import { IconButton, type IconButtonProps } from "../controls/button";
import { Touchable } from "../controls/touchable";
import { useDensity, useIsCompact } from "../density";
import { Icon } from "../icon";
import { PlainView } from "../plain-view";
import { ShortcutHint } from "../shortcut-hint";
import { Column } from "../stack";
import { Text } from "../text";
import { RADIUS } from "../theme/tokens";
import { MENU_KEY_PROPS } from "./menu-keys";
import { Popover } from "./popover";
import { Sheet } from "./sheet";

function MenuItem({ command, onPress }: { command: Command; onPress(): void }): ReactNode {
  const { isTouch } = useDensity();
  const tone = command.isDestructive ? "danger" : "text";
  return (
    <Touchable
      role="menuitem"
      label={command.label}
      disabled={command.isDisabled}
      onPress={onPress}
      style={styles.item(isTouch)}
    >
      {command.icon && (
        <Icon icon={command.icon} tone={command.isDestructive ? "danger" : "muted"} />
      )}
      <Column gap={0} style={styles.itemText}>
        <Text tone={tone} numberOfLines={isTouch ? 2 : 1}>
          {command.label}
        </Text>
        {command.description ? (
          <Text size="small" tone="muted">
            {command.description}
          </Text>
        ) : null}
      </Column>
      <ShortcutHint shortcuts={command.shortcuts} />
      {command.isChecked && <Icon icon={Check} tone="accent" />}
    </Touchable>
  );
}

interface MenuOverlayProps {
  title: string;
  commands: CommandList;
  /** In window coordinates. Without it the menu is a sheet. */
  anchor: LayoutRectangle | null;
  onClose(): void;
}

/** An open menu. Mount it directly for a context menu, which has no trigger. */
export function MenuOverlay({ title, commands, anchor, onClose }: MenuOverlayProps): ReactNode {
  const [isCompact] = useState(useIsCompact());
  const isSheet = isCompact || !anchor;

  function runCommand(command: Command): void {
    onClose();
    command.run();
  }

  const items = (
    <PlainView
      role="menu"
      aria-label={title}
      {...MENU_KEY_PROPS}
      style={isSheet ? { marginHorizontal: -8 } : { padding: 4 }}
    >
      {compactCommands(commands).map((command, index) => (
        <Fragment key={command.id}>
          {command.startsGroup && index > 0 && <View role="separator" style={styles.divider} />}
          <MenuItem command={command} onPress={() => runCommand(command)} />
        </Fragment>
      ))}
    </PlainView>
  );
  return isSheet ? (
    <Sheet title={title} onClose={onClose}>
      {items}
    </Sheet>
  ) : (
    <Popover anchor={anchor} label={title} onClose={onClose}>
      {items}
    </Popover>
  );
}

interface MenuTrigger {
  ref: Ref<View>;
  onPress(): void;
  "aria-expanded": boolean;
}

interface MenuProps {
  title: string;
  commands: CommandList;
  /** The id of the object that the commands act on, in a recycled cell. A new one closes the menu. */
  ownerId?: string;
  /** Renders the control that opens the menu. Spread `trigger` onto it. */
  children(trigger: MenuTrigger): ReactNode;
}

/** A popover when wide and a sheet on a phone. Renders nothing without commands. */
export function Menu({ title, commands, ownerId, children }: MenuProps): ReactNode {
  const isCompact = useIsCompact();
  const triggerRef = useRef<View>(null);
  const [overlay, setOverlay] = useState<Pick<MenuOverlayProps, "anchor"> | null>(null);
  const [previousOwnerId, setPreviousOwnerId] = useState(ownerId);
  if (ownerId !== previousOwnerId) {
    setPreviousOwnerId(ownerId);
    setOverlay(null);
  }
  if (compactCommands(commands).length === 0) return null;

  function openMenu(): void {
    if (isCompact) setOverlay({ anchor: null });
    else
      triggerRef.current?.measureInWindow((x, y, width, height) =>
        setOverlay({ anchor: { x, y, width, height } }),
      );
  }

  return (
    <>
      {children({ ref: triggerRef, onPress: openMenu, "aria-expanded": overlay !== null })}
      {overlay && (
        <MenuOverlay
          {...overlay}
          title={title}
          commands={commands}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}

/** The three-dot menu of the object named `title`. */
export function MenuButton({
  title,
  commands,
  ownerId,
  ...props
}: Omit<MenuProps, "children"> & Partial<IconButtonProps>): ReactNode {
  return (
    <Menu title={title} commands={commands} ownerId={ownerId}>
      {(trigger) => (
        <IconButton
          icon={EllipsisVertical}
          label={`Actions for ${title}`}
          {...props}
          {...trigger}
        />
      )}
    </Menu>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: (isTouch: boolean) => ({
    minHeight: isTouch ? 48 : 32,
    flexDirection: "row",
    alignItems: "center",
    gap: isTouch ? 12 : 8,
    paddingHorizontal: 8,
    paddingVertical: isTouch ? 8 : 6,
    borderRadius: RADIUS.control,
    _web: { outlineOffset: -2 },
  }),
  itemText: { flexGrow: 1, flexShrink: 1 },
  divider: {
    height: 1,
    marginHorizontal: 8,
    marginVertical: 4,
    backgroundColor: theme.colors.divider,
  },
}));
