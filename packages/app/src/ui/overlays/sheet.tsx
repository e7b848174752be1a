import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button, IconButton, type ButtonProps } from "../controls/button";
import { useIsCompact } from "../density";
import { Column, Row } from "../stack";
import { Text } from "../text";
import { RADIUS } from "../theme/tokens";
import { Backdrop } from "./backdrop";
import { Layer } from "./layer";
import { ModalPanel } from "./modal-panel";

interface SheetProps {
  title: string;
  onClose(): void;
  /** The dialog's width in the wide layout. */
  width?: number;
  children: ReactNode;
}

/**
 * A modal bottom sheet on a phone and a dialog when wide. Mount it to open it. Keep form state in
 * a child component: on a phone the children render through a portal, one commit after their parent.
 */
export function Sheet({ title, onClose, width = 440, children }: SheetProps): ReactNode {
  const isCompact = useIsCompact();
  const header = (
    <Row style={styles.header(isCompact)}>
      <Column fill>
        <Text role="heading" aria-level={2} size="title" font="medium" numberOfLines={2}>
          {title}
        </Text>
      </Column>
      <IconButton icon={X} label="Close" tone="muted" onPress={onClose} />
    </Row>
  );
  const body = (
    <Column gap={16} style={styles.body(isCompact)}>
      {children}
    </Column>
  );
  return (
    <Layer label={title} onClose={onClose}>
      <Backdrop isDimmed onPress={onClose} />
      {isCompact ? (
        <ModalPanel onClose={onClose}>
          {header}
          {body}
        </ModalPanel>
      ) : (
        <KeyboardAvoidingView behavior="height" pointerEvents="box-none" style={styles.stage}>
          <View style={styles.dialog(width)}>
            {header}
            <ScrollView keyboardShouldPersistTaps="handled">{body}</ScrollView>
          </View>
        </KeyboardAvoidingView>
      )}
    </Layer>
  );
}

/** A sheet's closing buttons, the main one last. */
export function SheetActions({ buttons }: { buttons: (ButtonProps | false)[] }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Row style={styles.actions}>
      {buttons.map(
        (button, index) => button && <Button key={index} fill={isCompact} {...button} />,
      )}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: { flex: 1, alignItems: "center", justifyContent: "center", padding: 32 },
  dialog: (width: number) => ({
    width,
    maxWidth: "100%",
    maxHeight: "100%",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.dialog,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
    boxShadow: theme.overlayShadow,
  }),
  header: (isCompact: boolean) => ({
    paddingLeft: isCompact ? 16 : 24,
    paddingRight: isCompact ? 6 : 16,
    paddingTop: isCompact ? 0 : 16,
    paddingBottom: 4,
  }),
  body: (isCompact: boolean) => ({
    paddingHorizontal: isCompact ? 16 : 24,
    paddingTop: 6,
    paddingBottom: isCompact ? 0 : 24,
  }),
  actions: { justifyContent: "flex-end", paddingTop: 4 },
}));
