import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/ui/icon";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";

const MIN_LABELED_SIZE = { width: 72, height: 120 };
const MIN_LARGE_WIDTH = 240;

const NOTICES = {
  uploading: { icon: CloudUpload, label: "Uploading" },
  failed: { icon: CloudOff, label: "Not loaded yet" },
  refused: { icon: ImageOff, label: "No image" },
};

interface PictureNoticeProps {
  kind: keyof typeof NOTICES;
  /** The visible area of the picture, in which the notice is centred. */
  frame: { top: number; width: number; height: number };
}

/** Covers a picture that has no pixels to show. */
export function PictureNotice({ kind, frame }: PictureNoticeProps): ReactNode {
  const { icon, label } = NOTICES[kind];
  const hasLabel = frame.width >= MIN_LABELED_SIZE.width && frame.height >= MIN_LABELED_SIZE.height;
  const isLarge = hasLabel && frame.width >= MIN_LARGE_WIDTH;
  return (
    <View style={styles.cover}>
      <PlainView style={frame}>
        <View style={styles.content}>
          <Icon icon={icon} tone="muted" size={isLarge ? 28 : 18} />
          {hasLabel && (
            <Text size={isLarge ? "body" : "caption"} tone="muted" selectable={false} isCentered>
              {label}
            </Text>
          )}
        </View>
      </PlainView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cover: { position: "absolute", inset: 0, backgroundColor: theme.colors.field },
  content: { flex: 1, alignItems: "center", justifyContent: "center", gap: 6, padding: 4 },
}));
