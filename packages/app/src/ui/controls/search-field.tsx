import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { TextField, type TextFieldProps } from "./text-field";

export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      icon={Search}
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
