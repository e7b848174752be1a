/** At four bytes a character, this stays under the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;

/** Reserved by Windows, or refused in a file URI by expo-file-system on Android. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}/\\:*?"<>|[\]^]/gu;

export function getExportFileName(title: string, extension: string): string {
  const words = title.replace(UNSAFE_CHARACTER_PATTERN, " ").replace(/\s+/g, " ");
  const stem = [...words]
    .slice(0, MAX_STEM_LENGTH)
    .join("")
    .replace(/^[. ]+|[. ]+$/g, "");
  return `${stem || "Prototype"}.${extension}`;
}
