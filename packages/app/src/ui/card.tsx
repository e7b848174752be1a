import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "./controls/touchable";
import { useDensity, useIsLargeText } from "./density";
import { Icon } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { RADIUS, type Tone } from "./theme/tokens";

interface LabeledGroupProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function LabeledGroup({ title, action, children }: LabeledGroupProps): ReactNode {
  return (
    <Column>
      <Row style={styles.groupHeader}>
        <Text role="heading" aria-level={2} size="small" tone="muted" font="medium">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

/** A bordered card with a divider between its children. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
    </View>
  );
}

/** Padding for free-form content inside a Card. */
export function CardBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap={12} style={styles.body}>
      {children}
    </Column>
  );
}

interface CardRowProps {
  title: string;
  description?: string;
  tone?: Tone;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Inert content inside the pressable area: after the title, or below it with large text. */
  detail?: ReactNode;
  /** Controls at the end of the row. A pressable row without any shows a chevron. */
  actions?: ReactNode;
  onPress?(): void;
}

export function CardRow({
  title,
  description,
  tone,
  icon,
  leading,
  detail,
  actions,
  onPress,
}: CardRowProps): ReactNode {
  const { rowHeight } = useDensity();
  const isLargeText = useIsLargeText();
  const mainStyle = [
    styles.rowMain(rowHeight, Boolean(actions)),
    isLargeText && styles.largeRowMain,
  ];
  const content = (
    <>
      {icon ? <Icon icon={icon} tone={tone} /> : leading}
      <Column gap={2} fill>
        <Text tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {description ? (
          <Text size="small" tone="muted">
            {description}
          </Text>
        ) : null}
        {isLargeText && detail ? <Row>{detail}</Row> : null}
      </Column>
      {!isLargeText && detail}
      {onPress && !actions && <Icon icon={ChevronRight} tone="muted" size={16} />}
    </>
  );
  return (
    <Row gap={0} style={isLargeText && styles.largeRow}>
      {onPress ? (
        <Touchable
          label={title}
          accessibilityHint={description}
          onPress={onPress}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {actions ? (
        <Row gap={4} style={[styles.rowActions, isLargeText && styles.largeRowActions]}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divided} />;
}

const styles = StyleSheet.create((theme) => ({
  groupHeader: { justifyContent: "space-between" },
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
  },
  divided: { borderTopWidth: 1, borderColor: theme.colors.divider },
  body: { paddingHorizontal: 16, paddingVertical: 12 },
  rowMain: (minHeight: number, hasActions: boolean) => ({
    flex: 1,
    minHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 16,
    paddingRight: hasActions ? 8 : 16,
    paddingVertical: 10,
    _web: { outlineOffset: -2 },
  }),
  rowActions: { paddingLeft: 4, paddingRight: 8 },
  // With large text, actions that would squeeze the title wrap below it.
  largeRow: { flexWrap: "wrap", justifyContent: "flex-end" },
  largeRowMain: { minWidth: "60%" },
  largeRowActions: { paddingVertical: 8 },
}));
