/** For fields whose text a keyboard must not correct. */
export const CODE_FIELD_PROPS = {
  font: "mono",
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
} as const;
