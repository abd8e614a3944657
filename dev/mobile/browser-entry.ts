import 'expo';
import { createBrowserServices } from './browser/create-browser-services.tsx';
import { loadCanvasKit } from './browser/load-canvas-kit.ts';
import { applyPhoneStyles } from './browser/phone-styles.ts';
import { getApiUrl } from './get-api-url.ts';

async function startPreview(): Promise<void> {
  const [services] = await Promise.all([createBrowserServices(getApiUrl(location.hostname)), loadCanvasKit()]);
  // Skia reads the global CanvasKit when it is first imported.
  const { registerApp } = await import('@social-story/mobile/register-app.tsx');
  applyPhoneStyles();
  registerApp(services);
}

void startPreview();
