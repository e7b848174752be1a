import { useId, type ReactNode } from "react";
import Svg, { Circle, Defs, Pattern, Rect } from "react-native-svg";
import { PlainView } from "./plain-view";
import { ThemeColors } from "./theme-colors";

const DOT_SPACING = 20;

/** The dotted canvas background. Fills its parent. */
export function DotGrid(): ReactNode {
  const patternId = useId();
  return (
    <PlainView aria-hidden style={{ position: "absolute", inset: 0, pointerEvents: "none" }}>
      <ThemeColors>
        {(colors) => (
          <Svg width="100%" height="100%">
            <Defs>
              <Pattern
                id={patternId}
                width={DOT_SPACING}
                height={DOT_SPACING}
                patternUnits="userSpaceOnUse"
              >
                <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1} fill={colors.canvasDot} />
              </Pattern>
            </Defs>
            <Rect width="100%" height="100%" fill={colors.canvas} />
            <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
          </Svg>
        )}
      </ThemeColors>
    </PlainView>
  );
}
