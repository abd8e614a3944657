import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ArchiveImport } from './archive-import.tsx';

/** `path` is a file from the document picker, and `uri` one from "Open with". */
export function ImportFileScreen(): ReactNode {
  const { path, uri } = useLocalSearchParams<{ path?: string; uri?: string }>();
  // A second file can arrive while the screen is open.
  return <ArchiveImport key={uri ?? path} path={path} uri={uri} />;
}
