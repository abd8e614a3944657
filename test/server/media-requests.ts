import { once } from 'node:events';
import { request } from 'node:http';
import { mediaUrlsResponseSchema } from '@social-story/core/api/media.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { createTestPage } from '../fakes/create-test-story.ts';
import { parseBody, type TestClient, type TestResponse } from './test-client.ts';
import { listMediaFiles, type TestStorage } from './test-storage.ts';
import { waitUntil } from './wait-until.ts';

const PHOTO_ID = '0b0e7c1e-3c1f-4d55-9a57-6a1f4a7d2c10';

export const PHOTO_FILE_NAME = `${PHOTO_ID}.jpg`;

export const photoStoryFields: Pick<Story, 'pages'> = {
  pages: [createTestPage(['This is my dentist.'], { image: { source: 'photo', id: PHOTO_ID, width: 4, height: 3 } })],
};

/** A JPEG header followed by filler. */
export function createJpegBytes(byteCount = 100): Buffer {
  return Buffer.concat([Buffer.from('ffd8ffe0', 'hex')], byteCount);
}

type Direction = 'upload' | 'download';

export async function listMediaUrls(
  client: TestClient,
  direction: Direction,
  storyId: string,
  fileName = PHOTO_FILE_NAME,
): Promise<string[]> {
  const response = await client.post(`/stories/${storyId}/${direction}-urls`, { fileNames: [fileName] });
  return parseBody(response, mediaUrlsResponseSchema).files.map(({ url }) => url);
}

export async function getMediaUrl(
  client: TestClient,
  direction: Direction,
  storyId: string,
  fileName = PHOTO_FILE_NAME,
): Promise<string> {
  const [url] = await listMediaUrls(client, direction, storyId, fileName);
  if (url === undefined) {
    throw new Error(`fileName ${fileName} has no ${direction} URL`);
  }
  return url;
}

export function putBytes(client: TestClient, url: string, bytes = createJpegBytes()): Promise<TestResponse> {
  return client.request('PUT', url, bytes, { 'content-type': 'application/octet-stream' });
}

export async function uploadPhoto(client: TestClient, storyId: string, bytes?: Buffer): Promise<TestResponse> {
  return putBytes(client, await getMediaUrl(client, 'upload', storyId), bytes);
}

interface PartialUpload {
  /** Returns the response's status. */
  finishUpload: () => Promise<number>;
  abortUpload: () => void;
}

/** Sends half of a photo, and resolves once the server is writing it. */
export async function startPartialUpload(server: TestStorage & { url: string }, url: string): Promise<PartialUpload> {
  const bytes = createJpegBytes(100);
  const upload = request(server.url + url, { method: 'PUT', headers: { 'content-length': bytes.length } });
  upload.on('error', () => undefined);
  upload.write(bytes.subarray(0, 50));
  await waitUntil(async () => (await listMediaFiles(server)).some((path) => path.startsWith('staging')));
  return {
    finishUpload: async () => {
      const [response] = await once(upload.end(bytes.subarray(50)), 'response');
      return response.resume().statusCode;
    },
    abortUpload: () => upload.destroy(),
  };
}
