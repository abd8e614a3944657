import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';
import ReactNativeEnvironment from 'jest-expo/src/preset/nativeEnvironment.js';

/** The preset's environment, plus a working `fetch` and the WebAssembly build of Skia. */
export default class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
    this.global.CanvasKit = await initCanvasKit();
  }
}
