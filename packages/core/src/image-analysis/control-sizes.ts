// In points.
export const FINGER_SIZE = 44;
export const MAX_LINE_HEIGHT = 22;
export const MAX_CONTROL_HEIGHT = 68;
export const MAX_BAR_HEIGHT = 100;
export const MAX_ROW_HEIGHT = 128;
export const MAX_CARD_HEIGHT = 360;
export const MAX_PHONE_WIDTH = 500;
