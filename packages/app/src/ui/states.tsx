import { GatewayError, UnreachableError } from "@taptrail/client/transport/backend";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "./controls/button";
import { useIsLandscapePhone, useIsLargeText } from "./density";
import { getErrorMessage } from "./error-message";
import { Icon, Spinner } from "./icon";
import type { PillTone } from "./pill";
import { PlainView } from "./plain-view";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { LAYOUT, RADIUS } from "./theme/tokens";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactNode {
  const isLandscape = useIsLandscapePhone();
  // Most pages do not scroll this, so the icon gives way to large text.
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.centered, (isLandscape || isLargeText) && styles.shortCentered]}>
      {!isLargeText && (
        <View style={styles.iconWell}>
          <Icon icon={icon} tone="muted" size={24} />
        </View>
      )}
      <Column gap={4} style={styles.message(isLandscape)}>
        <Text role="heading" aria-level={2} size="title" font="medium" isCentered>
          {title}
        </Text>
        <Text tone="muted" isCentered style={styles.description}>
          {description}
        </Text>
      </Column>
      {children ? <Row style={styles.actions}>{children}</Row> : null}
    </View>
  );
}

/** Also the offline state, when `error` is an UnreachableError. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const isOffline = error instanceof UnreachableError && !(error instanceof GatewayError);
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={isOffline ? "You're offline" : "Couldn't load this"}
      description={getErrorMessage(error)}
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState(): ReactNode {
  return (
    <View style={styles.centered}>
      <Spinner />
    </View>
  );
}

/** A placeholder block with the size of the content that is loading. */
export function Skeleton({
  width = "100%",
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactNode {
  return <View aria-hidden style={styles.skeleton(width, height)} />;
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progressTrack}
    >
      <PlainView style={{ width: `${percent}%` }}>
        <View style={styles.progressFill} />
      </PlainView>
    </View>
  );
}

interface NoticeProps {
  message: string;
  tone?: PillTone;
  icon?: LucideIcon;
  action?: ReactNode;
}

/** An inline message beside its cause. */
export function Notice({
  message,
  tone = "muted",
  icon = CircleAlert,
  action,
}: NoticeProps): ReactNode {
  return (
    <Row role={tone === "danger" ? "alert" : "status"} style={styles.notice(tone)}>
      <Icon icon={icon} tone={tone} size={16} />
      <Column fill style={styles.noticeMessage}>
        <Text size="label" tone={tone}>
          {message}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

/** The error and offline state of one part of a view. `subject` is such as "the notes". */
export function LoadFailure({ subject, onRetry }: { subject: string; onRetry(): void }): ReactNode {
  return (
    <Notice
      message={`Couldn't load ${subject}.`}
      action={<Button variant="ghost" label="Retry" onPress={onRetry} />}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  centered: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 16,
    paddingHorizontal: 24,
    paddingVertical: 48,
  },
  shortCentered: { paddingVertical: 16 },
  iconWell: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.sheet,
    backgroundColor: theme.colors.field,
  },
  message: (isLandscape: boolean) => ({ maxWidth: isLandscape ? LAYOUT.landscapeSheetWidth : 360 }),
  description: { _web: { textWrap: "balance" } },
  actions: { flexWrap: "wrap", justifyContent: "center" },
  skeleton: (width: DimensionValue, height: number) => ({
    width,
    height,
    borderRadius: RADIUS.card,
    backgroundColor: theme.colors.field,
  }),
  progressTrack: { overflow: "hidden", borderRadius: 2, backgroundColor: theme.colors.divider },
  progressFill: { height: 4, borderRadius: 2, backgroundColor: theme.colors.accent },
  notice: (tone: PillTone) => ({
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
    backgroundColor: theme.colors[`${tone}Tint`],
  }),
  noticeMessage: { paddingVertical: 6 },
}));
