import type { QuestionStep } from "@taptrail/protocol/test-steps";
import type { LucideIcon } from "lucide-react-native";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Gauge from "lucide-react-native/icons/gauge";
import ListChecks from "lucide-react-native/icons/list-checks";
import Type from "lucide-react-native/icons/type";

export const FORMAT_LABELS: Record<QuestionStep["format"], string> = {
  scale: "Scale from 1 to 7",
  single: "Single choice",
  multiple: "Multiple choice",
  text: "Open text",
};

export const FORMAT_ICONS: Record<QuestionStep["format"], LucideIcon> = {
  scale: Gauge,
  single: CircleDot,
  multiple: ListChecks,
  text: Type,
};
