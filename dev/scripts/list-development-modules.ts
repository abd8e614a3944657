/** `sources` are a source map's paths, which Metro writes relative to the repository's root with a leading slash. */
export function listDevelopmentModules(sources: string[]): string[] {
  // Guards against a change of Metro's path format, under which nothing would match.
  if (!sources.includes('/apps/mobile/index.ts')) {
    throw new Error('sources does not include the entry /apps/mobile/index.ts');
  }
  return sources.filter((source) => /^\/(dev|test)\/|^\/(apps|packages)\/.*\.test\.tsx?$/.test(source));
}
