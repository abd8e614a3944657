import 'expo';
import { createBrowserServices } from './browser/create-browser-services.tsx';
import { applyPhoneInputStyles } from './browser/input-styles.ts';
import { loadCanvasKit } from './browser/load-canvas-kit.ts';
import { getApiUrl } from './get-api-url.ts';

async function startPreview(): Promise<void> {
  const [services] = await Promise.all([createBrowserServices(getApiUrl(location.hostname)), loadCanvasKit()]);
  // Skia reads the global CanvasKit when it is first imported.
  const { registerApp } = await import('@social-story/mobile/register-app.tsx');
  applyPhoneInputStyles();
  registerApp(services);
}

void startPreview();
