import type { LucideIcon } from "lucide-react-native";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";

/** Closes the drawer that holds the sidebar. Null in the wide layout. */
export const CloseDrawerContext = createContext<(() => void) | null>(null);

/** Returns a function that closes the drawer, if there is one, and runs an action. */
export function useSidebarAction(): (action: () => void) => void {
  const closeDrawer = use(CloseDrawerContext);
  return (action) => {
    closeDrawer?.();
    action();
  };
}

interface SidebarItemProps {
  label: string;
  icon?: LucideIcon;
  /** Drawn in place of an icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isCurrent?: boolean;
  isNested?: boolean;
  onPress(): void;
}

export function SidebarItem({
  label,
  icon,
  leading,
  trailing,
  isCurrent,
  isNested,
  onPress,
}: SidebarItemProps): ReactNode {
  const { isTouch } = useDensity();
  const runAction = useSidebarAction();
  return (
    <Touchable
      label={label}
      aria-current={isCurrent ? "page" : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => runAction(onPress)}
      style={[styles.item(isTouch), isNested && styles.nested, isCurrent && styles.current]}
    >
      <Column style={styles.leading}>
        {icon ? <Icon icon={icon} tone={isCurrent ? "accent" : "muted"} /> : leading}
      </Column>
      <Column fill>
        <Text tone={isCurrent || leading ? "text" : "muted"} numberOfLines={1}>
          {label}
        </Text>
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: (isTouch: boolean) => ({
    minHeight: isTouch ? 44 : 36,
    flexDirection: "row",
    alignItems: "center",
    gap: isTouch ? 12 : 8,
    paddingLeft: 8,
    paddingRight: 10,
    borderRadius: RADIUS.card,
    _web: { outlineOffset: -2 },
  }),
  nested: { paddingLeft: 36 },
  current: { backgroundColor: theme.colors.selected },
  leading: { width: 20, alignItems: "center" },
}));
