export { BottomPanel as ModalPanel } from "./bottom-panel";
