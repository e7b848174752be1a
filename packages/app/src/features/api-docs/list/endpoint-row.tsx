import { fitPath, formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Touchable, type TouchableProps } from "@/ui/controls/touchable";
import { useDensity, useFontScale, useIsCompact } from "@/ui/density";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { MethodPill } from "../method-pill";

interface EndpointRowProps extends Omit<TouchableProps, "label" | "children" | "style"> {
  endpoint: Endpoint;
  isSelected?: boolean;
  trailing?: ReactNode;
}

/** The advance of the monospaced font, as a fraction of its size. */
const CHARACTER_WIDTH = 0.6;
const MIN_COLUMN_COUNT = 8;

function EndpointPath({ path, isDeprecated }: Pick<Endpoint, "path" | "isDeprecated">): ReactNode {
  const [width, setWidth] = useState<number | null>(null);
  const fontSize = (useIsCompact() ? 14 : 12) * useFontScale();
  // Some platforms round each advance up to a whole pixel.
  const columnCount = width ? Math.floor(width / Math.ceil(fontSize * CHARACTER_WIDTH)) : Infinity;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text size="small" font="mono" numberOfLines={2} style={isDeprecated && styles.deprecated}>
        {fitPath(path, Math.max(columnCount, MIN_COLUMN_COUNT))}
      </Text>
    </View>
  );
}

export function EndpointRow({
  endpoint,
  isSelected,
  trailing,
  ...props
}: EndpointRowProps): ReactNode {
  const { rowHeight } = useDensity();
  const fontScale = useFontScale();
  return (
    <Touchable
      label={formatEndpoint(endpoint)}
      accessibilityHint={endpoint.summary}
      aria-current={isSelected}
      {...props}
      style={[styles.row(rowHeight), isSelected && styles.selected]}
    >
      <View style={styles.method(fontScale)}>
        <MethodPill method={endpoint.method} />
      </View>
      <Column gap={0} fill>
        <EndpointPath path={endpoint.path} isDeprecated={endpoint.isDeprecated} />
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
  deprecated: { textDecorationLine: "line-through" },
  selected: { backgroundColor: theme.colors.selected },
  // The width of the DELETE pill, so that paths align.
  method: (fontScale: number) => ({ minWidth: 62 * fontScale }),
}));
