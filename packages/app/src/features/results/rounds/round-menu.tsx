import { formatDay } from "@taptrail/core/text/format";
import type { Test } from "@taptrail/protocol/entities/test";
import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { paths } from "@/data/paths";
import { Button } from "@/ui/controls/button";
import { Menu } from "@/ui/overlays/menu";
import { usePublishedRounds } from "./use-rounds";

/** Switches between a test's rounds, and opens their comparison. Renders nothing for one round. */
export function RoundMenu({ test, fill }: { test: Test; fill?: boolean }): ReactNode {
  const rounds = usePublishedRounds(test);
  const [now] = useState(Date.now);
  if (rounds.length < 2) return null;
  const roundCommands = rounds.map(({ id, round, publishedAt }) => ({
    id,
    label: `Round ${round}`,
    description: publishedAt ? formatDay(Date.parse(publishedAt), now) : undefined,
    isChecked: id === test.id,
    run: () => router.replace(paths.test(test.projectId, id)),
  }));
  const compareCommand = {
    id: "compare-rounds",
    label: "Compare rounds",
    startsGroup: true,
    run: () => router.push(paths.testSection(test.projectId, test.id, "compare")),
  };
  return (
    <Menu title="Rounds" commands={[...roundCommands, compareCommand]}>
      {(trigger) => (
        <Button {...trigger} label={`Round ${test.round}`} trailingIcon={ChevronDown} fill={fill} />
      )}
    </Menu>
  );
}
