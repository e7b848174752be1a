import { useEffect, useState, type ReactNode } from "react";
import { useFormState, type Control, type FieldValues } from "react-hook-form";
import { ScrollView, useWindowDimensions } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { confirmUnload } from "@/features/sync-status/confirm-unload";
import { useIsCompact } from "@/ui/density";
import { confirmAction } from "@/ui/overlays/confirm";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { PlainView } from "@/ui/plain-view";
import { Column } from "@/ui/stack";
import { Notice } from "@/ui/states";

/** The height of a dialog's margins, title, error notice and buttons. */
const DIALOG_CHROME_HEIGHT = 280;
const DIALOG_PADDING = 24;

function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: "Discard your changes?",
    message: "What you typed here hasn't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}

/** In a dialog only the fields scroll, so Save stays in view. A phone's sheet has a footer. */
function FieldScroller({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();
  const [isCompact] = useState(useIsCompact());
  if (isCompact) return children;
  const maxHeight = Math.max(height - DIALOG_CHROME_HEIGHT, height / 2);
  return (
    <PlainView style={{ maxHeight, marginHorizontal: -DIALOG_PADDING }}>
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled">
        <Column gap={16} style={styles.fields}>
          {children}
        </Column>
      </ScrollView>
    </PlainView>
  );
}

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  width: number;
  control: Control<Values>;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

/** A Sheet with Cancel and Save, which asks before it discards typed text. */
export function FormSheet<Values extends FieldValues>({
  title,
  width,
  control,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values>): ReactNode {
  const { isDirty, errors } = useFormState({ control });
  useEffect(() => (isDirty ? confirmUnload() : undefined), [isDirty]);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={title} width={width} onClose={requestClose}>
      <FieldScroller>{children}</FieldScroller>
      <SheetActions
        notice={
          Object.keys(errors).length > 0 && (
            <Notice tone="danger" message="Check the fields marked above, then save again." />
          )
        }
        buttons={[
          { label: "Cancel", onPress: requestClose },
          { label: "Save", variant: "primary", onPress: onSubmit },
        ]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The bottom padding leaves room for the last field's focus ring.
  fields: { paddingHorizontal: DIALOG_PADDING, paddingBottom: 2 },
});
