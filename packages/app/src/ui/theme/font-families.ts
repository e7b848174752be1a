export { FONTS as FONT_FAMILIES } from "./tokens";
