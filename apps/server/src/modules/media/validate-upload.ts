import type { MediaFormat } from '@social-story/core/story/media-files.ts';
import { ApiError } from '../../http/api-error.ts';

const HEADER_BYTES = 8;

/** Matched against the header in hexadecimal. An MP4 file starts with a 4-byte size and "ftyp". */
const HEADER_PATTERNS: Record<string, RegExp> = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'audio/mp4': /^.{8}66747970/,
};

/** Yields `chunks` unchanged. Throws if they exceed the size limit of `format`, or are not in that format. */
export async function* validateUpload(
  chunks: AsyncIterable<Uint8Array>,
  format: MediaFormat,
): AsyncGenerator<Uint8Array> {
  let headerHex = '';
  let byteCount = 0;
  for await (const chunk of chunks) {
    if (byteCount < HEADER_BYTES) {
      headerHex += Buffer.from(chunk.subarray(0, HEADER_BYTES)).toString('hex');
    }
    byteCount += chunk.length;
    if (byteCount > format.maxBytes) {
      throw new ApiError(
        'payload_too_large',
        `a file of type ${format.contentType} is limited to ${format.maxBytes} bytes`,
      );
    }
    yield chunk;
  }
  if (!HEADER_PATTERNS[format.contentType]?.test(headerHex)) {
    throw new ApiError('unsupported_media', `the body is not a file of type ${format.contentType}`);
  }
}
