import { findChromium } from "../../../dev/chromium";

export const TOUCH_DEVICE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
export const MOUSE_DEVICE = { viewport: { width: 1440, height: 900 } };

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ["--disable-gpu", "--disable-quic"],
};
