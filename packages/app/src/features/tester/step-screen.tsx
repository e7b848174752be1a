import type { StepContent, StepIcon } from "@taptrail/core/recording/tester-text";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Mic from "lucide-react-native/icons/mic";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card, CardBody } from "@/ui/card";
import { CanFillContext, IconButton } from "@/ui/controls/button";
import { useFontScale, useIsLandscapePhone } from "@/ui/density";
import { Icon, Spinner } from "@/ui/icon";
import { Logo } from "@/ui/logo";
import { ScrollColumn } from "@/ui/scroll-column";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { LAYOUT, RADIUS } from "@/ui/theme/tokens";

const ICONS: Record<StepIcon, ReactNode> = {
  microphone: <Icon icon={Mic} tone="muted" size={24} />,
  check: <Icon icon={CircleCheck} tone="success" size={24} />,
  alert: <Icon icon={CircleAlert} tone="muted" size={24} />,
  spinner: <Spinner />,
};

interface StepScreenProps {
  content: StepContent;
  /** Undefined in a preview, whose banner takes the place of the header. */
  onClose?(): void;
  /** The step's buttons, each with `fill`. */
  children?: ReactNode;
}

/** A step before or after the task. */
export function StepScreen({ content, onClose, children }: StepScreenProps): ReactNode {
  const { icon, title, description, task, notes } = content;
  const isLandscape = useIsLandscapePhone();
  const fontScale = useFontScale();
  // A phone on its side keeps every choice in view.
  const showsIcon = !(isLandscape && notes);
  return (
    <Column role="main" gap={0} fill>
      {onClose && (
        <Row style={styles.header}>
          <Logo size={22} />
          <Column fill>
            <Text font="medium">Taptrail</Text>
          </Column>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </Row>
      )}
      <ScrollColumn>
        <Column
          gap={isLandscape ? 12 : 24}
          style={[styles.content, isLandscape && styles.landscapeContent]}
        >
          <Column>
            {icon && showsIcon && <View style={styles.iconWell}>{ICONS[icon]}</View>}
            <Text role="heading" aria-live="polite" size="heading" font="medium" isCentered>
              {title}
            </Text>
            <Text tone="muted" isCentered>
              {description}
            </Text>
          </Column>
          {task ? (
            <Card>
              <CardBody>
                <Column gap={4}>
                  <Text size="small" tone="muted" font="medium">
                    Your task
                  </Text>
                  <Text>{task}</Text>
                </Column>
              </CardBody>
            </Card>
          ) : null}
          {notes && (
            <Column role="list" gap={6}>
              {notes.map((note) => (
                <Row key={note} role="listitem" style={styles.note}>
                  <View style={styles.bullet(fontScale)} />
                  <Text size="label" tone="muted">
                    {note}
                  </Text>
                </Row>
              ))}
            </Column>
          )}
          <View style={styles.actions(isLandscape)}>
            <CanFillContext value={isLandscape}>{children}</CanFillContext>
          </View>
        </Column>
      </ScrollColumn>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { minHeight: 56, paddingLeft: 16, paddingRight: 8 },
  content: { width: "100%", maxWidth: 400, margin: "auto", paddingBottom: 48 },
  landscapeContent: { maxWidth: LAYOUT.landscapeSheetWidth, paddingBottom: 0 },
  // Side by side in landscape, so that declining voice is never below the fold.
  actions: (isLandscape: boolean) => ({ flexDirection: isLandscape ? "row" : "column", gap: 8 }),
  iconWell: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: 56,
    height: 56,
    marginBottom: 8,
    borderRadius: RADIUS.sheet,
    backgroundColor: theme.colors.field,
  },
  note: { alignItems: "flex-start" },
  bullet: (fontScale: number) => ({
    width: 4,
    height: 4,
    marginTop: 10 * fontScale - 2,
    marginLeft: 8,
    borderRadius: 2,
    backgroundColor: theme.colors.muted,
  }),
}));
