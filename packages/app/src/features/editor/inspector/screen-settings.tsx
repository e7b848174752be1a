import { BAR_LABELS, BARS } from "@taptrail/core/editor/bars";
import Flag from "lucide-react-native/icons/flag";
import ImageUp from "lucide-react-native/icons/image-up";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { DraftField } from "@/features/drafts/draft-field";
import { NumberField } from "@/features/drafts/number-field";
import { createNameSource } from "@/features/drafts/prompt-rename";
import { Divider } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { Field } from "@/ui/controls/field";
import { Menu } from "@/ui/overlays/menu";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { CommandButton } from "../commands/command-button";
import { useScreenCommands } from "../commands/use-screen-commands";
import { useEditor } from "../state/editor-context";
import { createScreenSource } from "./field-sources";
import { TimerFields } from "./timer-fields";

export function ScreenSettings(): ReactNode {
  const { screen } = useEditor();
  const { setAsStart, applyBars, replaceCommands } = useScreenCommands();
  return (
    <Column gap={16}>
      <Column>
        <DraftField label="Name" source={createNameSource("screen", screen.id)} />
        {setAsStart.isDisabled ? (
          <Pill tone="accent" icon={Flag} label="Start screen" />
        ) : (
          <CommandButton command={setAsStart} />
        )}
      </Column>
      <Divider />
      <Column>
        <Row gap={12} style={styles.barFields}>
          {BARS.map((bar) => (
            <NumberField
              key={bar}
              fill
              label={`${BAR_LABELS[bar]} height`}
              unit="px"
              source={createScreenSource(
                screen,
                bar,
                (row) => row[bar],
                (heightPx) => ({ [bar]: heightPx }),
              )}
            />
          ))}
        </Row>
        <Text size="small" tone="muted">
          They stay fixed while the rest scrolls. You can also drag the handles beside the image.
        </Text>
        {!applyBars.isDisabled && (
          <CommandButton command={applyBars} label="Apply to other screens" />
        )}
      </Column>
      <Divider />
      <TimerFields />
      <Divider />
      <Field label={`Image, ${screen.width} × ${screen.height} px`}>
        <Menu title="Replace image" commands={replaceCommands}>
          {(trigger) => <Button icon={ImageUp} label="Replace image" {...trigger} />}
        </Menu>
      </Field>
    </Column>
  );
}

const styles = StyleSheet.create({ barFields: { alignItems: "flex-start" } });
