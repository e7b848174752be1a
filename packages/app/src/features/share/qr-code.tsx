import { useMemo, type ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";
import { PlainView } from "@/ui/plain-view";

const QUIET_ZONE_MODULES = 3;

function traceModules(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")))
    .join("");
}

/** Black on white in both themes, since not every camera reads an inverted code. */
export function QrCode({ text, moduleSize }: { text: string; moduleSize: number }): ReactNode {
  const { data, size } = useMemo(() => encode(text, { border: QUIET_ZONE_MODULES }), [text]);
  return (
    <PlainView accessible role="img" aria-label="QR code of the link">
      <Svg width={size * moduleSize} height={size * moduleSize} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="#ffffff" />
        <Path d={traceModules(data)} fill="#000000" />
      </Svg>
    </PlainView>
  );
}
