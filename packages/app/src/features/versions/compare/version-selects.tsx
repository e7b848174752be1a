import { getAuthorName, getVersionLabel } from "@taptrail/core/versions/describe";
import type { ProjectVersion } from "@taptrail/protocol/versions";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Select } from "@/ui/controls/select";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { useVersions } from "../version-queries";

const NOW_OPTION = { value: "now", label: "Now" };

interface VersionSelectsProps {
  base: ProjectVersion;
  target: ProjectVersion | undefined;
}

export function VersionSelects({ base, target }: VersionSelectsProps): ReactNode {
  const now = useNow();
  const listedVersions = useVersions().data ?? [];
  // A compared version may be older than the pages of the list that have loaded.
  const versions = [...listedVersions, base, ...(target ? [target] : [])];
  const options = [...new Map(versions.map((version) => [version.id, version])).values()].map(
    (version) => ({
      value: version.id,
      label: getVersionLabel(version, now),
      description: getAuthorName(version),
    }),
  );
  return (
    <Row style={styles.row}>
      <View style={styles.select}>
        <Select
          label="Compare"
          options={options.filter(({ value }) => value !== target?.id)}
          value={base.id}
          onChange={(from) => router.setParams({ from })}
        />
      </View>
      <Text size="label" tone="muted" style={styles.fixed}>
        with
      </Text>
      <View style={target ? styles.select : styles.fixed}>
        <Select
          label="Compare with"
          options={[NOW_OPTION, ...options.filter(({ value }) => value !== base.id)]}
          value={target?.id ?? NOW_OPTION.value}
          onChange={(to) => router.setParams({ to: to === NOW_OPTION.value ? undefined : to })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
  select: { flexShrink: 1, maxWidth: 260 },
  fixed: { flexShrink: 0 },
});
