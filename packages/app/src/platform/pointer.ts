export const HAS_COARSE_POINTER: boolean = true;
