// Prints the size of each production bundle, and fails if one contains development or test code.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { listDevelopmentModules } from './list-development-modules.ts';

const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function formatSize(bytes: Uint8Array): string {
  return `${(bytes.length / 1_000_000).toFixed(1)} MB`;
}

const outputDirectory = path.join(import.meta.dirname, '../../apps/mobile/dist');
const metadata: ExportMetadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const bundle = await readFile(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  console.log(
    `${platform}: ${formatSize(bundle)} (${formatSize(gzipSync(bundle))} gzipped), ${sources.length} modules`,
  );

  for (const source of listDevelopmentModules(sources)) {
    console.error(`The ${platform} bundle contains ${source}`);
    process.exitCode = 1;
  }
}
