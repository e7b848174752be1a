import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Menu } from "../overlays/menu";
import { Button } from "./button";
import type { Option } from "./segmented-control";

interface SelectProps<Value extends string> {
  label: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | null;
  onChange(value: Value): void;
  disabled?: boolean;
  fill?: boolean;
}

export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  fill,
}: SelectProps<Value>): ReactNode {
  const selectedLabel = options.find((option) => option.value === value)?.label ?? "Choose";
  const commands = options.map((option) => ({
    id: option.value,
    label: option.label,
    description: option.description,
    isChecked: option.value === value,
    run: () => onChange(option.value),
  }));
  return (
    <Menu title={label} commands={commands}>
      {(trigger) => (
        <Button
          {...trigger}
          label={selectedLabel}
          aria-label={`${label}: ${selectedLabel}`}
          trailingIcon={ChevronDown}
          disabled={disabled}
          fill={fill}
          style={styles.trigger}
        />
      )}
    </Menu>
  );
}

const styles = StyleSheet.create((theme) => ({
  trigger: { justifyContent: "space-between", backgroundColor: theme.colors.page },
}));
