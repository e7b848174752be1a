import type { CSSProperties, ReactNode } from "react";
import type { PageLayerProps } from "./page-layer";

/** Under a "card" the stack sets `display: none`, which makes a virtualized list lose its offset. */
export const PAGE_PRESENTATION = "transparentModal";

/** A covered page shows for this long, so that nothing blanks while the next page's code loads. */
const HIDE_DELAY = "600ms";

const LAYER_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "flex",
  flexDirection: "column",
};
const COVERED_LAYER_STYLE: CSSProperties = {
  ...LAYER_STYLE,
  visibility: "hidden",
  contentVisibility: "hidden",
  transition: `visibility 0s ${HIDE_DELAY}, content-visibility 0s ${HIDE_DELAY} allow-discrete`,
};

export function PageLayer({ isCovered, children }: PageLayerProps): ReactNode {
  return (
    <div inert={isCovered} style={isCovered ? COVERED_LAYER_STYLE : LAYER_STYLE}>
      {children}
    </div>
  );
}
