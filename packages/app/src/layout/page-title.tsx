import { usePathname } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity } from "@/ui/density";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import type { ParentLink } from "./parent-links";

const ROW_HEIGHT = 22;
const LINK_PADDING = 6;

interface ParentItemProps extends ParentLink {
  onOpen(href: string): void;
}

function ParentItem({ label, href, onOpen }: ParentItemProps): ReactNode {
  const style = styles.parent(useDensity().controlHeight);
  const isCurrentPage = usePathname() === href;
  const text = (
    <Text size="title" tone="muted" numberOfLines={1}>
      {label}
    </Text>
  );
  if (isCurrentPage) return <View style={style}>{text}</View>;
  return (
    <Touchable role="link" label={label} onPress={() => onOpen(href)} style={style}>
      {text}
    </Touchable>
  );
}

interface PageTitleProps {
  title: string;
  /** The outermost parent comes first. */
  parents: readonly ParentLink[];
  onOpenParent(href: string): void;
}

export function PageTitle({ title, parents, onOpenParent }: PageTitleProps): ReactNode {
  return (
    <Row style={[styles.row, parents.length > 0 && styles.raisedRow]}>
      {parents.map((parent) => (
        <Fragment key={parent.href}>
          <ParentItem {...parent} onOpen={onOpenParent} />
          <Text aria-hidden size="title" tone="muted" style={styles.separator}>
            /
          </Text>
        </Fragment>
      ))}
      {title ? (
        <Text role="heading" size="title" numberOfLines={1}>
          {title}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT },
  // Lifts the links above the save state's press target, which fills the header's title block.
  raisedRow: { zIndex: 1 },
  parent: (minHeight: number) => ({
    justifyContent: "center",
    borderRadius: RADIUS.control,
    // The press target reaches past the text, and the margins keep it out of the layout.
    minHeight,
    marginVertical: (ROW_HEIGHT - minHeight) / 2,
    paddingHorizontal: LINK_PADDING,
    marginHorizontal: -LINK_PADDING,
    // A parent is truncated first. A browser would truncate a title that shrank by a subpixel.
    flexShrink: 1000,
    minWidth: 44,
    _web: { flexGrow: 1, flexBasis: 0, maxWidth: "max-content" },
  }),
  separator: { flexShrink: 0 },
});
