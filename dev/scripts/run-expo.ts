// Runs the Expo CLI for dev/mobile, with this script's arguments.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import path from 'node:path';

const require = createRequire(import.meta.url);
const projectDirectory = path.join(import.meta.dirname, '../mobile');

/** Without a TTY, Expo's own check exits without saying how to choose another port. */
async function exitIfPortIsUnavailable(port: string): Promise<void> {
  try {
    const server = createServer().listen(Number(port));
    await once(server, 'listening');
    await once(server.close(), 'close');
  } catch {
    console.error(`Expo cannot listen on port ${port}. Set EXPO_PORT to a free port.`);
    process.exit(1);
  }
}

/** The browser preview loads canvaskit.js and canvaskit.wasm from `public/`. */
async function copyCanvasKit(): Promise<void> {
  const sourceDirectory = path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js'));
  await cp(sourceDirectory, path.join(projectDirectory, 'public'), { recursive: true });
}

const expoArguments = process.argv.slice(2);
if (expoArguments[0] === 'start') {
  const port = process.env.EXPO_PORT || '8081';
  await exitIfPortIsUnavailable(port);
  expoArguments.push('--port', port);
}
await copyCanvasKit();

const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  cwd: projectDirectory,
  stdio: 'inherit',
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // The repository's root has the TypeScript configuration; Expo would write another one.
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_PUBLIC_API_PORT: process.env.PORT,
    ...process.env,
  },
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => expo.kill(signal));
}
expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
