import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { SaveStateCaption } from "@/features/sync-status/save-indicators";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

interface PageTitleProps {
  title: string;
  subtitle: string | undefined;
  hasSaveState: boolean;
}

export function PageTitle({ title, subtitle, hasSaveState }: PageTitleProps): ReactNode {
  return (
    <Row fill>
      <Column gap={0} style={styles.block}>
        <Row style={styles.titles}>
          {title ? (
            <Text role="heading" size="title" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text size="title" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Row>
        {hasSaveState && <SaveStateCaption />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  block: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 2 },
  titles: { minHeight: 22 },
  // The subtitle is truncated first.
  title: { flexShrink: 0, maxWidth: "100%" },
});
