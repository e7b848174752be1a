import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { BAR_LABELS, BARS, buildBarEdits } from "@taptrail/core/editor/bars";
import { describeScreens } from "@taptrail/core/screens/delete";
import { barHeightSchema, type Screen } from "@taptrail/protocol/entities/screen";
import * as z from "@taptrail/protocol/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useApplyEdits } from "@/data/use-apply-edits";
import { parseNumberText } from "@/features/drafts/number-field";
import { FormField } from "@/ui/controls/form-field";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { BarPreview } from "./bar-preview";

const heightTextSchema = z
  .string()
  .transform((text) => (text.trim() === "" ? 0 : parseNumberText(text, "px")))
  .pipe(barHeightSchema);
const formSchema = z.object({ headerPx: heightTextSchema, footerPx: heightTextSchema });

interface BarsSheetProps {
  screens: Screen[];
  onClose(): void;
}

/** The heights are pixels of `reference`, and are scaled by image width for the other screens. */
function BarsForm({
  screens,
  reference,
  onClose,
}: BarsSheetProps & { reference: Screen }): ReactNode {
  const applyEdits = useApplyEdits();
  const { control, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { headerPx: String(reference.headerPx), footerPx: String(reference.footerPx) },
  });
  const texts = useWatch({ control });
  const subject = describeScreens(screens);

  const submitForm = handleSubmit((heights) => {
    const scaleHeight = (heightPx: number, screen: Screen): number =>
      Math.round((heightPx * screen.width) / reference.width);
    const shortScreen = screens.find(
      (screen) =>
        scaleHeight(heights.headerPx, screen) + scaleHeight(heights.footerPx, screen) >=
        screen.height,
    );
    if (shortScreen) {
      const message = `Leave some room between the header and the footer on ${shortScreen.name}`;
      return setError(heights.headerPx > heights.footerPx ? "headerPx" : "footerPx", { message });
    }
    const undoMessage = `Set the header and footer of ${subject}`;
    if (applyEdits(buildBarEdits(reference, heights, screens), { undoMessage })) onClose();
  });

  const hasOtherWidths = screens.some(({ width }) => width !== reference.width);
  return (
    <>
      <Text size="label" tone="muted">
        These stay in place while the rest scrolls.
        {hasOtherWidths &&
          ` Heights are pixels of ${reference.name} (${reference.width} wide), and are scaled for screens of other widths.`}
      </Text>
      {BARS.map((bar) => (
        <Row key={bar} gap={16}>
          <BarPreview
            screen={reference}
            bar={bar}
            heightPx={heightTextSchema.safeParse(texts[bar]).data ?? 0}
          />
          <FormField
            control={control}
            name={bar}
            label={`${BAR_LABELS[bar]} height`}
            inputMode="numeric"
            selectTextOnFocus
            fill
            trailing={
              <Text tone="muted" numberOfLines={1} style={{ flexShrink: 0 }}>
                px
              </Text>
            }
            onSubmitEditing={() => submitForm()}
          />
        </Row>
      ))}
      <SheetActions
        buttons={[
          { label: "Cancel", onPress: onClose },
          { label: "Apply", variant: "primary", onPress: submitForm },
        ]}
      />
    </>
  );
}

export function BarsSheet({ screens, onClose }: BarsSheetProps): ReactNode {
  const reference = screens.find((screen) => screen.headerPx + screen.footerPx > 0) ?? screens[0];
  return (
    <Sheet title={`Header and footer of ${describeScreens(screens)}`} onClose={onClose}>
      {reference && <BarsForm screens={screens} reference={reference} onClose={onClose} />}
    </Sheet>
  );
}
