import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useDensity } from "./density";
import { PlainView } from "./plain-view";
import { ThemeColors } from "./theme-colors";
import type { Tone } from "./theme/tokens";

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Icon({ icon: Glyph, tone = "text", size }: IconProps): ReactNode {
  const { iconSize } = useDensity();
  return (
    <PlainView aria-hidden>
      <ThemeColors>
        {(colors) => <Glyph color={colors[tone]} size={size ?? iconSize} strokeWidth={1.75} />}
      </ThemeColors>
    </PlainView>
  );
}

export function Spinner({ tone = "muted" }: { tone?: Tone }): ReactNode {
  return (
    <ThemeColors>
      {(colors) => <ActivityIndicator aria-label="Loading" color={colors[tone]} />}
    </ThemeColors>
  );
}
