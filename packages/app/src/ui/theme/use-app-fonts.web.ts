import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular";
import cyrillicExtendedUrl from "@fontsource-variable/inter/files/inter-cyrillic-ext-wght-normal.woff2";
import cyrillicUrl from "@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2";
import greekExtendedUrl from "@fontsource-variable/inter/files/inter-greek-ext-wght-normal.woff2";
import greekUrl from "@fontsource-variable/inter/files/inter-greek-wght-normal.woff2";
import latinExtendedUrl from "@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2";
import latinUrl from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import vietnameseUrl from "@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2";
import UNICODE_RANGES from "@fontsource-variable/inter/unicode.json";
import { INTER_WEIGHTS } from "./font-weights";
import { FONTS } from "./tokens";

/** Where ranges overlap the last face wins, so Latin text needs only the Latin file. */
const INTER_SUBSETS = [
  { url: cyrillicExtendedUrl, unicodeRange: UNICODE_RANGES["cyrillic-ext"] },
  { url: cyrillicUrl, unicodeRange: UNICODE_RANGES.cyrillic },
  { url: greekExtendedUrl, unicodeRange: UNICODE_RANGES["greek-ext"] },
  { url: greekUrl, unicodeRange: UNICODE_RANGES.greek },
  { url: vietnameseUrl, unicodeRange: UNICODE_RANGES.vietnamese },
  { url: latinExtendedUrl, unicodeRange: UNICODE_RANGES["latin-ext"] },
  { url: latinUrl, unicodeRange: UNICODE_RANGES.latin },
];

/** A face with a single weight draws the variable font at that weight. */
const WEIGHTS_BY_FAMILY = {
  [FONTS.regular]: INTER_WEIGHTS.regular,
  [FONTS.medium]: INTER_WEIGHTS.medium,
  [FONTS.semibold]: INTER_WEIGHTS.semibold,
};

// The browser downloads a face when text first needs it. expo-font would download all of them.
for (const [family, weight] of Object.entries(WEIGHTS_BY_FAMILY)) {
  for (const { url, unicodeRange } of INTER_SUBSETS) {
    document.fonts.add(
      new FontFace(family, `url("${url}")`, {
        weight: String(weight),
        unicodeRange,
        display: "swap",
      }),
    );
  }
}
document.fonts.add(
  new FontFace(FONTS.mono, `url("${JetBrainsMono_400Regular}")`, { display: "swap" }),
);

/** A browser redraws text when its font arrives. */
export function useAppFonts(): boolean {
  return true;
}
