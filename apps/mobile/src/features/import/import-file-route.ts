import { TEMPORARY_DIRECTORY, type FilePath } from '../../platform/file-system.ts';

/** The router percent-decodes a parameter more than once, so `$`, which `encodeURIComponent` escapes, stands for `%`. */
function encodeUriParameter(uri: string): string {
  return encodeURIComponent(uri).replaceAll('%', '$');
}

export function decodeUriParameter(parameter: string): string {
  return decodeURIComponent(parameter.replaceAll('$', '%'));
}

/** Routes a file that another app hands over ("Open with") to the import screen. Other links are unchanged. */
export function redirectSystemPath({ path }: { path: string }): string {
  return /^(?:file|content):/i.test(path) ? `/import-file?uri=${encodeUriParameter(path)}` : path;
}

/** Any link can set the `path` parameter, and the import screen removes its file when it closes. */
export function isTemporaryPath(path: unknown): path is FilePath {
  return typeof path === 'string' && new RegExp(`^${TEMPORARY_DIRECTORY}(?:/\\w[\\w.-]*)+$`).test(path);
}
