export { BottomPanel } from "./bottom-panel";
