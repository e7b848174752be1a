import X from "lucide-react-native/icons/x";
import { createContext, use, useLayoutEffect, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useKeyboardHeight } from "@/platform/use-keyboard-height";
import { Button, IconButton, type ButtonProps } from "../controls/button";
import { useIsCompact } from "../density";
import { Column, Row } from "../stack";
import { Text } from "../text";
import { RADIUS } from "../theme/tokens";
import { Backdrop } from "./backdrop";
import { ExitView } from "./exit-view";
import { Layer } from "./layer";
import { ModalPanel } from "./modal-panel";
import type { PanelProps } from "./panel-parts";
import { ScrollEdges } from "./scroll-edges";
import { useScrollOverflow } from "./use-scroll-overflow";

/** With less height than this, as above a landscape keyboard, a footer would leave no room for a field. */
const MIN_HEIGHT_FOR_FOOTER = 260;

/** Null where SheetActions stay inline. */
const SetFooterContext = createContext<((footer: ReactNode) => void) | null>(null);

function CompactSheet({ header, onClose, children }: PanelProps): ReactNode {
  const [footer, setFooter] = useState<ReactNode>(null);
  const availableHeight = useWindowDimensions().height - useKeyboardHeight();
  return (
    <ModalPanel header={header} footer={footer} onClose={onClose}>
      <SetFooterContext value={availableHeight < MIN_HEIGHT_FOR_FOOTER ? null : setFooter}>
        {children}
      </SetFooterContext>
    </ModalPanel>
  );
}

function Dialog({
  header,
  width,
  children,
}: Pick<PanelProps, "header" | "children"> & { width: number }): ReactNode {
  const [footer, setFooter] = useState<ReactNode>(null);
  const overflow = useScrollOverflow();
  return (
    <KeyboardAvoidingView behavior="height" pointerEvents="box-none" style={styles.stage}>
      <View style={styles.dialog(width)}>
        {header}
        <ScrollEdges overflow={overflow}>
          <ScrollView {...overflow.scrollProps} keyboardShouldPersistTaps="handled">
            <SetFooterContext value={setFooter}>{children}</SetFooterContext>
          </ScrollView>
        </ScrollEdges>
        <View style={styles.dialogFooter(footer !== null)}>{footer}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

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
  // A change of form would remount the children and lose their typed text.
  const [isCompact] = useState(useIsCompact());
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
  const backdrop = <Backdrop isDimmed onPress={onClose} />;
  return (
    <Layer label={title} onClose={onClose}>
      {isCompact ? <ExitView animation="fade">{backdrop}</ExitView> : backdrop}
      {isCompact ? (
        <CompactSheet header={header} onClose={onClose}>
          {body}
        </CompactSheet>
      ) : (
        <Dialog header={header} width={width}>
          {body}
        </Dialog>
      )}
    </Layer>
  );
}

interface ActionsProps {
  /** The main one is last. */
  buttons: (ButtonProps | false)[];
  /** Stays with the buttons, above them. */
  notice?: ReactNode;
}

/** The buttons of a form that is only one part of its sheet or page. */
export function FormActions({ buttons, notice }: ActionsProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Column>
      {notice}
      <Row style={styles.actions}>
        {buttons.map(
          (button, index) => button && <Button key={index} fill={isCompact} {...button} />,
        )}
      </Row>
    </Column>
  );
}

/** A sheet's closing buttons. They move to its footer, so a sheet has one set at a time. */
export function SheetActions(props: ActionsProps): ReactNode {
  const setFooter = use(SetFooterContext);
  useLayoutEffect(() => {
    setFooter?.(<FormActions {...props} />);
    return () => setFooter?.(null);
  }, [setFooter, props]);
  return setFooter ? null : <FormActions {...props} />;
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
  dialogFooter: (hasActions: boolean) => ({
    paddingHorizontal: 24,
    paddingTop: hasActions ? 8 : 0,
    paddingBottom: hasActions ? 24 : 16,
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
    paddingBottom: isCompact ? 4 : 8,
  }),
  actions: { justifyContent: "flex-end", paddingTop: 4 },
}));
