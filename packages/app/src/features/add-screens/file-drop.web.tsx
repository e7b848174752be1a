import { useIsFocused } from "expo-router";
import Upload from "lucide-react-native/icons/upload";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/ui/icon";
import { showErrorToast } from "@/ui/overlays/toast";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import type { FileDropProps } from "./file-drop-props";
import { readDroppedFiles, readPastedFiles } from "./read-transfer.web";

function hasFiles(transfer: DataTransfer | null): transfer is DataTransfer {
  return transfer?.types.includes("Files") === true;
}

/** Takes the files that are dropped or pasted anywhere in the window while its page is focused. */
export function FileDrop({ label, onFiles, children }: FileDropProps): ReactNode {
  const isFocused = useIsFocused();
  // Entering a child element fires before leaving its parent, so the two events are counted.
  const [dragDepth, setDragDepth] = useState(0);
  const receiveFiles = useEffectEvent(onFiles);

  useEffect(() => {
    if (!isFocused) return;
    function handleDrag(event: DragEvent): void {
      if (!hasFiles(event.dataTransfer)) return;
      event.preventDefault();
      if (event.type === "dragenter") setDragDepth((depth) => depth + 1);
      if (event.type === "dragleave") setDragDepth((depth) => Math.max(depth - 1, 0));
      if (event.type !== "drop") return;
      setDragDepth(0);
      readDroppedFiles(event.dataTransfer).then(
        (files) => receiveFiles(files),
        () => showErrorToast("That folder couldn't be read. Drop its files instead."),
      );
    }
    function handlePaste(event: ClipboardEvent): void {
      const isTyping = event.target instanceof Element && event.target.matches("input, textarea");
      if (isTyping || !hasFiles(event.clipboardData)) return;
      event.preventDefault();
      receiveFiles(readPastedFiles(event.clipboardData));
    }
    const controller = new AbortController();
    const { signal } = controller;
    for (const type of ["dragenter", "dragover", "dragleave", "drop"] as const)
      window.addEventListener(type, handleDrag, { signal });
    window.addEventListener("paste", handlePaste, { signal });
    return () => controller.abort();
  }, [isFocused]);

  return (
    <Column gap={0} fill>
      {children}
      {dragDepth > 0 && (
        <View pointerEvents="none" style={styles.target}>
          <Row style={styles.label}>
            <Icon icon={Upload} tone="onAccent" />
            <Text tone="onAccent" font="medium">
              {label}
            </Text>
          </Row>
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: {
    position: "absolute",
    inset: 8,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderStyle: "dashed",
    borderRadius: RADIUS.dialog,
    borderColor: theme.colors.accent,
    backgroundColor: theme.colors.pressed,
  },
  label: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
    backgroundColor: theme.colors.accent,
    boxShadow: theme.overlayShadow,
  },
}));
