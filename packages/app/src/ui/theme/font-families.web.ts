import { FONTS } from "./tokens";

/** Browsers need a fallback for scripts that Inter lacks, and while it loads. */
export const FONT_FAMILIES = {
  regular: `${FONTS.regular}, system-ui, sans-serif`,
  medium: `${FONTS.medium}, system-ui, sans-serif`,
  semibold: `${FONTS.semibold}, system-ui, sans-serif`,
  mono: `${FONTS.mono}, ui-monospace, monospace`,
};
