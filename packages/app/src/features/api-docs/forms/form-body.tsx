import { useEffect, type ReactNode } from "react";
import { useFormState, type Control, type FieldValues } from "react-hook-form";
import { ScrollView, useWindowDimensions } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsCompact } from "@/ui/density";
import { SheetActions } from "@/ui/overlays/sheet";
import { PlainView } from "@/ui/plain-view";
import { Column } from "@/ui/stack";
import { Notice } from "@/ui/states";
import type { FormSheetControls } from "./form-sheet";

/** The height of a dialog's margins, title, error notice and buttons. */
const DIALOG_CHROME_HEIGHT = 280;
const DIALOG_PADDING = 24;

interface FormBodyProps<Values extends FieldValues> {
  control: Control<Values>;
  sheet: FormSheetControls;
  onSubmit(): void;
  children: ReactNode;
}

/** A FormSheet's fields and buttons. In a dialog only the fields scroll, so Save stays in view. */
export function FormBody<Values extends FieldValues>({
  control,
  sheet: { onDirtyChange, onCancel },
  onSubmit,
  children,
}: FormBodyProps<Values>): ReactNode {
  const isCompact = useIsCompact();
  const { height } = useWindowDimensions();
  const { isDirty, errors } = useFormState({ control });
  useEffect(() => onDirtyChange(isDirty), [onDirtyChange, isDirty]);

  const maxHeight = Math.max(height - DIALOG_CHROME_HEIGHT, height / 2);
  return (
    <>
      {isCompact ? (
        children
      ) : (
        <PlainView style={{ maxHeight, marginHorizontal: -DIALOG_PADDING }}>
          <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled">
            <Column gap={16} style={styles.fields}>
              {children}
            </Column>
          </ScrollView>
        </PlainView>
      )}
      {Object.keys(errors).length > 0 && (
        <Notice tone="danger" message="Check the fields marked above, then save again." />
      )}
      <SheetActions
        buttons={[
          { label: "Cancel", onPress: onCancel },
          { label: "Save", variant: "primary", onPress: onSubmit },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The bottom padding leaves room for the last field's focus ring.
  fields: { paddingHorizontal: DIALOG_PADDING, paddingBottom: 2 },
});
