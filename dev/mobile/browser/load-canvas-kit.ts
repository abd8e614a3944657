declare const CanvasKitInit: (options: { locateFile(fileName: string): string }) => Promise<unknown>;

/** Loads Skia's WebAssembly build from `public/`. Skia's own `LoadSkiaWeb` would break the phone's bundle. */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/canvaskit.js';
    script.onload = resolve;
    script.onerror = () => reject(new Error(`cannot load ${script.src}`));
    document.head.append(script);
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit({ locateFile: (fileName) => `/${fileName}` }) });
}
