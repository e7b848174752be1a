export const HAS_COARSE_POINTER: boolean = window.matchMedia("(pointer: coarse)").matches;
