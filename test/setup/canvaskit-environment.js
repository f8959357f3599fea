const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Gives Skia's Jest mock a real CanvasKit, so that tests decode and draw real pixels. */
module.exports = class CanvasKitEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initCanvasKit();
  }
};
