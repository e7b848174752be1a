import type { Prototype } from "@taptrail/core/play/prototype";
import { formatClock } from "@taptrail/core/results/describe";
import { sumCounts } from "@taptrail/core/results/visits";
import { listTasks } from "@taptrail/core/studies/steps";
import type { Test } from "@taptrail/protocol/entities/test";
import type { Session } from "@taptrail/protocol/sessions";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { paths } from "@/data/paths";
import { Touchable } from "@/ui/controls/touchable";
import { useIsCompact } from "@/ui/density";
import { Icon } from "@/ui/icon";
import { MenuButton } from "@/ui/overlays/menu";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { OutcomeList, OutcomePill } from "./outcome-marks";
import { describeScreenPath } from "./path-strip";
import { getSessionStatus } from "./session-status";
import { useSessionCommands } from "./use-session-commands";

interface ParticipantRowProps {
  session: Session;
  test: Test;
  /** Undefined for a row that covers all tasks. */
  stepIndex: number | undefined;
  prototype: Prototype;
  /** The rows of a virtualized list draw their card themselves. */
  isFirst: boolean;
  isLast: boolean;
}

export const ParticipantRow = memo(function ParticipantRow({
  session,
  test,
  stepIndex,
  prototype,
  isFirst,
  isLast,
}: ParticipantRowProps): ReactNode {
  const attempt = session.attempts.find((candidate) => candidate.stepIndex === stepIndex);
  const attempts = session.attempts.filter(
    (candidate) => stepIndex === undefined || candidate === attempt,
  );
  const clock = formatClock(sumCounts(attempts.map(({ durationMs }) => durationMs)));
  const path = attempt ? describeScreenPath(prototype, attempt) : "";
  const status = getSessionStatus(test, session, stepIndex);
  const isCompact = useIsCompact();
  const commands = useSessionCommands(session);
  const name = <Text numberOfLines={1}>{session.testerLabel}</Text>;
  const pill = <OutcomePill status={status} />;
  const details = (
    <>
      <Column fill style={session.isExcluded && styles.faint}>
        {stepIndex === undefined ? (
          <OutcomeList
            statuses={listTasks(test.steps).map((task) =>
              getSessionStatus(test, session, task.stepIndex),
            )}
          />
        ) : (
          <Text size="caption" tone="muted" numberOfLines={2}>
            {path}
          </Text>
        )}
      </Column>
      <Text size="label" isTabular>
        {clock}
      </Text>
      <View style={!session.audioKey && styles.faint}>
        <Icon icon={session.audioKey ? Mic : MicOff} size={16} />
      </View>
    </>
  );
  return (
    <Row gap={0} style={styles.row(isFirst, isLast)}>
      <Touchable
        label={[
          session.testerLabel,
          status.label,
          clock,
          session.audioKey ? "with voice" : "no voice",
        ].join(", ")}
        accessibilityHint={path ? `Opens the replay of ${path}` : "Opens the replay"}
        onPress={() =>
          router.push(paths.replay(test.projectId, test.id, session.id, attempt?.startT))
        }
        style={styles.main}
      >
        {isCompact ? (
          <Column gap={6} fill>
            <Row style={styles.titleLine}>
              {name}
              {pill}
            </Row>
            <Row>{details}</Row>
          </Column>
        ) : (
          <Row gap={12} fill>
            <View style={styles.nameCell}>{name}</View>
            <View style={styles.pillCell}>{pill}</View>
            {details}
          </Row>
        )}
        {commands.length === 0 && <Icon icon={ChevronRight} tone="muted" size={16} />}
      </Touchable>
      <View style={commands.length > 0 && !isCompact && styles.menu}>
        <MenuButton title={session.testerLabel} commands={commands} />
      </View>
    </Row>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: (isFirst: boolean, isLast: boolean) => ({
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: isFirst ? 1 : 0,
    borderTopLeftRadius: isFirst ? RADIUS.card : 0,
    borderTopRightRadius: isFirst ? RADIUS.card : 0,
    borderBottomLeftRadius: isLast ? RADIUS.card : 0,
    borderBottomRightRadius: isLast ? RADIUS.card : 0,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
  }),
  main: {
    flex: 1,
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 8,
    _web: { outlineOffset: -2 },
  },
  titleLine: { justifyContent: "space-between" },
  nameCell: { width: "20%", minWidth: 112 },
  pillCell: { width: 128 },
  menu: { paddingRight: 8 },
  faint: { opacity: 0.3 },
}));
