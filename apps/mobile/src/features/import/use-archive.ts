import type { Archive } from '@social-story/core/export/archive/open-archive.ts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useAppContext } from '../../app-context.ts';
import { TEMPORARY_DIRECTORY, type FilePath } from '../../platform/file-system.ts';
import { openArchiveFile } from '../../use-cases/open-archive-file.ts';
import { decodeUriParameter, isTemporaryPath } from './import-file-route.ts';

export interface FileParameters {
  path?: string;
  uri?: string;
}

/** Opens the file once, and removes the app's copy of it on unmount. */
export function useArchive({ path: pickedPath, uri }: FileParameters): UseQueryResult<Archive> {
  const app = useAppContext();
  const { fileSystem, createUuid } = app.services;
  const [path] = useState<FilePath>(() =>
    isTemporaryPath(pickedPath) ? pickedPath : `${TEMPORARY_DIRECTORY}/${createUuid()}`,
  );

  // If this fails, the next launch removes the file.
  useEffect(() => () => void fileSystem.remove(path).catch(noop), [fileSystem, path]);

  return useQuery({
    queryKey: ['archive', path, uri],
    async queryFn() {
      if (uri !== undefined) {
        await fileSystem.importFile(decodeUriParameter(uri), path);
      }
      return openArchiveFile(app, path);
    },
    networkMode: 'always',
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
}
