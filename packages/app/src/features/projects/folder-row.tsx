import { formatCount } from "@taptrail/core/text/format";
import type { Folder } from "@taptrail/protocol/entities/folder";
import { router } from "expo-router";
import FolderIcon from "lucide-react-native/icons/folder";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { paths } from "@/data/paths";
import { CardRow } from "@/ui/card";
import { useIsLargeText } from "@/ui/density";
import { MenuButton } from "@/ui/overlays/menu";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useFolderCommands } from "./use-folder-commands";

interface FolderRowProps {
  folder: Folder;
  projectCount: number;
  /** In one column, neighbouring rows join into one card. */
  isJoinedAbove: boolean;
  isJoinedBelow: boolean;
}

export function FolderRow({
  folder,
  projectCount,
  isJoinedAbove,
  isJoinedBelow,
}: FolderRowProps): ReactNode {
  const commands = useFolderCommands(folder);
  // With large text the count is on a line of its own, where it needs its noun.
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        styles.card,
        isJoinedAbove && styles.joinedAbove,
        isJoinedBelow && styles.joinedBelow,
      ]}
    >
      <CardRow
        icon={FolderIcon}
        title={folder.name}
        detail={
          <Text tone="muted" isTabular style={styles.count}>
            {isLargeText ? formatCount(projectCount, "project") : projectCount}
          </Text>
        }
        actions={commands.length > 0 && <MenuButton title={folder.name} commands={commands} />}
        onPress={() => router.push(paths.folder(folder.orgId, folder.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexGrow: 1,
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
  },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  count: { flexShrink: 0 },
}));
