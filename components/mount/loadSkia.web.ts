let loading: Promise<void> | undefined;

/** Fetches Skia's 8 MB, which must be there before anything imports it. A load that failed can be tried again. */
export function loadSkia(): Promise<void> {
  loading ??= import('canvaskit-wasm/bin/full/canvaskit')
    .then(({ default: start }) => start({ locateFile: () => '/canvaskit.wasm' }))
    .then((CanvasKit) => void Object.assign(globalThis, { CanvasKit }))
    .catch((error) => {
      loading = undefined;
      throw error;
    });
  return loading;
}
