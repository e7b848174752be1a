import { renderLogoSvg } from "@taptrail/core/brand/logo";
import type { ReactNode } from "react";
import { SvgXml } from "react-native-svg";
import { ThemeColors } from "./theme-colors";

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <ThemeColors>
      {(colors) => <SvgXml xml={renderLogoSvg(colors.accent)} width={size} height={size} />}
    </ThemeColors>
  );
}
