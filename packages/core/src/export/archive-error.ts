export type ArchiveErrorCode =
  | 'not_zip'
  | 'truncated'
  | 'corrupt'
  | 'encrypted'
  | 'unsupported_compression'
  | 'unsafe_path'
  | 'too_many_entries'
  | 'entry_too_large'
  | 'no_story'
  | 'newer_version'
  | 'invalid_encoding'
  | 'invalid_json'
  | 'invalid_field'
  | 'story_too_large'
  | 'archive_too_large';

/** An archive cannot be read or written because of its content. A failed read or write is another error. */
export class ArchiveError extends Error {
  readonly code: ArchiveErrorCode;
  /** The entry's path; for `invalid_field` the field's path, and for `story_too_large` the story's title. */
  readonly subject: string;

  constructor(code: ArchiveErrorCode, subject = '') {
    super(`archive rejected with code ${code} (subject "${subject}")`);
    this.name = 'ArchiveError';
    this.code = code;
    this.subject = subject;
  }
}

export function hasArchiveErrorCode(error: unknown, ...codes: ArchiveErrorCode[]): error is ArchiveError {
  return error instanceof ArchiveError && codes.includes(error.code);
}
