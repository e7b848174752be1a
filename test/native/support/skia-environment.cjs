const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const { testEnvironment } = require("jest-expo/jest-preset");

/** Provides the global with which Skia's jest setup really draws. Expo's TextDecoder cannot load it. */
module.exports = class SkiaEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
