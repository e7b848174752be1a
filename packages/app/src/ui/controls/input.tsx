import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";

/** Inside a bottom sheet, only the sheet's own input lifts it above the keyboard. */
export function Input(props: TextInputProps): ReactNode {
  return useBottomSheetInternal(true) ? (
    <BottomSheetTextInput {...props} />
  ) : (
    <TextInput {...props} />
  );
}
