import ExternalLink from "lucide-react-native/icons/external-link";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { openUrl } from "@/platform/open-url";
import { IconButton } from "@/ui/controls/button";
import { CopyButton } from "@/ui/controls/copy-button";
import { useIsCompact } from "@/ui/density";
import { showErrorToast } from "@/ui/overlays/toast";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { QrCode } from "./qr-code";
import { CAN_SHARE_URL, shareUrl } from "./share-url";

interface LinkCardProps {
  url: string;
  /** What the link leads to, for the system's share sheet. */
  title: string;
}

/** A link with Copy, the share sheet and a QR code. A phone shows the code when asked to. */
export function LinkCard({ url, title }: LinkCardProps): ReactNode {
  const isCompact = useIsCompact();
  const [isQrCodeRequested, setIsQrCodeRequested] = useState(false);
  return (
    <View style={styles.card(isCompact)}>
      <Column gap={12} fill={!isCompact}>
        <View style={styles.address}>
          <Text size="label" selectable>
            {url}
          </Text>
        </View>
        <Row>
          <CopyButton variant="primary" text={url} fill />
          {CAN_SHARE_URL && (
            <IconButton
              variant="secondary"
              icon={Share}
              label="Send link"
              onPress={() => shareUrl(url, title).catch(showErrorToast)}
            />
          )}
          <IconButton
            variant="secondary"
            icon={ExternalLink}
            label="Open link"
            onPress={() => openUrl(url).catch(showErrorToast)}
          />
          {isCompact && (
            <IconButton
              variant="secondary"
              icon={QrCodeIcon}
              label="Show QR code"
              aria-expanded={isQrCodeRequested}
              isActive={isQrCodeRequested}
              onPress={() => setIsQrCodeRequested(!isQrCodeRequested)}
            />
          )}
        </Row>
        {!isCompact && (
          <Text size="small" tone="muted">
            Scan the code to open the link on a phone.
          </Text>
        )}
      </Column>
      {(isQrCodeRequested || !isCompact) && (
        <View style={styles.qrCode}>
          <QrCode text={url} moduleSize={isCompact ? 5 : 4} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (isCompact: boolean) => ({
    flexDirection: isCompact ? "column" : "row",
    alignItems: isCompact ? "stretch" : "center",
    gap: 16,
  }),
  address: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    backgroundColor: theme.colors.canvas,
    _web: { wordBreak: "break-all" },
  },
  qrCode: {
    alignSelf: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.divider,
  },
}));
