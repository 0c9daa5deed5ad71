const { TestEnvironment } = require('jest-environment-node');

let canvasKit;

/** Node, with the CanvasKit that React Native Skia draws on when it has no device. */
module.exports = class SkiaEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= require('canvaskit-wasm/bin/full/canvaskit')({});
    this.global.CanvasKit = await canvasKit;
    // The phone presets replace these with stubs, and the native tests talk to a real backend.
    this.global.nodeWeb = { fetch, Request, Response, Headers, FormData, Blob };
    this.global.process.env.LIBRARY_DOWNLOAD = '0';
  }
};
