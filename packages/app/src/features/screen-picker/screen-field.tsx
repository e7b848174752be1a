import type { Screen } from "@taptrail/protocol/entities/screen";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useProject } from "@/data/page-scope";
import { IconButton } from "@/ui/controls/button";
import { Field, type FieldProps } from "@/ui/controls/field";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { ScreenPickerSheet } from "./screen-picker-sheet";
import { SmallThumbnail } from "./small-thumbnail";

interface ScreenFieldProps extends FieldProps {
  value: string | null;
  onChange(screenId: string): void;
  /** Makes the choice optional. */
  onClear?(): void;
  placeholder?: string;
  screens?: readonly Screen[];
}

/** Shows the chosen screen, and opens the picker in a sheet. */
export function ScreenField({
  value,
  onChange,
  onClear,
  placeholder = "Choose a screen",
  screens,
  ...fieldProps
}: ScreenFieldProps): ReactNode {
  const screensById = useProject((view) => view.screensById);
  const { controlHeight } = useDensity();
  const [isOpen, setIsOpen] = useState(false);
  const screen = screens?.find(({ id }) => id === value) ?? screensById.get(value ?? "");
  const { label, error } = fieldProps;
  const text = screen?.name ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Row gap={4}>
        <Touchable
          label={`${label}: ${text}`}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(true)}
          style={styles.trigger(controlHeight, Boolean(error))}
        >
          {screen && <SmallThumbnail image={screen} />}
          <Column fill>
            <Text tone={screen ? "text" : "muted"} numberOfLines={1}>
              {text}
            </Text>
          </Column>
          <Icon icon={ChevronDown} size={16} />
        </Touchable>
        {value !== null && onClear && (
          <IconButton
            icon={X}
            label={`Clear ${label.toLowerCase()}`}
            tone="muted"
            onPress={onClear}
          />
        )}
      </Row>
      {isOpen && (
        <ScreenPickerSheet
          title={label}
          selectedId={value}
          screens={screens}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  trigger: (minHeight: number, isInvalid: boolean) => ({
    flex: 1,
    minHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: isInvalid ? theme.colors.danger : theme.colors.outline,
    backgroundColor: theme.colors.page,
  }),
}));
