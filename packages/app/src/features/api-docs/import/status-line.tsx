import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

interface StatusLineProps {
  role?: "status" | "alert";
  icon: ReactNode;
  title: string;
  description?: string;
}

export function StatusLine({
  role = "status",
  icon,
  title,
  description,
}: StatusLineProps): ReactNode {
  return (
    <Row role={role} gap={12} style={styles.line}>
      {icon}
      <Column gap={2} fill>
        <Text font="medium">{title}</Text>
        {description ? (
          <Text size="label" tone="muted" selectable>
            {description}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: "flex-start" } });
