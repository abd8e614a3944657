import { listMediaFileNames, mediaFileNameSchema } from '@social-story/core/story/media-files.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { observable, runInAction } from 'mobx';
import { z } from 'zod';
import type { FilePath, FileSystem } from '../platform/file-system.ts';

const storyIdSchema = z.uuid();

function getStoryDirectory(storyId: string): FilePath {
  return `documents/media/${storyIdSchema.parse(storyId)}`;
}

/** The immutable picture and narration files of each story. */
export class MediaStore {
  readonly #fileSystem: FileSystem;
  readonly #downloadedPaths = observable.map<FilePath, true>();

  constructor(fileSystem: FileSystem) {
    this.#fileSystem = fileSystem;
  }

  getPath(storyId: string, fileName: string): FilePath {
    return `${getStoryDirectory(storyId)}/${mediaFileNameSchema.parse(fileName)}`;
  }

  getUri(storyId: string, fileName: string): string {
    return this.#fileSystem.getUri(this.getPath(storyId, fileName));
  }

  async hasFile(storyId: string, fileName: string): Promise<boolean> {
    return (await this.#fileSystem.getSize(this.getPath(storyId, fileName))) !== null;
  }

  async downloadFile(storyId: string, fileName: string, url: string, signal: AbortSignal): Promise<void> {
    const path = this.getPath(storyId, fileName);
    await this.#fileSystem.download(url, path, { signal });
    runInAction(() => this.#downloadedPaths.set(path, true));
  }

  /** Observable, so a view of a missing file can load it again when it arrives. */
  isDownloadedSinceLaunch(storyId: string, fileName: string): boolean {
    return this.#downloadedPaths.has(this.getPath(storyId, fileName));
  }

  /** Copies the files that `copy` references. A file that the source lacks stays missing. */
  async copyFiles(sourceStoryId: string, copy: Story): Promise<void> {
    for (const fileName of listMediaFileNames(copy)) {
      if (await this.hasFile(sourceStoryId, fileName)) {
        await this.#fileSystem.copy(this.getPath(sourceStoryId, fileName), this.getPath(copy.id, fileName));
      }
    }
  }

  listFileNames(storyId: string): Promise<string[]> {
    return this.#fileSystem.listFileNames(getStoryDirectory(storyId));
  }

  /** `fileName` is one that `listFileNames` returned. */
  removeFile(storyId: string, fileName: string): Promise<void> {
    return this.#fileSystem.remove(`${getStoryDirectory(storyId)}/${fileName}`);
  }

  removeStoryFiles(storyId: string): Promise<void> {
    return this.#fileSystem.remove(getStoryDirectory(storyId));
  }
}
