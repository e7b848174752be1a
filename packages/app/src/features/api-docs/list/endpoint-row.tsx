import { formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Touchable, type TouchableProps } from "@/ui/controls/touchable";
import { useDensity } from "@/ui/density";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { MethodPill } from "../method-pill";

interface EndpointRowProps extends Omit<TouchableProps, "label" | "children" | "style"> {
  endpoint: Endpoint;
  isSelected?: boolean;
  trailing?: ReactNode;
}

export function EndpointRow({
  endpoint,
  isSelected,
  trailing,
  ...props
}: EndpointRowProps): ReactNode {
  const { rowHeight } = useDensity();
  return (
    <Touchable
      label={formatEndpoint(endpoint)}
      accessibilityHint={endpoint.summary}
      aria-current={isSelected}
      {...props}
      style={[styles.row(rowHeight), isSelected && styles.selected]}
    >
      <View style={styles.method}>
        <MethodPill method={endpoint.method} />
      </View>
      <Column gap={0} fill>
        <Text size="small" font="mono" numberOfLines={2}>
          {endpoint.path}
        </Text>
        {endpoint.summary ? (
          <Text size="small" tone="muted" numberOfLines={1}>
            {endpoint.summary}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (minHeight: number) => ({
    minHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    _web: { outlineOffset: -2 },
  }),
  selected: { backgroundColor: theme.colors.selected },
  // The width of the DELETE pill, so that paths align.
  method: { minWidth: 62 },
}));
