import { hasPermission } from "@taptrail/protocol/roles";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { use, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useIsOnline, useMismatchedProtocol } from "@/data/account";
import { OrgContext } from "@/data/page-scope";
import { useIsNarrow } from "@/layout/use-is-narrow";
import { Touchable } from "@/ui/controls/touchable";
import { useDensity, useIsCompact, useIsLargeText } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { getSaveState, type SaveState } from "./save-state";
import { openSyncSheet } from "./sync-sheet";
import { useQueueSummary } from "./use-queue-summary";

const APPEARANCES = {
  saved: { icon: CloudCheck, tone: "muted" },
  saving: { icon: CloudUpload, tone: "muted" },
  waiting: { icon: CloudOff, tone: "warning" },
  failed: { icon: CloudAlert, tone: "danger" },
} as const;

const OFFLINE_BADGE = { label: "Offline", icon: CloudOff };
const UPDATE_BADGE = { label: "Update needed", icon: CloudAlert };

const VIEW_ONLY_STATE: SaveState = { kind: "saved", label: "View only", shortLabel: "View only" };

function useSaveState(): SaveState {
  const org = use(OrgContext);
  const saveState = getSaveState(useQueueSummary());
  const isViewOnly = org !== null && !hasPermission(org.role, "content.write");
  return isViewOnly && saveState.kind === "saved" ? VIEW_ONLY_STATE : saveState;
}

export function OfflineBadge(): ReactNode {
  const isCompact = useIsCompact();
  const isOnline = useIsOnline();
  const needsUpdate = useMismatchedProtocol() !== null;
  if (isOnline && !needsUpdate) return null;
  const { label, icon } = isOnline ? UPDATE_BADGE : OFFLINE_BADGE;
  return (
    <Row role="status">
      <Pill label={label} tone="warning" icon={isCompact ? undefined : icon} />
    </Row>
  );
}

/** The save state at the sidebar's foot. */
export function SaveStateRow({ onPress }: { onPress(): void }): ReactNode {
  const { controlHeight } = useDensity();
  const { kind, label } = useSaveState();
  const { icon, tone } = APPEARANCES[kind];
  return (
    <Touchable label={label} onPress={onPress} style={styles.row(controlHeight)}>
      <Icon icon={icon} tone={tone} />
      <Column fill>
        <Text size="small" tone={tone} numberOfLines={2}>
          {label}
        </Text>
      </Column>
    </Touchable>
  );
}

/** The save state under the title of a page with no sidebar. Its touch target fills its parent. */
export function SaveStateCaption(): ReactNode {
  const { kind, label, shortLabel } = useSaveState();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  // On a phone the whole label fits neither beside the badge nor in large text.
  const isShort = isNarrow || (isCompact && (isLargeText || !isOnline));
  return (
    <>
      <Row gap={6} style={styles.caption}>
        <OfflineBadge />
        <Text aria-hidden size="caption" tone={APPEARANCES[kind].tone} numberOfLines={1}>
          {isShort ? shortLabel : label}
        </Text>
      </Row>
      <Touchable label={label} onPress={openSyncSheet} style={styles.captionTarget} />
    </>
  );
}

const styles = StyleSheet.create({
  row: (minHeight: number) => ({
    flex: 1,
    minHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
  }),
  // As high as the badge, so that going offline moves nothing.
  caption: { minHeight: 20, marginTop: -2 },
  captionTarget: { position: "absolute", inset: 0, borderRadius: RADIUS.control },
});
