export const MENU_KEY_PROPS: object = {};
