/** The web build keeps only the range of these weights in Inter's variable font. */
export const INTER_WEIGHTS = { regular: 400, medium: 500, semibold: 600 } as const;
