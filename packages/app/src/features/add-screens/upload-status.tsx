import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { useAccount, useIsOnline } from "@/data/account";
import { usePermission } from "@/data/page-scope";
import { Button } from "@/ui/controls/button";
import { Menu } from "@/ui/overlays/menu";
import { ProgressBar } from "@/ui/states";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useAddScreens } from "./use-add-screens";

const REFUSAL_LABELS: Record<string, string> = {
  file: "Needs another image",
  quota: "Storage was full",
};

function RefusedImage({ screen, field = "" }: { screen: Screen; field?: string }): ReactNode {
  const { listReplaceCommands } = useAddScreens();
  const canEdit = usePermission("content.write");
  return (
    <View style={styles.panel}>
      <Text size="caption" tone="danger" isCentered>
        {REFUSAL_LABELS[field] ?? "Not uploaded"}
      </Text>
      <Menu title="Choose an image" commands={canEdit ? listReplaceCommands(screen) : []}>
        {(trigger) => <Button {...trigger} label="Choose" style={styles.button} />}
      </Menu>
    </View>
  );
}

function describeProgress(sentFraction: number | undefined): string {
  if (sentFraction === undefined) return "Waiting";
  return sentFraction < 1 ? "Uploading" : "Processing";
}

function UploadProgress({ screen }: { screen: Screen }): ReactNode {
  const { uploads } = useAccount();
  const attempt = useStore(uploads.attempts, (attempts) => attempts.get(screen.imageKey));
  const isOnline = useIsOnline();
  const sentFraction = attempt?.phase === "sending" ? attempt.fraction : undefined;
  // Offline, an upload only waits, and resumes by itself.
  if (isOnline && attempt && attempt.phase !== "sending") {
    return (
      <View style={styles.panel}>
        <Text size="caption" tone="warning" isCentered>
          Not uploaded
        </Text>
        <Button label="Retry" onPress={uploads.retryNow} style={styles.button} />
      </View>
    );
  }
  return (
    <View pointerEvents="none" style={styles.panel}>
      <Text size="caption" tone="muted">
        {describeProgress(sentFraction)}
      </Text>
      <ProgressBar label={`Uploading ${screen.name}`} fraction={sentFraction ?? 0} />
    </View>
  );
}

/** Overlays the foot of a screen's thumbnail while this device has yet to deliver its image. */
export function UploadStatus({ screen }: { screen: Screen }): ReactNode {
  const upload = useStore(useAccount().uploads.state, (uploads) => uploads.get(screen.imageKey));
  if (!upload) return null;
  return (
    <View pointerEvents="box-none" style={styles.anchor}>
      {upload.refusal ? (
        <RefusedImage screen={screen} field={upload.refusal.field} />
      ) : (
        <UploadProgress screen={screen} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  anchor: { position: "absolute", left: 4, right: 4, bottom: 4, alignItems: "center" },
  panel: {
    width: "100%",
    maxWidth: 200,
    gap: 4,
    padding: 6,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
  },
  button: { paddingHorizontal: 0 },
}));
