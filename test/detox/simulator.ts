import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import appConfig from '@social-story/mobile/app.config.ts';
import { device } from 'detox';
import type { FakeServices } from '../fakes/create-fake-services.ts';
import { REQUEST_LOG_FILE_NAME, type LaunchOptions } from './launch-options.ts';

interface InstallOptions {
  /** A route, opened as a link. */
  url?: string;
  permissions?: Detox.DevicePermissions;
}

/** Installs the app afresh, with the records, the session and the network state of `services`. */
export async function installApp(services: FakeServices, { url, permissions }: InstallOptions = {}): Promise<void> {
  const options: LaunchOptions = {
    apiUrl: services.apiUrl,
    isOnline: services.network.isOnline,
    keyValueItems: [...services.keyValueStorage.items],
    secureItems: [...services.secureStorage.items],
  };
  await device.launchApp({
    delete: true,
    permissions,
    url: url && `socialstory:/${url}`,
    launchArgs: { testOptions: encodeURIComponent(JSON.stringify(options)) },
  });
}

export function readDocumentFile(fileName: string): Buffer {
  const command = ['simctl', 'get_app_container', device.id, String(appConfig.ios?.bundleIdentifier), 'data'];
  const containerDirectory = execFileSync('xcrun', command, { encoding: 'utf8' }).trim();
  return readFileSync(path.join(containerDirectory, 'Documents', fileName));
}

export function listRequestPaths(): string[] {
  return readDocumentFile(REQUEST_LOG_FILE_NAME).toString().split('\n');
}
