import { formatEndpoint } from "@taptrail/core/api-docs/endpoint";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useIsCompact } from "@/ui/density";
import { Pill } from "@/ui/pill";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { MethodPill } from "../method-pill";
import { UsedOn } from "../pins/used-on";
import { EndpointReference } from "./endpoint-reference";

/** Wider than a form's column, because lines of code are long. */
const MAX_WIDTH = 920;

export function EndpointDetail({
  endpoint,
  actions,
}: {
  endpoint: Endpoint;
  actions?: ReactNode;
}): ReactNode {
  const padding = useIsCompact() ? 16 : 32;
  const { bottom } = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [endpoint.id]);

  return (
    <ScrollView ref={scrollRef} role="article" aria-label={formatEndpoint(endpoint)}>
      <Column gap={24} style={styles.content(padding, bottom)}>
        <Row style={styles.header}>
          <Column gap={6} fill>
            <Row style={styles.header}>
              <View style={styles.method}>
                <MethodPill method={endpoint.method} />
              </View>
              <Column fill>
                <Text role="heading" aria-level={2} size="title" font="mono" selectable>
                  {endpoint.path}
                </Text>
              </Column>
            </Row>
            {endpoint.summary ? (
              <Text tone="muted" selectable>
                {endpoint.summary}
              </Text>
            ) : null}
            {endpoint.isDeprecated && <Pill tone="warning" label="Deprecated" />}
          </Column>
          {actions}
        </Row>
        <EndpointReference endpoint={endpoint}>
          <UsedOn endpoint={endpoint} />
        </EndpointReference>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: (padding: number, bottomInset: number) => ({
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_WIDTH,
    paddingHorizontal: padding,
    paddingTop: padding - 8,
    paddingBottom: padding + bottomInset,
  }),
  header: { alignItems: "flex-start" },
  method: { paddingTop: 2 },
});
